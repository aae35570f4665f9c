import pLimit from 'p-limit';
import { z } from 'zod';
import { Observable } from '@/lib/observable';
import type { Documents } from '@/lib/storage/documents';
import { listShape, unitedById } from '@/lib/storage/listShape';
import { StoredRecord, type RecordHome, type Salvaged } from '@/lib/storage/storedRecord';
import {
  isWork,
  itemSchema,
  latestFirst,
  progressSchema,
  type BookSet,
  type Item,
  type Progress,
  type Work,
} from './records';
import { Volumes, type Root } from './volumes';

const itemList = listShape(itemSchema);
const rootSchema = z.object({
  items: z.unknown(),
  volumes: z.array(z.string()),
  setAside: z.array(z.string()),
});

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
  private readonly volumes: Volumes;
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
    this.volumes = new Volumes(documents, (data) => this.parseItems(data));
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
      const read = await this.volumes.load(this.root.state.get().volumes);
      if (read.some(({ isWhole }) => !isWhole)) this.home.notices.show({ key: 'note.readFailed' });
      if (read.length > 0) this.announce();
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
      ...this.volumes.items(),
    ].sort(latestFirst));
  }

  find(id: string): Item | null {
    const inRoot = (): Item | undefined => this.root.state.get().items.find((item) => item.id === id);
    return this.drafts.get(id) ?? this.volumes.find(id) ?? inRoot() ?? null;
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

  /** Every item, for deciding what to delete. Rejects if a volume is unreadable or the last change is not stored. */
  async stored(): Promise<readonly Item[]> {
    await this.loadAll();
    const items = this.all();
    const isUnreadable = this.root.state.get().volumes.some((key) => !this.volumes.get(key)?.value.length);
    if (isUnreadable) throw new Error('A volume cannot be read');
    await this.root.stored();
    return items;
  }

  /** The keys of the documents in use. Rejects if the last change is not stored. */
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
    // `place` holds one work's progress. If that is another's, the root is written first so as not to lose it.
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

  private replace(successors: ReadonlyMap<string, Item | null>): Promise<boolean> {
    return this.root.update((root) => {
      for (const [id, successor] of successors) {
        this.dropDocuments(id, successor);
        this.drafts.delete(id);
      }
      const { items, ...rest } = this.volumes.unpack(root, [...successors.keys()]);
      const added = [...successors.values()].filter((item) => item !== null);
      return this.volumes.packOldest({
        ...rest,
        items: [...added, ...items.filter(({ id }) => !successors.has(id))],
      });
    });
  }
}
