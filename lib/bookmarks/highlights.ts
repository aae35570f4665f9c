import { randomUUID } from 'expo-crypto';
import { unitedById } from '@/lib/storage/listShape';
import type { MarkStore } from './markStore';
import { clipped, MAX_NOTE_LENGTH, type Highlight } from './schema';

type NewHighlight = Pick<Highlight, 'start' | 'end' | 'color' | 'text'> & { note?: string };

/** Each change but `add` resolves to whether it was stored. A failure has already been shown. */
export class Highlights {
  constructor(private readonly marks: MarkStore) {}

  /** In reading order. */
  async load(workId: string): Promise<readonly Highlight[]> {
    return (await this.marks.of(workId)).highlights;
  }

  async add(workId: string, { start, end, color, text, note = '' }: NewHighlight): Promise<Highlight> {
    const createdAt = new Date().toISOString();
    const highlight = {
      id: randomUUID(),
      start,
      end,
      color,
      text,
      note: clipped(note, MAX_NOTE_LENGTH),
      createdAt,
    };
    await this.putBack(workId, highlight);
    return highlight;
  }

  change(
    workId: string,
    id: string,
    { color, note }: Partial<Pick<Highlight, 'color' | 'note'>>,
  ): Promise<boolean> {
    const changed = (before: Highlight): Highlight => ({
      ...before,
      color: color ?? before.color,
      note: clipped(note ?? before.note, MAX_NOTE_LENGTH),
    });
    return this.marks.change(workId, ({ highlights }) => ({
      highlights: highlights.map((highlight) => (highlight.id === id ? changed(highlight) : highlight)),
    }));
  }

  remove(workId: string, id: string): Promise<boolean> {
    return this.marks.change(workId, ({ highlights }) => ({
      highlights: highlights.filter((highlight) => highlight.id !== id),
    }));
  }

  /** Undoes `remove`. */
  putBack(workId: string, highlight: Highlight): Promise<boolean> {
    return this.marks.change(workId, ({ highlights }) => ({
      highlights: unitedById([highlight], highlights),
    }));
  }
}
