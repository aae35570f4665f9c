import { lastAtMost } from '../binarySearch';
import type { Section } from '../notation/section';
import type { Pacer } from '../pacing';
import type { EncodingMode } from '../source/encoding';
import type { TextPart } from '../source/textPart';
import { PartReader, type BookOptions } from './partReader';

/** A unit of a parsed section, and where that section stands in the work. */
export interface Cursor {
  part: number;
  index: number;
  section: Section;
  unit: number;
}

export const kindAt = ({ section, unit }: Cursor): number => section.kindAt(unit);

export const opensPart = ({ index, unit }: Cursor): boolean => index === 0 && unit === 0;

/** The files of one work as a single run of sections. Empty and unreadable ones are stepped over. */
export class Book {
  readonly readers: PartReader[];
  readonly pacer: Pacer;

  constructor(
    readonly parts: TextPart[],
    readonly options: BookOptions,
  ) {
    this.readers = parts.map((part) => new PartReader(part, options));
    this.pacer = options.pacer;
  }

  /** The position after all others. */
  get end(): number {
    const { charStart, size } = this.parts[this.parts.length - 1];
    return charStart + size + 1;
  }

  /** Only the parts that have been opened so far count. */
  get hasUnreadablePart(): boolean {
    return this.readers.some(({ failure }) => failure);
  }

  partAt(position: number): number {
    const part = lastAtMost(this.parts.length, (i) => this.parts[i].charStart, position);
    return Math.max(0, part);
  }

  positionOf({ part, section, unit }: Cursor): number {
    return this.parts[part].charStart + section.offsetOf(unit);
  }

  /** How far through the work's bytes a cursor's section starts, from 0 to 1. */
  progressAt({ part, index }: Cursor): number {
    return (this.parts[part].charStart + this.readers[part].starts[index].byte) / this.end;
  }

  /** The first unit at or after a position, or null if there is none. */
  async locate(position: number): Promise<Cursor | null> {
    const part = this.partAt(position);
    const offset = position - this.parts[part].charStart;
    const index = await this.readers[part].sectionAt(offset);
    const section = index < 0 ? null : await this.readers[part].section(index);
    const unit = section?.unitAt(offset) ?? 0;
    return section && unit < section.length
      ? { part, index, section, unit }
      : this.sectionAfter({ part, index });
  }

  /** The first unit of the next section. */
  async sectionAfter(from: Pick<Cursor, 'part' | 'index'>): Promise<Cursor | null> {
    let { part, index } = from;
    while (part < this.readers.length) {
      const section = await this.readers[part].section(++index);
      if (section && section.length > 0) return { part, index, section, unit: 0 };
      if (!section) [part, index] = [part + 1, -1];
    }
    return null;
  }

  async unitAfter(cursor: Cursor): Promise<Cursor | null> {
    const unit = cursor.unit + 1;
    return unit < cursor.section.length ? { ...cursor, unit } : this.sectionAfter(cursor);
  }

  /** Null stands for the end of the work, and is returned at its start. */
  async unitBefore(cursor: Cursor | null): Promise<Cursor | null> {
    if (cursor && cursor.unit > 0) return { ...cursor, unit: cursor.unit - 1 };
    let { part, index } = cursor ?? { part: this.readers.length, index: 0 };
    for (;;) {
      while (index <= 0) {
        if (--part < 0) return null;
        index = (await this.readers[part].sectionAt(Infinity)) + 1;
      }
      const section = await this.readers[part].section(--index);
      if (section && section.length > 0) return { part, index, section, unit: section.length - 1 };
    }
  }
}

/** Options under which a book asks for no font and no picture, and reports nothing. */
export const TEXT_ONLY = { autoTcy: false, showImages: false, canDraw: async () => true, onNote() {} };

/** A book that is read for its text alone. */
export const unpagedBook = (parts: TextPart[], encodingMode: EncodingMode, pacer: Pacer): Book =>
  new Book(parts, { ...TEXT_ONLY, encodingMode, pacer });
