import { Skia, type SkImage } from '@shopify/react-native-skia';
import { Dimensions } from 'react-native';
import { Refusal } from '@/engine/refusal';
import { inspectPicture } from '@/engine/source/inspectPicture';
import { decodeAtSize, LONGEST_SIDE, shrunkTo } from '@/paint/images';
import { dataOf } from '@/paint/skia';
import { decodeOffThread } from './decodeOffThread';

/** A picture of this many pixels decodes within a frame, so it is not worth another thread. */
const QUICK_PIXELS = 250_000;

function longestSideOfScreen(): number {
  const { width, height, scale } = Dimensions.get('screen');
  return Math.min(LONGEST_SIDE, Math.max(width, height) * scale);
}

/** Decodes a picture without holding up a page turn. Null if it cannot be drawn. */
export async function decodeInBackground(
  bytes: Uint8Array,
  longestSide = longestSideOfScreen(),
): Promise<SkImage | null> {
  const full = inspectPicture(bytes);
  if (full instanceof Refusal) return null;
  const size = shrunkTo(longestSide, full);
  if (full.width * full.height <= QUICK_PIXELS) return decodeAtSize(Skia, dataOf(Skia, bytes), size);
  return decodeOffThread(bytes, size).catch(() => null);
}
