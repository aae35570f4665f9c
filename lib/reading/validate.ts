import { Skia } from '@shopify/react-native-skia';
import { Refusal } from '@/engine/refusal';
import { refuseUnlessWholeFont } from '@/engine/source/fontFile';
import { MAX_PICTURE_PIXELS } from '@/engine/source/limits';
import { dataOf } from '@/paint/skia';

export function isUsableFont(bytes: Uint8Array): boolean {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(dataOf(Skia, bytes));
  typeface?.dispose();
  return typeface !== null;
}

/** Skia reads only the header here, so a picture over the limit costs no memory. */
export function isUsablePicture(bytes: Uint8Array): boolean {
  const image = Skia.Image.MakeImageFromEncoded(dataOf(Skia, bytes));
  const isUsable = image !== null && image.width() * image.height() <= MAX_PICTURE_PIXELS;
  image?.dispose();
  return isUsable;
}

export function refuseUnlessFont(bytes: Uint8Array): void {
  refuseUnlessWholeFont(bytes);
  if (!isUsableFont(bytes)) throw new Refusal('notFont', 'damagedFile');
}

export function refuseUnlessPicture(bytes: Uint8Array): void {
  if (!isUsablePicture(bytes)) throw new Refusal('notPicture');
}
