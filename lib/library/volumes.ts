import pLimit from 'p-limit';
import { batchesOf } from '@/lib/batches';
import type { Documents } from '@/lib/storage/documents';
import type { Salvaged } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';
import { latestFirst, type Item } from './records';

/** The root always keeps this many of the latest items, so that the first screen needs no volume. */
const ITEMS_IN_ROOT = 24;
const ITEMS_IN_VOLUME = 50;
const VOLUMES_READ_AT_ONCE = 8;

/** The catalogue's one value in the key-value store. */
export interface Root {
  items: readonly Item[];
  /** The keys of the documents that hold the older items. */
  volumes: readonly string[];
  /** The keys of volumes that could not be understood in full. They are never deleted. */
  setAside: readonly string[];
}

type Volume = Salvaged<readonly Item[]>;

/** The older items of the catalogue, and their moves between the root and the documents on disk. */
export class Volumes {
  private readonly byKey = new Map<string, Volume>();
  private readonly keyByItem = new Map<string, string>();

  constructor(
    private readonly documents: Documents,
    private readonly parse: (data: unknown[]) => Volume,
  ) {}

  /** Reads those that are not in memory yet, and resolves to them. One that cannot be read is empty. */
  load(keys: readonly string[]): Promise<Volume[]> {
    const unread = keys.filter((key) => !this.byKey.has(key));
    const pacer = threadPacer();
    return pLimit(VOLUMES_READ_AT_ONCE).map(unread, async (key) => {
      const data = await this.documents.readUncached(key).catch(() => null);
      await pacer.breathe();
      const volume = Array.isArray(data) ? this.parse(data) : { value: [], isWhole: false };
      this.hold(key, volume);
      return volume;
    });
  }

  get(key: string): Volume | undefined {
    return this.byKey.get(key);
  }

  items(): Item[] {
    return Array.from(this.byKey.values(), ({ value }) => value).flat();
  }

  find(id: string): Item | undefined {
    return this.byKey.get(this.keyByItem.get(id) ?? '')?.value.find((item) => item.id === id);
  }

  /** A volume never changes, so to change one of its items, all of them move back into the root. */
  unpack(root: Root, ids: readonly string[]): Root {
    const unpacked = new Set(ids.flatMap((id) => this.keyByItem.get(id) ?? []));
    const [items, setAside] = [[...root.items], [...root.setAside]];
    for (const key of unpacked) {
      const { value, isWhole } = this.byKey.get(key)!;
      this.byKey.delete(key);
      for (const { id } of value) this.keyByItem.delete(id);
      items.push(...value);
      if (isWhole) this.documents.drop(key);
      else setAside.push(key);
    }
    return { items, setAside, volumes: root.volumes.filter((key) => !unpacked.has(key)) };
  }

  /** Moves the oldest items of the root into as many full volumes as they make. */
  packOldest(root: Root): Root {
    const items = [...root.items].sort(latestFirst);
    const spare = Math.max(0, items.length - ITEMS_IN_ROOT);
    const oldest = items.splice(items.length - (spare - (spare % ITEMS_IN_VOLUME)));
    const packed = batchesOf(oldest, ITEMS_IN_VOLUME).map((value) => {
      const key = this.documents.add(value);
      this.hold(key, { value, isWhole: true });
      return key;
    });
    return { ...root, items, volumes: [...packed, ...root.volumes] };
  }

  private hold(key: string, volume: Volume): void {
    this.byKey.set(key, volume);
    for (const { id } of volume.value) this.keyByItem.set(id, key);
  }
}
