import type { FileStore } from '@/lib/files/fileStore';
import { readPicked, type PickedFile } from '@/lib/files/pickedFile';
import { refuseUnlessPicture } from '@/lib/files/validate';
import { threadPacer } from '@/lib/threadPacer';

/** Background pictures. One that the settings no longer name is deleted by the clean-up. */
export class Backgrounds {
  constructor(private readonly files: FileStore) {}

  /** Copies a picture into storage, and resolves to the value for `bgImageUri`. Rejects with a `Refusal`. */
  async add(file: PickedFile): Promise<string> {
    const bytes = await readPicked(file);
    refuseUnlessPicture(bytes);
    return this.files.add('backgrounds', bytes, threadPacer());
  }

  /** Null when the picture is gone. */
  read(bgImageUri: string): Promise<Uint8Array | null> {
    return this.files.read(bgImageUri).catch(() => null);
  }
}
