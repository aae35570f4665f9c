import { notify } from '@/lib/notices';
import { Observable } from '@/lib/observable';
import { readValue, setAside, wasEverSetAside, writeValue } from './keyValue';

const FORMAT_VERSION = 1;

export interface RecordShape<T> {
  empty: T;
  /** Salvages what it can, and says whether that was everything. Throws when nothing can be. */
  parse(data: unknown): { value: T; whole: boolean };
  /** Joins a stored value that could only be read late with the changes made meanwhile. */
  merge(stored: T, current: T): T;
  /** The part of the value that may be written now. All of it by default. */
  storable?(value: T): T;
}

/**
 * One key of AsyncStorage, held in memory. Changes show at once and are written in order. Nothing is
 * written over a value that could not be read until a copy of it has been set aside.
 */
export class StoredRecord<T> {
  readonly state: Observable<T>;
  private isRead = false;
  private hasTriedReading = false;
  private misunderstood: string | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private waitingWrite: Promise<boolean> | null = null;

  constructor(
    private readonly key: string,
    private readonly shape: RecordShape<T>,
  ) {
    this.state = new Observable(shape.empty);
  }

  /** Reads the stored value unless that has succeeded before. A failure is a notice, never a rejection. */
  async load(): Promise<void> {
    if (this.isRead) return;
    await this.inTurn(() => this.read()).catch(() => notify({ key: 'readFailed' }));
  }

  /** Resolves to whether the change is on disk. A failure is a notice, and the change stays in memory. */
  async update(change: (value: T) => T): Promise<boolean> {
    if (!this.hasTriedReading) await this.load();
    this.state.set(change(this.state.get()));
    // Changes that come while a write is waiting for its turn ride along with it.
    this.waitingWrite ??= this.inTurn(() => this.write());
    return this.waitingWrite;
  }

  /** Whether the value in memory accounts for everything that was ever stored under this key. */
  async isComplete(): Promise<boolean> {
    return this.isRead && this.misunderstood === null && !(await wasEverSetAside(this.key));
  }

  private inTurn<R>(task: () => Promise<R>): Promise<R> {
    const result = this.lastTurn.then(task);
    this.lastTurn = result.catch(() => undefined);
    return result;
  }

  private async read(): Promise<void> {
    if (this.isRead) return;
    const text = await readValue(this.key).finally(() => (this.hasTriedReading = true));
    this.isRead = true;
    if (text === null) return;
    const { value, whole } = this.parse(text);
    const current = this.state.get();
    this.state.set(current === this.shape.empty ? value : this.shape.merge(value, current));
    if (whole) return;
    this.misunderstood = text;
    notify({ key: 'readFailed' });
  }

  private parse(text: string): { value: T; whole: boolean } {
    try {
      const { version, data } = JSON.parse(text);
      if (version === FORMAT_VERSION) return this.shape.parse(data);
    } catch {
      // Corrupt JSON is treated like an unknown version.
    }
    return { value: this.shape.empty, whole: false };
  }

  private async write(): Promise<boolean> {
    this.waitingWrite = null;
    try {
      await this.read();
      if (this.misunderstood !== null) await setAside(this.key, this.misunderstood);
      this.misunderstood = null;
      const value = this.state.get();
      const data = this.shape.storable?.(value) ?? value;
      await writeValue(this.key, JSON.stringify({ version: FORMAT_VERSION, data }));
      return true;
    } catch {
      notify({ key: 'saveFailed' });
      return false;
    }
  }
}
