import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import { choicesIn } from '@/engine/source/fileSet';
import { baseNameOf, chapterNameOf, isArchiveName } from '@/engine/source/paths';
import type { SequenceMode } from '@/engine/source/sequence';
import { threadPacer } from '@/lib/threadPacer';
import { unlessLost, unlessRefused } from '../bookFile';
import { readFiles } from '../fileLists';
import { isSet, withOwnTitle, type BookSet, type Work } from '../records';
import { flatMapPaced, matchingRows, sortedRows, type EntryRow, type Query } from '../rows';
import type { Stores } from '../stores';
import { readHeads } from './heads';
import { isSameSet } from './knownSet';
import { Listing, type PickedSet } from './listing';
import { storeSet } from './storeSet';

interface SetContents {
  set: BookSet;
  rows: EntryRow[];
  /** Whether any of its files would join under the setting. */
  hasSequences: boolean;
}

function namesOf({ set, choices }: PickedSet): Pick<BookSet, 'title' | 'fileName' | 'setName'> {
  return {
    title: set.name ?? `${chapterNameOf(choices[0].name)} …`,
    fileName: set.archive ? baseNameOf(set.archive.name) : (set.name ?? baseNameOf(choices[0].name)),
    setName: set.name,
  };
}

function newSet({ set, choices }: PickedSet): BookSet {
  return {
    kind: 'set',
    id: randomUUID(),
    ...namesOf({ set, choices }),
    originalTitle: null,
    lastOpenedAt: new Date().toISOString(),
    listed: false,
    fileLists: [],
    missingFiles: choices.length,
    hasUnreadHeads: set.archive !== null,
    isArchive: set.archive !== null,
    workCount: 1,
    isJoined: true,
    arrangedFor: null,
  };
}

/** The archives, folders and picks that hold several texts. */
export class Sets {
  private readonly listings = new Map<string, Listing>();
  private readonly readingVisible = pLimit(1);
  private visible: { setId: string; paths: readonly string[] } | null = null;

  constructor(private readonly stores: Stores) {}

  find(id: string): BookSet | null {
    return this.stores.catalogue.findSet(id);
  }

  /** Null when there is no such set, or its list of files cannot be read. */
  async contents(id: string, query: Query = {}, pacer: Pacer = threadPacer()): Promise<SetContents | null> {
    const loaded = await unlessRefused(this.load(id));
    if (!loaded) return null;
    const { set, listing } = loaded;
    const all = await flatMapPaced(listing.works(this.modeOf(set)), pacer, (paths) =>
      this.rowsOf(set, listing, paths),
    );
    return {
      set,
      rows: await sortedRows(await matchingRows(all, query, pacer), query, pacer),
      hasSequences: listing.works(this.stores.settings.get().sequenceMode).some((paths) => paths.length > 1),
    };
  }

  /** The first text of the work that follows this one in the set that it was opened from. */
  async textAfter(workId: string): Promise<EntryRow | null> {
    const setId = this.stores.catalogue.findWork(workId)?.setId;
    const rows = (setId && (await this.contents(setId))?.rows) || [];
    const last = rows.findLastIndex(({ work }) => work?.id === workId);
    return last < 0 ? null : (rows.slice(last + 1).find(({ isStored }) => isStored) ?? null);
  }

  /** Reads the heads of the rows on screen. Rows that were scrolled past meanwhile are left for later. */
  readHeadsFirst(setId: string, paths: readonly string[]): void {
    const asked = (this.visible = { setId, paths });
    const read = async (): Promise<void> => {
      if (asked === this.visible)
        await readHeads(this.stores, (await this.load(setId)).listing, paths, threadPacer());
    };
    this.stores.background.follow(this.readingVisible(read));
  }

  /** Has one set read file by file, or joined again, without changing the setting. */
  async setJoined(id: string, isJoined: boolean): Promise<boolean> {
    const loaded = await unlessRefused(this.load(id));
    if (!loaded) return false;
    const { set, listing } = loaded;
    const works = listing.arrange(this.modeOf({ isJoined }));
    if (works.length > 1 && this.isTemporary(id)) {
      const files = await listing.open(set, works.flat());
      this.remember(listing, { set: files, choices: choicesIn(files) });
    }
    return this.stores.catalogue.change(id, { isJoined, workCount: works.length });
  }

  /** Finds or makes the set for a pick, and starts to store it if it holds several works. Resolves to its id. */
  async take(picked: PickedSet, pacer: Pacer): Promise<string> {
    const { catalogue, background } = this.stores;
    const known = await this.recognise(picked, pacer);
    const set = known ?? newSet(picked);
    await background.cancel(set.id);
    for (const id of [...this.listings.keys()].filter((other) => this.isTemporary(other))) {
      this.forget(id);
      await catalogue.remove(id);
    }
    if (!known) {
      this.listings.set(set.id, new Listing(this.stores, set, []));
      catalogue.draft(set);
    }
    const { listing } = await this.load(set.id);
    listing.takePick(picked);
    const workCount = listing.arrange(this.modeOf(set)).length;
    const names = picked.set.name && { ...namesOf(picked), ...withOwnTitle(set, picked.set.name) };
    void catalogue.change(set.id, { ...names, workCount, lastOpenedAt: new Date().toISOString() });
    if (known || workCount > 1) this.remember(listing, picked);
    return set.id;
  }

  /** Rejects with the `Refusal` 'vanished' or 'unreadable'. */
  async load(id: string): Promise<{ set: BookSet; listing: Listing }> {
    if (!this.find(id)) await this.stores.catalogue.loadAll();
    const record = this.find(id);
    if (record && !this.listings.has(id)) {
      const files = await unlessLost(readFiles(this.stores.documents, record));
      if (files && !this.listings.has(id)) this.listings.set(id, new Listing(this.stores, record, files));
    }
    const [set, listing] = [this.find(id), this.listings.get(id)];
    if (!set || !listing) throw new Refusal('vanished');
    return { set, listing };
  }

  /** Lets go of the files of a set that is being deleted. */
  forget(id: string): void {
    this.listings.delete(id);
  }

  modeOf({ isJoined }: Pick<BookSet, 'isJoined'>): SequenceMode {
    return isJoined ? this.stores.settings.get().sequenceMode : 'off';
  }

  /** The work that a file was last opened as, unless that is a sequence and the set is now read file by file. */
  workAt(set: BookSet, listing: Listing, path: string): Work | null {
    const workId = listing.file(path)?.workId;
    const work = workId === undefined ? null : this.stores.catalogue.findWork(workId);
    return work && (work.textCount === 1 || this.modeOf(set) !== 'off') ? work : null;
  }

  /** Goes on with the heads of the archives that an earlier run left unfinished. */
  async readUnreadHeads(): Promise<void> {
    for (const { id, hasUnreadHeads } of this.stores.catalogue.all().filter(isSet)) {
      if (hasUnreadHeads) await unlessRefused(this.readAllHeads(id));
    }
  }

  private async readAllHeads(id: string): Promise<void> {
    const { set, listing } = await this.load(id);
    if (!set.hasUnreadHeads || listing.isPicked) return;
    await readHeads(
      this.stores,
      listing,
      listing.all().map(({ name }) => name),
      threadPacer(),
    );
    await listing.save({ hasUnreadHeads: false });
  }

  /** A set that holds a single work is not remembered: it lasts until the next set is picked. */
  private isTemporary(id: string): boolean {
    return (
      this.stores.catalogue.isDraft(id) && !this.find(id)?.listed && !this.stores.background.isStoring(id)
    );
  }

  private remember(listing: Listing, picked: PickedSet): void {
    const { background, catalogue } = this.stores;
    background.store(listing.setId, picked.choices.length, async (control) => {
      await storeSet(this.stores, listing, picked, control);
      background.follow(this.readAllHeads(listing.setId));
    });
    void catalogue.change(listing.setId, { listed: true });
  }

  private async recognise(picked: PickedSet, pacer: Pacer): Promise<BookSet | null> {
    const { catalogue } = this.stores;
    await catalogue.loadAll();
    for (const { id, isArchive } of catalogue.all().filter(isSet)) {
      if (isArchive !== (picked.set.archive !== null) || this.isTemporary(id)) continue;
      const loaded = await unlessRefused(this.load(id));
      if (loaded && (await isSameSet(loaded.listing, picked, pacer))) return loaded.set;
    }
    return null;
  }

  private rowsOf(set: BookSet, listing: Listing, paths: string[]): EntryRow[] {
    const work = paths.reduce<Work | null>((found, path) => found ?? this.workAt(set, listing, path), null);
    const isRenamed = paths.length === 1 && work !== null && work.originalTitle !== null;
    return paths.map((path, index) => ({
      kind: 'entry',
      setId: set.id,
      setTitle: set.title,
      path,
      get size() {
        return listing.sizeOf(path);
      },
      isArchive: isArchiveName(path),
      isStored: listing.canOpen(path),
      head: isRenamed ? work : (listing.file(path)?.head ?? null),
      joined: paths.length > 1 ? { first: paths[0], index, count: paths.length } : null,
      work,
    }));
  }
}
