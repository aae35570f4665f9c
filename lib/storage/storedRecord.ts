import pLimit from 'p-limit';
import type { Notices } from '@/lib/notices';
import { Observable } from '@/lib/observable';
import { setAside, wasEverSetAside, type KeyValueStore } from './keyValueStore';

export const FORMAT_VERSION = 2;
/** The records that kept their key from format 1 also kept their shape. */
const READABLE_VERSIONS = [1, FORMAT_VERSION];

/** What could be understood of stored data, and whether that was all of it. */
export interface Salvaged<T> {
  value: T;
  isWhole: boolean;
}

export interface RecordShape<T> {
  empty: T;
  /** Throws when nothing can be salvaged. */
  parse(data: unknown): Salvaged<T>;
  /** Joins a stored value that could only be read late with the changes made meanwhile. */
  merge(stored: T, current: T): T;
  /** Runs each write, for a value that names files which have to be written before it. */
  commit?(write: () => Promise<void>): Promise<void>;
}

/** Where records are kept, and where their failures are shown. */
export interface RecordHome {
  values: KeyValueStore;
  notices: Notices;
}

export function parseRecord<T>(text: string, shape: Pick<RecordShape<T>, 'empty' | 'parse'>): Salvaged<T> {
  try {
    const { version, data } = JSON.parse(text);
    if (READABLE_VERSIONS.includes(version)) return shape.parse(data);
  } catch {
    // Corrupt JSON is treated like an unknown version.
  }
  return { value: shape.empty, isWhole: false };
}

/**
 * One key of the key-value store, held in memory. Changes show at once and are written in order. Nothing is
 * written over a value that could not be understood until a copy of it has been set aside.
 */
export class StoredRecord<T> {
  readonly state: Observable<T>;
  private readonly inTurn = pLimit(1);
  private isRead = false;
  private hasTriedReading = false;
  private misunderstood: string | null = null;
  private lastWrite = Promise.resolve(true);
  private isWriteWaiting = false;

  constructor(
    private readonly home: RecordHome,
    private readonly key: string,
    private readonly shape: RecordShape<T>,
  ) {
    this.state = new Observable(shape.empty);
  }

  /** Reads the stored value unless that has succeeded before. A failure is a notice, never a rejection. */
  async load(): Promise<void> {
    if (this.isRead) return;
    await this.inTurn(() => this.readOnce()).catch(() => this.home.notices.show({ key: 'note.readFailed' }));
  }

  /** Resolves to whether the change was stored. A failure is a notice, and the change stays in memory. */
  async update(change: (value: T) => T): Promise<boolean> {
    if (!this.hasTriedReading) await this.load();
    this.state.set(change(this.state.get()));
    // Changes that come while a write is waiting for its turn are stored by that write.
    if (!this.isWriteWaiting) this.lastWrite = this.inTurn(() => this.write());
    this.isWriteWaiting = true;
    return this.lastWrite;
  }

  /** The present value, once it is in storage. Rejects if it cannot be stored. */
  async stored(): Promise<T> {
    const value = this.state.get();
    if (await this.lastWrite) return value;
    throw new Error(`The value of ${this.key} is not stored`);
  }

  /** Whether the value in memory accounts for everything that was ever stored under this key. */
  async isComplete(): Promise<boolean> {
    return this.isRead && this.misunderstood === null && !(await wasEverSetAside(this.home.values, this.key));
  }

  private async readOnce(): Promise<void> {
    if (this.isRead) return;
    const text = await this.home.values.getItem(this.key).finally(() => (this.hasTriedReading = true));
    this.isRead = true;
    if (text === null) return;
    const { value, isWhole } = parseRecord(text, this.shape);
    const current = this.state.get();
    this.state.set(current === this.shape.empty ? value : this.shape.merge(value, current));
    if (isWhole) return;
    this.misunderstood = text;
    this.home.notices.show({ key: 'note.readFailed' });
  }

  private async write(): Promise<boolean> {
    const { values, notices } = this.home;
    this.isWriteWaiting = false;
    try {
      await this.readOnce();
      if (this.misunderstood !== null) await setAside(values, this.key, this.misunderstood);
      this.misunderstood = null;
      const text = JSON.stringify({ version: FORMAT_VERSION, data: this.state.get() });
      const write = () => values.setItem(this.key, text);
      await (this.shape.commit?.(write) ?? write());
      return true;
    } catch {
      notices.show({ key: 'note.saveFailed' });
      return false;
    }
  }
}
