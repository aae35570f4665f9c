// What is imported passes the same checks as what is drawn. Each throws a `Refusal` that names the cause.
import { Skia } from '@shopify/react-native-skia';
import { Refusal } from '@/engine/refusal';
import { typefaceOf } from '@/paint/face';
import { inspectPicture } from '@/paint/images';

export function refuseUnlessFont(bytes: Uint8Array): void {
  typefaceOf(Skia, bytes).dispose();
}

export function refuseUnlessPicture(bytes: Uint8Array): void {
  const size = inspectPicture(Skia, bytes);
  if (size instanceof Refusal) throw size;
}

export function isUsableFont(bytes: Uint8Array): boolean {
  try {
    refuseUnlessFont(bytes);
    return true;
  } catch {
    return false;
  }
}
