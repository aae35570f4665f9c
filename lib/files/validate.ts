// What is imported passes the same checks as what is drawn. Each throws a `Refusal` that names the cause.
import { Skia } from '@shopify/react-native-skia';
import { Refusal } from '@/engine/refusal';
import { inspectPicture } from '@/engine/source/inspectPicture';
import { typefaceOf } from '@/paint/face';
import { dataOf } from '@/paint/skia';

export function refuseUnlessFont(bytes: Uint8Array): void {
  typefaceOf(Skia, bytes).dispose();
}

export function refuseUnlessPicture(bytes: Uint8Array): void {
  const size = inspectPicture(bytes);
  if (size instanceof Refusal) throw size;
  const image = Skia.Image.MakeImageFromEncoded(dataOf(Skia, bytes));
  if (!image) throw new Refusal('unreadable', 'damagedFile');
  image.dispose();
}
