import { lastAtMost } from '../binarySearch';
import type { Cursor } from './book';
import type { Paginator } from './paginator';
import type { Heading } from './reading';

/** Where each page starts, and nothing more. It grows in slices while the reader is already reading. */
export class PageIndex {
  starts: number[] = [];
  headings: Heading[] = [];
  isComplete = false;
  progress = 0;
  private isAbandoned = false;

  /** Null until the page after it is known too, since only then is its end certain. */
  pageOf(position: number): number | null {
    const { starts } = this;
    const page = Math.max(1, lastAtMost(starts.length, (i) => starts[i], position) + 1);
    return page < starts.length || this.isComplete ? page : null;
  }

  /** A work with nothing to show still has one blank page. */
  get totalPages(): number | null {
    return this.isComplete ? Math.max(1, this.starts.length) : null;
  }

  complete(): void {
    this.isComplete = true;
    this.progress = 1;
  }

  abandon(): void {
    this.isAbandoned = true;
  }

  /** `onSection` is called each time the index enters another section. */
  async build(paginator: Paginator, onSection: () => void = () => {}): Promise<void> {
    const { book } = paginator;
    let listed: Cursor | null = await book.locate(0);
    let cursor = await paginator.pageStartFrom(listed, false);
    while (cursor || listed) {
      if (cursor) {
        this.starts.push(book.positionOf(cursor));
        const { end } = await paginator.fill(cursor);
        cursor = await paginator.pageStartFrom(end, this.starts.length % 2 === 1);
      }
      while (listed && listed.section !== cursor?.section) {
        const { charStart } = book.readers[listed.part].part;
        for (const { level, text, offset } of listed.section.headings) {
          this.headings.push({ level, text, charOffset: charStart + offset });
        }
        this.progress = book.progressAt(listed);
        listed = await book.sectionAfter(listed);
        if (!this.isAbandoned) onSection();
      }
      await book.pacer.breathe();
      if (this.isAbandoned) return;
    }
    this.complete();
  }
}
