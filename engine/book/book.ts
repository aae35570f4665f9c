import { offsetOfUnit, unitAtOffset } from '../notation/anchors';
import type { Section } from '../notation/section';
import type { Pacer } from '../pacing';
import { lastAtMost } from '../binarySearch';
import type { TextPart } from '../source/textPart';
import { PartReader, type BookOptions } from './partReader';

/** A unit of a parsed section, and where that section stands in the work. */
export interface Cursor {
  part: number;
  index: number;
  section: Section;
  unit: number;
}

/** The files of one work as a single run of sections. Empty and unreadable ones are stepped over. */
export class Book {
  readonly readers: PartReader[];
  readonly pacer: Pacer;

  constructor(
    parts: TextPart[],
    readonly options: BookOptions,
  ) {
    this.readers = parts.map((part) => new PartReader(part, options));
    this.pacer = options.pacer;
  }

  /** The position after all others. */
  get end(): number {
    const { charStart, size } = this.readers[this.readers.length - 1].part;
    return charStart + size + 1;
  }

  positionOf({ part, section, unit }: Cursor): number {
    return this.readers[part].part.charStart + offsetOfUnit(section.anchors, unit);
  }

  /** How far through the work's bytes a cursor's section starts, from 0 to 1. */
  progressAt({ part, index }: Cursor): number {
    const reader = this.readers[part];
    return (reader.part.charStart + reader.starts[index].byte) / this.end;
  }

  /** The first unit at or after a position, or null if there is none. */
  async locate(position: number): Promise<Cursor | null> {
    const { readers } = this;
    const part = Math.max(
      0,
      lastAtMost(readers.length, (i) => readers[i].part.charStart, position),
    );
    const offset = position - readers[part].part.charStart;
    const index = await readers[part].sectionAt(offset);
    const section = index < 0 ? null : await readers[part].section(index);
    const unit = section ? unitAtOffset(section.anchors, section.units.length, offset) : 0;
    return section && unit < section.units.length
      ? { part, index, section, unit }
      : this.sectionAfter({ part, index });
  }

  /** The first unit of the next section. */
  async sectionAfter(from: Pick<Cursor, 'part' | 'index'>): Promise<Cursor | null> {
    let { part, index } = from;
    while (part < this.readers.length) {
      const section = await this.readers[part].section(++index);
      if (section && section.units.length > 0) return { part, index, section, unit: 0 };
      if (!section) [part, index] = [part + 1, -1];
    }
    return null;
  }

  /** The last unit of the section before. */
  async sectionBefore(from: Pick<Cursor, 'part' | 'index'>): Promise<Cursor | null> {
    let { part, index } = from;
    for (;;) {
      while (index <= 0) {
        if (--part < 0) return null;
        index = (await this.readers[part].sectionAt(Infinity)) + 1;
      }
      const section = await this.readers[part].section(--index);
      if (section && section.units.length > 0)
        return { part, index, section, unit: section.units.length - 1 };
    }
  }

  async unitAfter(cursor: Cursor): Promise<Cursor | null> {
    const unit = cursor.unit + 1;
    return unit < cursor.section.units.length ? { ...cursor, unit } : this.sectionAfter(cursor);
  }

  async unitBefore(cursor: Cursor): Promise<Cursor | null> {
    return cursor.unit > 0 ? { ...cursor, unit: cursor.unit - 1 } : this.sectionBefore(cursor);
  }

  lastUnit(): Promise<Cursor | null> {
    return this.sectionBefore({ part: this.readers.length, index: 0 });
  }
}

export const classAt = ({ section, unit }: Cursor): number => section.classes[unit];
