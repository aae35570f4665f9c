import { Refusal } from '../refusal';
import { totalSize } from './sourceFile';

const MB = 1024 * 1024;

/** The figures that the messages quote. Everything over one is refused before the memory is spent. */
export const LIMITS = {
  textMegabytes: 100,
  fileMegabytes: 200,
  entries: 20_000,
  pictureMegapixels: 40,
  /** Over this, a file warns and still opens. */
  warningMegabytes: 20,
} as const;

export const MAX_TEXT_BYTES = LIMITS.textMegabytes * MB;
export const MAX_FILE_BYTES = LIMITS.fileMegabytes * MB;
export const MAX_PICTURE_PIXELS = LIMITS.pictureMegapixels * 1_000_000;
export const WARNING_BYTES = LIMITS.warningMegabytes * MB;

/** The size of a work's texts together. Throws a `Refusal` if that is over the limit. */
export function textBytesWithinLimit(texts: readonly { size: number }[]): number {
  const total = totalSize(texts);
  if (total > MAX_TEXT_BYTES) throw new Refusal('textTooLarge');
  return total;
}
