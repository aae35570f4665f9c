import pLimit from 'p-limit';
import { z } from 'zod';
import type { Notices } from '@/lib/notices';
import type { Documents } from '@/lib/storage/documents';
import { bookmarkSchema, highlightSchema, NO_MARKS, tidyMarks, unitedMarks, type WorkMarks } from './schema';

/** The part of the catalogue that says which documents hold each work's marks. */
interface MarkedWorks {
  findWork(id: string): { marks: readonly string[] } | null;
  change(id: string, changes: { marks: string[] }): Promise<boolean>;
}

interface MarksDocument extends WorkMarks {
  /** Items that were not understood. They are written back as they were. */
  setAside: readonly unknown[];
}

/** A work's marks, and a way to store others in their place. */
interface LoadedMarks extends WorkMarks {
  /** Gives the work's new `marks`. Whatever could not be read is kept. */
  replacedBy(marks: WorkMarks): string[];
}

const items = z.array(z.unknown());
const documentSchema = z.object({ bookmarks: items, highlights: items, setAside: items });

function parseDocument(data: unknown): MarksDocument {
  const { bookmarks, highlights, setAside } = documentSchema.parse(data);
  function understood<T>(list: unknown[], schema: z.ZodType<T>): T[] {
    const results = list.map((item) => schema.safeParse(item));
    setAside.push(...list.filter((_, i) => !results[i].success));
    return results.flatMap(({ data: item }) => item ?? []);
  }
  return {
    bookmarks: understood(bookmarks, bookmarkSchema),
    highlights: understood(highlights, highlightSchema),
    setAside,
  };
}

/** Stores each work's bookmarks and highlights as a document that its record names. */
export class MarkStore {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly catalogue: MarkedWorks,
    private readonly documents: Documents,
    private readonly notices: Notices,
  ) {}

  /** The marks in a work's `marks`, if they are in memory. */
  peek(keys: readonly string[]): WorkMarks | undefined {
    if (keys.length === 0) return NO_MARKS;
    return keys.length === 1 ? this.documents.peek<MarksDocument>(keys[0]) : undefined;
  }

  readDocument(key: string): Promise<MarksDocument> {
    return this.documents.read(key, parseDocument);
  }

  /** Never rejects: a document that cannot be read is a notice. */
  async read(keys: readonly string[]): Promise<LoadedMarks> {
    const attempts = await Promise.all(keys.map((key) => this.readDocument(key).catch(() => null)));
    const unread = keys.filter((_, i) => attempts[i] === null);
    if (unread.length > 0) this.notices.show({ key: 'note.readFailed' });
    const read = attempts.filter((document) => document !== null);
    const setAside = read.flatMap((document) => document.setAside);
    return {
      ...read.reduce(unitedMarks, NO_MARKS),
      replacedBy: (marks) => {
        const isEmpty = marks.bookmarks.length + marks.highlights.length + setAside.length === 0;
        return isEmpty ? unread : [this.documents.add({ ...tidyMarks(marks), setAside }), ...unread];
      },
    };
  }

  /** Includes every change asked for so far. */
  of(workId: string): Promise<WorkMarks> {
    return this.inTurn(() => this.read(this.keysOf(workId) ?? []));
  }

  async change(workId: string, change: (marks: WorkMarks) => Partial<WorkMarks>): Promise<boolean> {
    // The write is waited for outside the queue, so that the next change shows at once.
    const { isStored } = await this.inTurn(async () => {
      for (let keys = this.keysOf(workId); keys; keys = this.keysOf(workId)) {
        const before = await this.read(keys);
        if (keys !== this.keysOf(workId)) continue;
        return {
          isStored: this.catalogue.change(workId, {
            marks: before.replacedBy({ ...before, ...change(before) }),
          }),
        };
      }
      return { isStored: false };
    });
    return isStored;
  }

  private keysOf(workId: string): readonly string[] | undefined {
    return this.catalogue.findWork(workId)?.marks;
  }
}
