import { Skia, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';
import type { PictureSize } from '@/engine/source/textPart';
import { decodeAtSize } from '@/paint/images';
import { dataOf } from '@/paint/skia';

/** Started for the first large picture. It holds no data, and Skia's objects must not outlive it. */
let thread: WorkletRuntime | undefined;

/** Skia's objects are native, so they pass between the threads without being copied. */
export async function decodeOffThread(bytes: Uint8Array, size: PictureSize): Promise<SkImage | null> {
  thread ??= createWorkletRuntime({ name: 'pictures' });
  return runOnRuntimeAsync(thread, decodeAtSize, Skia, dataOf(Skia, bytes), size);
}
