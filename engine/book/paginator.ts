import { composePage, fitPicture, type PageRow } from '../layout/composePage';
import type { PageGeometry } from '../layout/geometry';
import { LineBreaker } from '../layout/lineBreaker';
import { Metrics, type MeasureSideways } from '../layout/metrics';
import type { Page } from '../layout/page';
import { BLANK_PAGE, CLASS_BITS, PAGE_BREAK, PICTURE, SHEET_BREAK } from '../notation/charClasses';
import type { Section } from '../notation/section';
import { classAt, type Book, type Cursor } from './book';

export const isBreakOrBlank = (byte: number): boolean => (byte & CLASS_BITS) >= PAGE_BREAK;

interface Filled {
  /** The first unit that is not on the page, or null at the end of the work. */
  end: Cursor | null;
  columns: number;
  isClosed: boolean;
}

/** Cuts a book into pages of one shape. Every page is made from its start alone. */
export class Paginator {
  private readonly metrics: Metrics;
  private readonly breakers = new WeakMap<Section, LineBreaker>();

  constructor(
    readonly book: Book,
    readonly geometry: PageGeometry,
    measure: MeasureSideways,
  ) {
    this.metrics = new Metrics(geometry, measure);
  }

  breakerFor(section: Section): LineBreaker {
    let breaker = this.breakers.get(section);
    if (!breaker) this.breakers.set(section, (breaker = new LineBreaker(section, this.metrics)));
    return breaker;
  }

  /** How many of a page's lines the row that starts at a unit takes. */
  columnsAt(section: Section, unit: number): number {
    return section.classes[unit] === PICTURE
      ? fitPicture(section.pictures.get(unit)!, this.geometry).lines
      : 1;
  }

  /**
   * Steps over breaks to where a page starts. A sheet break is itself the start of a blank page when that
   * page is even and something follows it.
   */
  async pageStartFrom(from: Cursor | null, isEven: boolean): Promise<Cursor | null> {
    let sheetBreak: Cursor | null = null;
    let cursor = from;
    while (cursor && isBreakOrBlank(classAt(cursor)) && classAt(cursor) !== BLANK_PAGE) {
      if (classAt(cursor) === SHEET_BREAK) sheetBreak ??= cursor;
      cursor = await this.book.unitAfter(cursor);
    }
    return cursor && isEven && sheetBreak ? sheetBreak : cursor;
  }

  /** Fills the page that starts at `start`. Counting passes no `rows`, and then keeps nothing for a line. */
  async fill(start: Cursor, rows?: PageRow[]): Promise<Filled> {
    if (isBreakOrBlank(classAt(start)))
      return { end: await this.book.unitAfter(start), columns: 0, isClosed: true };
    const { linesPerPage } = this.geometry;
    let columns = 0;
    for (let cursor = start; ;) {
      const { section } = cursor;
      const { classes } = section;
      const breaker = this.breakerFor(section);
      let { unit } = cursor;
      while (unit < classes.length) {
        const isClosed = isBreakOrBlank(classes[unit]);
        const taken = this.columnsAt(section, unit);
        if (isClosed || columns + taken > linesPerPage)
          return { end: { ...cursor, unit }, columns, isClosed };
        const next = classes[unit] === PICTURE ? unit + 1 : breaker.nextLine(unit);
        rows?.push({ breaker, start: unit, next, column: columns });
        columns += taken;
        unit = next;
      }
      const following = await this.book.sectionAfter(cursor);
      if (following?.part !== cursor.part) return { end: following, columns, isClosed: true };
      cursor = following;
    }
  }

  async layOut(start: Cursor): Promise<{ page: Page; end: Cursor | null }> {
    const rows: PageRow[] = [];
    const { end, columns, isClosed } = await this.fill(start, rows);
    const { part } = this.book.readers[start.part];
    const following = await this.pageStartFrom(end, false);
    const range = {
      start: this.book.positionOf(start),
      end: following ? this.book.positionOf(following) : this.book.end,
    };
    const content = { ...range, partStart: part.charStart, rows, columns, isClosed };
    return {
      page: composePage({ ...content, findPicture: (path) => part.findPicture(path) }, this.geometry),
      end,
    };
  }
}
