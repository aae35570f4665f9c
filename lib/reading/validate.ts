import { Skia } from '@shopify/react-native-skia';
import { dataOf } from '@/paint/skia';

function isMade(resource: { dispose(): void } | null): boolean {
  resource?.dispose();
  return resource !== null;
}

export const isUsableFont = (bytes: Uint8Array): boolean =>
  isMade(Skia.Typeface.MakeFreeTypeFaceFromData(dataOf(Skia, bytes)));

export const isUsablePicture = (bytes: Uint8Array): boolean =>
  isMade(Skia.Image.MakeImageFromEncoded(dataOf(Skia, bytes)));
