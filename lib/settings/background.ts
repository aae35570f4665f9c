import { Refusal } from '@/engine/refusal';
import { readStored, storeBytes } from '@/lib/files/store';
import { IncomingCopy } from '@/lib/library/incomingCopy';
import type { PickedFile } from '@/lib/library/pickedFile';
import { isUsablePicture } from '@/lib/reading/validate';
import { threadPacer } from '@/lib/threadPacer';

/**
 * Copies a picture into storage, and resolves to the value for `bgImageUri`. Rejects with a `Refusal`.
 * To clear the background, save null: a picture that the settings do not name is swept at the next start.
 */
export async function storeBackground(file: PickedFile): Promise<string> {
  const bytes = await new IncomingCopy(file).bytes();
  if (!isUsablePicture(bytes)) throw new Refusal('notPicture');
  return storeBytes('backgrounds', bytes, threadPacer()).catch(() =>
    Promise.reject(new Refusal('notStored')),
  );
}

/** Null when the picture is gone. */
export function readBackgroundBytes(bgImageUri: string): Promise<Uint8Array | null> {
  return readStored(bgImageUri).catch(() => null);
}
