import pLimit from 'p-limit';
import { z } from 'zod';
import { batchesOf } from '@/lib/batches';
import { Observable } from '@/lib/observable';
import type { Documents } from '@/lib/storage/documents';
import { listShape, unitedById } from '@/lib/storage/listShape';
import { StoredRecord, type RecordHome, type Salvaged } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';
import {
  isWork,
  itemSchema,
  progressSchema,
  type BookSet,
  type Item,
  type Progress,
  type Work,
} from './records';

/** The root always keeps this many of the latest items, so that the first screen needs no volume. */
const ITEMS_IN_ROOT = 24;
const ITEMS_IN_VOLUME = 50;
const VOLUMES_READ_AT_ONCE = 8;

interface Root {
  items: readonly Item[];
  /** The keys of the documents that hold the older items. */
  volumes: readonly string[];
  /** The keys of documents that could not be understood in full. They are never deleted. */
  setAside: readonly string[];
}

const itemList = listShape(itemSchema);
const rootSchema = z.object({
  items: z.unknown(),
  volumes: z.array(z.string()),
  setAside: z.array(z.string()),
});

const latestFirst = ({ lastOpenedAt: a }: Item, { lastOpenedAt: b }: Item): number =>
  a > b ? -1 : a < b ? 1 : 0;

function documentsOf(item: Item): string[] {
  return isWork(item) ? [...item.fileLists, ...item.marks] : item.fileLists;
}

/**
 * Every work and set. The latest are in the root, which is one value of the key-value store, and the rest are in
 * volumes on disk. Whatever a change touches, it is stored by one write of the root.
 */
export class Catalogue {
  private readonly root: StoredRecord<Root>;
  /** The progress in the work last read, which overrides that work's record if it is the newer. */
  private readonly place: StoredRecord<Progress | null>;
  private readonly volumes = new Map<string, Salvaged<readonly Item[]>>();
  private readonly volumeOf = new Map<string, string>();
  /** Items whose files are not stored yet. They are shown, but never written. */
  private readonly drafts = new Map<string, Item>();
  private readonly changes = new Observable(0);
  private readonly loading = pLimit(1);
  private sorted: readonly Item[] | null = null;

  readonly subscribe = this.changes.subscribe;

  constructor(
    private readonly home: RecordHome,
    private readonly documents: Documents,
  ) {
    this.place = new StoredRecord<Progress | null>(home, 'place', {
      empty: null,
      parse: (data) => ({ value: progressSchema.parse(data), isWhole: true }),
      merge: (_stored, current) => current,
    });
    this.root = new StoredRecord<Root>(home, 'catalogue', {
      empty: { items: [], volumes: [], setAside: [] },
      parse: (data) => {
        const root = rootSchema.parse(data);
        const { value: items, isWhole } = this.parseItems(root.items);
        return { value: { ...root, items }, isWhole };
      },
      merge: (stored, current) => ({
        items: unitedById(current.items, stored.items),
        volumes: [...current.volumes, ...stored.volumes],
        setAside: [...current.setAside, ...stored.setAside],
      }),
      commit: (write) => documents.commit(write),
    });
    this.root.state.subscribe(() => this.announce());
  }

  /** Reads the latest items alone. */
  async loadRoot(): Promise<void> {
    await this.place.load();
    await this.root.load();
  }

  /** Reads the volumes that are not in memory yet. One that cannot be read is a notice. */
  loadAll(): Promise<void> {
    return this.loading(async () => {
      const unread = this.root.state.get().volumes.filter((key) => !this.volumes.has(key));
      const pacer = threadPacer();
      await pLimit(VOLUMES_READ_AT_ONCE).map(unread, async (key) => {
        const data = await this.documents.readUncached(key).catch(() => null);
        await pacer.breathe();
        const volume = Array.isArray(data) ? this.parseItems(data) : { value: [], isWhole: false };
        if (!volume.isWhole) this.home.notices.show({ key: 'note.readFailed' });
        this.holdVolume(key, volume);
      });
      if (unread.length > 0) this.announce();
    });
  }

  /** Whether every item that was ever stored is in memory. */
  async isComplete(): Promise<boolean> {
    const { volumes, setAside } = this.root.state.get();
    const isWhole = setAside.length === 0 && volumes.every((key) => this.volumes.get(key)?.isWhole);
    return isWhole && this.root.isComplete();
  }

  /** The items in memory, removed ones too, most recently opened first. */
  all(): readonly Item[] {
    return (this.sorted ??= [
      ...this.drafts.values(),
      ...this.root.state.get().items,
      ...Array.from(this.volumes.values(), ({ value }) => value).flat(),
    ].sort(latestFirst));
  }

  find(id: string): Item | null {
    const items = this.volumes.get(this.volumeOf.get(id) ?? '')?.value ?? this.root.state.get().items;
    return this.drafts.get(id) ?? items.find((item) => item.id === id) ?? null;
  }

  findWork(id: string): Work | null {
    const item = this.find(id);
    return item?.kind === 'work' ? item : null;
  }

  findSet(id: string): BookSet | null {
    const item = this.find(id);
    return item?.kind === 'set' ? item : null;
  }

  isDraft(id: string): boolean {
    return this.drafts.has(id);
  }

  /** Every item, once storage holds no other. Rejects if a volume is unreadable, or the last change is not stored. */
  async stored(): Promise<readonly Item[]> {
    await this.loadAll();
    if ([...this.volumes.values()].some(({ value }) => value.length === 0))
      throw new Error('A volume is unreadable');
    const items = this.all();
    await this.root.stored();
    return items;
  }

  /** The keys of the documents in use, on the same terms. */
  async storedDocumentKeys(): Promise<string[]> {
    const ofItems = this.all().flatMap(documentsOf);
    const { volumes, setAside } = await this.root.stored();
    return [...volumes, ...setAside, ...ofItems];
  }

  /** Tells the subscribers that something they show has changed. */
  announce(): void {
    this.sorted = null;
    this.changes.set(this.changes.get() + 1);
  }

  /** Shows an item without writing it, until it is given to `put`. */
  draft(item: Item): void {
    this.dropDocuments(item.id, item);
    this.drafts.set(item.id, item);
    this.announce();
  }

  /** Adds or replaces items. Like every change here, it shows at once and resolves to whether it was stored. */
  put(items: readonly Item[]): Promise<boolean> {
    return this.replace(new Map(items.map((item) => [item.id, this.revised(item)])));
  }

  async change(id: string, changes: Partial<Work> | Partial<BookSet>): Promise<boolean> {
    const item = this.find(id);
    if (!item) return false;
    const changed = { ...item, ...changes } as Item;
    if (!this.isDraft(id)) return this.put([changed]);
    this.draft(changed);
    return true;
  }

  /** From the second turn in a work on, this writes a few hundred bytes however large the Library is. */
  async changeProgress(id: string, changes: Partial<Progress>): Promise<boolean> {
    const root = this.root.state.get();
    const before = this.findWork(id);
    if (!before || !root.items.includes(before)) return this.change(id, changes);
    const work = this.revised({ ...before, ...changes });
    this.root.state.set({ ...root, items: unitedById([work], root.items) });
    // The place in another work or edition must be in the root before this one is written over it.
    const held = this.place.state.get() ?? work;
    const holdsAnother = held.id !== id || held.edition !== work.edition;
    if (holdsAnother && !(await this.put([]))) return false;
    return this.place.update(() => progressSchema.parse(this.findWork(id) ?? work));
  }

  async remove(id: string): Promise<boolean> {
    if (!this.isDraft(id)) return this.replace(new Map([[id, null]]));
    this.dropDocuments(id, null);
    this.drafts.delete(id);
    this.announce();
    return true;
  }

  private parseItems(data: unknown): Salvaged<readonly Item[]> {
    const { value, isWhole } = itemList.parse(data);
    return { value: value.map((item) => (isWork(item) ? this.withLatestPlace(item) : item)), isWhole };
  }

  private withLatestPlace(work: Work): Work {
    const place = this.place.state.get();
    if (place?.id !== work.id || place.revision <= work.revision) return work;
    // A place in an edition that never reached storage means nothing in this one.
    return place.edition === work.edition ? { ...work, ...place } : { ...work, revision: place.revision };
  }

  private revised<T extends Item>(item: T): T {
    if (!isWork(item)) return item;
    return { ...item, revision: Math.max(item.revision, this.findWork(item.id)?.revision ?? 0) + 1 };
  }

  private dropDocuments(id: string, successor: Item | null): void {
    const before = this.find(id);
    const kept = new Set(successor && documentsOf(successor));
    for (const key of before ? documentsOf(before) : []) if (!kept.has(key)) this.documents.drop(key);
  }

  private holdVolume(key: string, volume: Salvaged<readonly Item[]>): void {
    this.volumes.set(key, volume);
    for (const { id } of volume.value) this.volumeOf.set(id, key);
  }

  private replace(successors: ReadonlyMap<string, Item | null>): Promise<boolean> {
    return this.root.update((root) => {
      for (const [id, successor] of successors) {
        this.dropDocuments(id, successor);
        this.drafts.delete(id);
      }
      const { items, ...rest } = this.withVolumesOpened(root, [...successors.keys()]);
      const added = [...successors.values()].filter((item) => item !== null);
      return this.withOldestBound({
        ...rest,
        items: [...added, ...items.filter(({ id }) => !successors.has(id))],
      });
    });
  }

  /** A volume never changes, so to change one of its items all of them move back into the root. */
  private withVolumesOpened(root: Root, ids: readonly string[]): Root {
    const opened = new Set(ids.flatMap((id) => this.volumeOf.get(id) ?? []));
    const [items, setAside] = [[...root.items], [...root.setAside]];
    for (const key of opened) {
      const { value, isWhole } = this.volumes.get(key)!;
      this.volumes.delete(key);
      for (const { id } of value) this.volumeOf.delete(id);
      items.push(...value);
      if (isWhole) this.documents.drop(key);
      else setAside.push(key);
    }
    return { items, setAside, volumes: root.volumes.filter((key) => !opened.has(key)) };
  }

  /** Moves the oldest items of the root into as many full volumes as they make. */
  private withOldestBound(root: Root): Root {
    const items = [...root.items].sort(latestFirst);
    const spare = Math.max(0, items.length - ITEMS_IN_ROOT);
    const oldest = items.splice(items.length - (spare - (spare % ITEMS_IN_VOLUME)));
    const bound = batchesOf(oldest, ITEMS_IN_VOLUME).map((value) => {
      const key = this.documents.add(value);
      this.holdVolume(key, { value, isWhole: true });
      return key;
    });
    return { ...root, items, volumes: [...bound, ...root.volumes] };
  }
}
