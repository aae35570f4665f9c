import type { Pacer } from '@/engine/pacing';
import { clipped } from '@/lib/bookmarks/schema';
import type { Folder } from '@/lib/files/disk';
import { sizeInKey } from '@/lib/files/keys';
import { threadPacer } from '@/lib/threadPacer';
import { bookKeysOf, discardUnusedBooks } from './cleanUp';
import { isSet, type Item } from './records';
import { matchingRows, sortedRows, wordsOf, type EntryRow, type Query } from './rows';
import type { Sets } from './sets/sets';
import type { Stores } from './stores';

export const MAX_TITLE_LENGTH = 100;

/** In bytes. */
export type SpaceUsed = Record<Exclude<Folder, 'records'>, number>;

const bytesIn = (keys: readonly string[]): number => keys.reduce((sum, key) => sum + sizeInKey(key), 0);

/** What the Library screen lists and does, for works and sets alike. */
export class Shelf {
  /** Tells of every change, page turns included. */
  readonly subscribe: (listener: () => void) => () => void;

  constructor(
    private readonly stores: Stores,
    private readonly sets: Sets,
  ) {
    this.subscribe = stores.catalogue.subscribe;
  }

  /** Most recently opened first. The older ones arrive shortly after the start. */
  recent(): Item[] {
    return this.stores.catalogue.all().filter(({ listed }) => listed);
  }

  /** Those that were removed from the list, and still take space. */
  removed(): Item[] {
    const { catalogue } = this.stores;
    return catalogue.all().filter(({ id, listed }) => !listed && !catalogue.isDraft(id));
  }

  /** With a text to find, this also looks in the contents of each set, and gives one row for each work there. */
  async find(query: Query, pacer: Pacer = threadPacer()): Promise<(Item | EntryRow)[]> {
    await this.stores.catalogue.loadAll();
    const items = this.recent();
    const found = await matchingRows(items, query, pacer);
    const rows: (Item | EntryRow)[] = [...found];
    if (wordsOf(query).length > 0) {
      const shown = new Set(found.map(({ id }) => id));
      for (const { id } of items.filter(isSet)) {
        for (const row of (await this.sets.contents(id, { ...query, order: 'recent' }, pacer))?.rows ?? []) {
          const work = row.work?.id ?? `${id} ${row.joined?.first ?? row.path}`;
          if (!shown.has(work)) rows.push(row);
          shown.add(work);
        }
      }
    }
    return sortedRows(rows, query, pacer);
  }

  /** An empty name brings the original title back. */
  async rename(id: string, name: string): Promise<boolean> {
    const item = this.stores.catalogue.find(id);
    if (!item) return false;
    const original = item.originalTitle ?? item.title;
    const title = clipped(name, MAX_TITLE_LENGTH) || original;
    return this.stores.catalogue.change(id, { title, originalTitle: title === original ? null : original });
  }

  /** Keeps the record and the files, so that opening the file again brings it back as it was. */
  removeFromList(id: string): Promise<boolean> {
    return this.stores.catalogue.change(id, { listed: false });
  }

  returnToList(id: string): Promise<boolean> {
    return this.stores.catalogue.change(id, { listed: true });
  }

  /** The bytes of its files that no other work or set has. */
  async spaceFreedBy(id: string): Promise<number> {
    const { catalogue } = this.stores;
    await catalogue.loadAll();
    const others = catalogue.all().filter((item) => item.id !== id);
    const kept = await bookKeysOf(this.stores, others).catch(() => null);
    return kept ? bytesIn((await this.keysOf(id)).filter((key) => !kept.has(key))) : 0;
  }

  /** Deletes the record, and then the files that nothing else has. The works opened from a set stay. */
  async deleteFromDevice(id: string): Promise<boolean> {
    const { catalogue, background, unstored, cache } = this.stores;
    await background.cancel(id);
    const keys = await this.keysOf(id);
    unstored.delete(id);
    this.sets.forget(id);
    if (!(await catalogue.remove(id))) return false;
    await cache.discard((workId) => workId === id);
    // What cannot be deleted now is left to the clean-up.
    await discardUnusedBooks(this.stores, keys).catch(() => undefined);
    catalogue.announce();
    return true;
  }

  async spaceUsed(): Promise<SpaceUsed> {
    const { disk, cache } = this.stores;
    return {
      books: bytesIn(await disk.keysIn('books')),
      fonts: bytesIn(await disk.keysIn('fonts')),
      backgrounds: bytesIn(await disk.keysIn('backgrounds')),
      cache: await cache.bytesUsed(),
    };
  }

  async clearCache(): Promise<void> {
    await this.stores.cache.discard(() => true);
    this.stores.catalogue.announce();
  }

  private async keysOf(id: string): Promise<string[]> {
    const item = this.stores.catalogue.find(id);
    return [...(await bookKeysOf(this.stores, item ? [item] : []).catch(() => []))];
  }
}
