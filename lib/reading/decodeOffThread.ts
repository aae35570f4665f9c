import { Skia, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { once } from '@/engine/once';
import type { PictureSize } from '@/engine/source/textPart';
import { decodeAtSize } from '@/paint/images';
import { dataOf } from '@/paint/skia';

/** Started for the first large picture, and then kept. */
const thread = once(() => createWorkletRuntime({ name: 'pictures' }));

/** Skia's objects are native, so they pass between the threads without being copied. */
export async function decodeOffThread(bytes: Uint8Array, size: PictureSize): Promise<SkImage | null> {
  return runOnRuntimeAsync(thread(), decodeAtSize, Skia, dataOf(Skia, bytes), size);
}
