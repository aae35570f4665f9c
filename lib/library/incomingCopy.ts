import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import { MAX_FILE_BYTES } from '@/engine/source/limits';
import type { SourceFile } from '@/engine/source/sourceFile';
import { keyForContent } from '@/lib/files/keys';
import { isStored, readStored, storeUnderKey } from '@/lib/files/store';
import type { PickedFile } from './pickedFile';

/** A picked file on its way into storage: loaded at most once, and let go of once it is stored. */
export class IncomingCopy implements SourceFile {
  readonly name: string;
  private loadedSize: number | null = null;
  private loading: Promise<Uint8Array> | null = null;
  private key: string | null = null;
  private isKept = false;

  constructor(private readonly picked: PickedFile) {
    this.name = picked.name;
  }

  /** Asking a picked file may be slow, and its answer may be wrong. */
  get size(): number {
    return this.loadedSize ?? this.picked.size;
  }

  async read(start: number, end: number): Promise<Uint8Array> {
    if (this.key && this.isKept) return readStored(this.key, start, end);
    return (await this.bytes()).subarray(start, end);
  }

  /** Rejects with a `Refusal`. */
  bytes(): Promise<Uint8Array> {
    return (this.loading ??= this.load().catch((error) => {
      this.loading = null;
      throw error instanceof Refusal ? error : new Refusal('unreadable');
    }));
  }

  /** The key that the file has, or would have, in storage. */
  async contentKey(pacer: Pacer): Promise<string> {
    return (this.key ??= await keyForContent('books', await this.bytes(), pacer));
  }

  /** Copies the file into storage. Rejects with a `Refusal` only when the original cannot be read. */
  async keep(pacer: Pacer): Promise<string> {
    const key = await this.contentKey(pacer);
    if (!this.isKept || !(await isStored(key))) await storeUnderKey(key, await this.bytes(), pacer);
    this.isKept = true;
    this.loading = null;
    return key;
  }

  private async load(): Promise<Uint8Array> {
    if (this.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
    const bytes = await this.picked.read();
    this.loadedSize = bytes.length;
    if (this.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
    return bytes;
  }
}
