import pLimit from 'p-limit';
import { describeWork } from '@/engine/book/describeText';
import { Refusal } from '@/engine/refusal';
import type { EncodingMode } from '@/engine/source/encoding';
import { verifiedFirst, type Member } from '@/engine/source/parts';
import type { TextPart } from '@/engine/source/textPart';
import { batchesOf } from '@/lib/batches';
import { threadPacer } from '@/lib/threadPacer';
import { unlessLost, unlessRefused, type BookEntry } from './bookFile';
import { keysOf, readFiles, splitFiles } from './fileLists';
import {
  isWork,
  nextEdition,
  placeOf,
  withOwnTitle,
  type ReadingStatus,
  type WayBack,
  type Work,
} from './records';
import type { Stores } from './stores';

const HEADS_IN_ONE_WRITE = 100;

export interface ReachedPlace {
  charOffset: number;
  /** Null while not yet known, which keeps the last known figure. */
  page: number | null;
  totalPages: number | null;
  /** Whether to mark the work finished. */
  isAtEnd?: boolean;
  /** Left out, it stays as it is. */
  wayBack?: WayBack | null;
}

/** What the Reader needs of a work. Each change resolves to whether it was stored. */
export class Works {
  private readonly redecoding = pLimit(1);

  constructor(private readonly stores: Stores) {}

  find(id: string): Work | null {
    return this.stores.catalogue.findWork(id);
  }

  /** Like `find`, but also for an older work whose record is still being read. */
  async load(id: string): Promise<Work | null> {
    if (!this.find(id)) await this.stores.catalogue.loadAll();
    return this.find(id);
  }

  /** A work's texts, none of them read yet. Rejects with the `Refusal` 'vanished' when its files are gone. */
  async parts(id: string): Promise<TextPart[]> {
    const { unstored, documents, files, books, cache } = this.stores;
    const picked = unstored.get(id);
    if (picked) return picked.parts;
    const work = await this.load(id);
    const all = work && (await unlessLost(readFiles(documents, work)));
    if (work && all) {
      const workFiles = splitFiles(work, all);
      const asMember = (entry: BookEntry): Member =>
        work.textCount > 1 ? verifiedFirst(cache.memberOf(id, entry)) : cache.memberOf(id, entry);
      for (const key of new Set(keysOf(workFiles.texts))) {
        if (!(await files.isGone(key))) return books.partsOf(workFiles, asMember);
      }
    }
    throw new Refusal('vanished');
  }

  async readSavedIndex(id: string): Promise<string | null> {
    const work = this.find(id);
    return work && !this.stores.catalogue.isDraft(id) ? this.stores.cache.readSavedIndex(work) : null;
  }

  saveIndex(id: string, text: string): void {
    const work = this.find(id);
    if (work) this.stores.cache.saveIndex(work, text);
  }

  /** For when the first page is on screen. Moves the work to the top of the Library, and its set next to it. */
  markOpened(id: string): Promise<boolean> {
    const { background, catalogue } = this.stores;
    void background.finish(id);
    const work = this.find(id);
    const lastOpenedAt = new Date().toISOString();
    if (work?.setId) void catalogue.change(work.setId, { lastOpenedAt });
    return catalogue.change(id, {
      listed: true,
      status: work?.status === 'finished' ? 'finished' : 'reading',
      lastOpenedAt,
    });
  }

  setStatus(id: string, status: ReadingStatus): Promise<boolean> {
    return this.stores.catalogue.change(id, { status });
  }

  /** Cheap enough to call after every page turn. */
  async recordPlace(
    id: string,
    { charOffset, page, totalPages, isAtEnd, wayBack }: ReachedPlace,
  ): Promise<boolean> {
    const work = this.find(id);
    if (!work) return false;
    const now = new Date().toISOString();
    const total = totalPages ?? work.totalPages;
    const lastPage = (isAtEnd ? total : null) ?? page ?? work.lastPage;
    return this.stores.catalogue.changeProgress(id, {
      lastCharOffset: charOffset,
      lastPage,
      // A total from other settings may be less than the new page number.
      totalPages: total !== null && total >= (lastPage ?? 0) ? total : null,
      wayBack: wayBack === undefined ? work.wayBack : wayBack,
      status: isAtEnd ? 'finished' : work.status,
      lastOpenedAt: now,
      movedAt: charOffset === work.lastCharOffset ? work.movedAt : now,
    });
  }

  /** Decodes one work anew. A position means something else in each encoding, so each keeps its own place. */
  setEncoding(id: string, encodingMode: EncodingMode): Promise<boolean> {
    return this.redecoding(async () => {
      if (this.find(id)?.encodingMode === encodingMode) return true;
      const described = await this.describe(id, encodingMode);
      const before = this.find(id);
      if (!before) return false;
      const after = described(before);
      const places = { ...before.otherPlaces, [before.encoding]: placeOf(before) };
      const { [after.encoding]: place, ...otherPlaces } = places;
      return this.stores.catalogue.change(id, {
        ...after,
        ...place,
        otherPlaces,
        encodingMode,
        edition: nextEdition(before),
      });
    });
  }

  /** Gives a subtitle to the works that were stored before there were any. */
  async readUnreadHeads(): Promise<void> {
    const { catalogue } = this.stores;
    const waiting = catalogue
      .all()
      .filter(isWork)
      .filter(({ hasUnreadHeads }) => hasUnreadHeads);
    for (const batch of batchesOf(waiting, HEADS_IN_ONE_WRITE)) {
      const pacer = threadPacer();
      const changes = await pLimit(1).map(batch, async ({ id, encodingMode }) => {
        await pacer.breathe();
        return { id, encodingMode, described: await this.describe(id, encodingMode) };
      });
      const works = changes.flatMap(({ id, encodingMode, described }) => {
        const work = this.find(id);
        return work?.encodingMode === encodingMode ? described(work) : [];
      });
      if (!(await catalogue.put(works))) return;
    }
  }

  /** Reads a work's head. The work may change meanwhile, so this gives a function to apply to its latest record. */
  private async describe(id: string, mode: EncodingMode): Promise<(work: Work) => Work> {
    const read = async () =>
      describeWork(await this.parts(id), this.find(id)?.setName ?? null, mode, threadPacer());
    const head = await unlessRefused(read());
    return (work) => ({
      ...work,
      ...head,
      ...(head && withOwnTitle(work, head.title)),
      hasUnreadHeads: false,
    });
  }
}
