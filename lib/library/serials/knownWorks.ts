import type { Pacer } from '@/engine/pacing';
import { groupedBy } from '@/engine/source/groupedBy';
import { baseNameOf, chapterNameOf } from '@/engine/source/paths';
import type { BookEntry } from '../bookFile';
import { readFiles, splitFiles, survivingFiles, type WorkFiles } from '../fileLists';
import type { Arrival } from '../importing/arrival';
import type { UpdateQuestion } from '../openResult';
import { isWork, type Work } from '../records';
import type { Stores } from '../stores';
import { isRevisionOf, pairUnchanged, sequencesAcrossFolders, type Pairs } from './pairTexts';

type NamedText = Pick<BookEntry, 'name' | 'size'>;

/** A work in the Library, set beside some other texts. */
export interface Comparison {
  work: Work;
  files: WorkFiles;
  /** Its texts, ready to be read. */
  texts: BookEntry[];
  unchanged: Pairs;
  /** How many texts they share. Empty ones prove nothing, and are not counted. */
  shared: number;
  /** Whether the others hold most of the work, or hold nothing else. */
  isSameWork: boolean;
}

/** A work that new texts belong to. With a `doubt`, only the reader can tell. */
export interface Recognition {
  work: Work;
  doubt: UpdateQuestion['reason'] | null;
  /** Present if it was recognised by its texts. */
  comparison?: Comparison;
}

/** Enough to recognise a work by, not to update it from. One unreadable list must not keep other works from opening. */
async function textsToRecognise({ documents }: Stores, work: Work): Promise<WorkFiles['texts']> {
  return splitFiles(work, await readFiles(documents, work).catch(() => [work.source])).texts;
}

export async function compareWork(
  stores: Stores,
  work: Work,
  others: readonly BookEntry[],
  pacer: Pacer,
): Promise<Comparison> {
  const { unstored, books, documents } = stores;
  const files = splitFiles(work, await survivingFiles(documents, work));
  const texts = unstored.get(work.id)?.members ?? (await books.entriesOf(files.texts));
  const unchanged = await pairUnchanged(texts, others, pacer);
  const shared = [...unchanged.keys()].filter((index) => others[index].size > 0).length;
  const isSameWork = shared > 0 && (unchanged.size * 2 > texts.length || unchanged.size === others.length);
  return { work, files, texts, unchanged, shared, isSameWork };
}

/** Finds the work that some texts belong to, among those that were in the Library when this was made. */
export class KnownWorks {
  private readonly works: Work[];
  private readonly sequences: Work[];
  private readonly singlesBySize: Map<string, Work[]>;

  constructor(
    private readonly stores: Stores,
    private readonly pacer: Pacer,
  ) {
    this.works = stores.catalogue.all().filter(isWork);
    this.sequences = this.works.filter(({ textCount }) => textCount > 1);
    this.singlesBySize = groupedBy(this.works, ({ textCount, source }) =>
      textCount > 1 ? [] : [`${source.size}`],
    );
  }

  /** The works that may share a text with `others`, judged by names and sizes alone. */
  candidatesFor(others: readonly NamedText[], mayJoin: boolean): Work[] {
    const sizes = new Set(others.map(({ size }) => `${size}`));
    const singles = [...sizes].flatMap((size) => this.singlesBySize.get(size) ?? []);
    return [...singles, ...(mayJoin ? this.sequencesToCompare(others) : [])];
  }

  /** Those of `candidates` that do share a text with `others`, the likeliest first. */
  async ranked(candidates: readonly Work[], others: readonly BookEntry[]): Promise<Comparison[]> {
    const sizes = new Set(others.map(({ size }) => size));
    const found: Comparison[] = [];
    for (const work of candidates) {
      await this.pacer.breathe();
      const texts = await textsToRecognise(this.stores, work);
      if (!texts.some(({ size }) => sizes.has(size))) continue;
      const comparison = await compareWork(this.stores, work, others, this.pacer);
      if (comparison.shared > 0) found.push(comparison);
    }
    return found.sort((a, b) => Number(b.isSameWork) - Number(a.isSameWork) || b.shared - a.shared);
  }

  async recognise(arrival: Arrival): Promise<Recognition | null> {
    const { members, openedIndex, mayJoin } = arrival;
    const candidates = this.candidatesFor(members, mayJoin);
    const found = await this.ranked(candidates, members);
    if (found.length > 0) {
      const [{ shared, isSameWork }] = found;
      const likeliest = found.filter((other) => other.shared === shared && other.isSameWork === isSameWork);
      const comparison = likeliest.find(({ unchanged }) => unchanged.has(openedIndex)) ?? found[0];
      return { work: comparison.work, comparison, doubt: isSameWork ? null : 'someChapters' };
    }
    const revised = await this.guessByLines(candidates, members[openedIndex]);
    return revised ?? this.guessByName(arrival) ?? this.guessByTitle(arrival);
  }

  /** The sequence that has an earlier version of a text under the same name. */
  private async guessByLines(candidates: readonly Work[], text: BookEntry): Promise<Recognition | null> {
    for (const work of candidates.filter(({ textCount }) => textCount > 1)) {
      const texts = await textsToRecognise(this.stores, work);
      const namesakes = texts.filter(({ name }) => baseNameOf(name) === baseNameOf(text.name));
      const [old] = await this.stores.books.entriesOf(namesakes);
      if (old && (await isRevisionOf(old, text, this.pacer))) return { work, doubt: 'revisedChapter' };
    }
    return null;
  }

  /** The sequence whose last text comes most closely before the arrival's first. */
  private guessByName({ members: [{ name }], mayJoin }: Arrival): Recognition | null {
    const order = mayJoin ? this.inSequenceWith(name, ({ lastTextName }) => lastTextName) : [];
    const work = order
      .slice(0, order.indexOf(null))
      .findLast((other) => other?.lastTextName !== baseNameOf(name));
    return work ? { work, doubt: 'nextChapter' } : null;
  }

  private guessByTitle({ members, mayJoin, description }: Arrival): Recognition | null {
    // Many serials begin with a file of the same name, so a title taken from that says nothing.
    if (members.length > 1 && description.title === chapterNameOf(members[0].name)) return null;
    const work = this.works.find(
      ({ title, originalTitle, subtitle, author, textCount }) =>
        (originalTitle ?? title) === description.title &&
        subtitle === description.subtitle &&
        author === description.author &&
        (mayJoin || textCount === 1),
    );
    return work ? { work, doubt: 'sameTitle' } : null;
  }

  /** A lone file is looked for only in sequences that its name fits, so that opening it reads few lists. */
  private sequencesToCompare(others: readonly NamedText[]): Work[] {
    if (others.length > 1) return this.sequences;
    return this.inSequenceWith(others[0].name, ({ source }) => source.name).filter((work) => work !== null);
  }

  /** The sequences with a name that would join `name`, in numeric order. Null stands for `name` itself. */
  private inSequenceWith(name: string, nameOf: (work: Work) => string): (Work | null)[] {
    const groups = sequencesAcrossFolders([null, ...this.sequences], (work) => (work ? nameOf(work) : name));
    return groups.find((group) => group.includes(null)) ?? [];
  }
}
