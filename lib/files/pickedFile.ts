import { asRefusal, Refusal } from '@/engine/refusal';
import { MAX_FILE_BYTES } from '@/engine/source/limits';

/** A file handed over by a picker or by another app. */
export interface PickedFile {
  /** Its path in the set, separated by '/'. Only ever shown and compared. */
  name: string;
  /** Its length in bytes. Asking may be slow, and the answer may be wrong. */
  size: number;
  /** Files are copied in the background, so this must keep working after they have been opened. */
  read(): Promise<Uint8Array>;
}

/** Rejects with a `Refusal`. */
export async function readPicked(file: PickedFile): Promise<Uint8Array> {
  try {
    const bytes = file.size > MAX_FILE_BYTES ? null : await file.read();
    if (!bytes || bytes.length > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
    return bytes;
  } catch (error) {
    throw asRefusal(error);
  }
}
