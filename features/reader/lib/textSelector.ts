import type { Direction } from '@/engine/book/reading';
import { sentenceAround } from '@/engine/book/sentences';
import type { ReadingSession } from '@/engine/book/session';
import type { PageGeometry } from '@/engine/layout/geometry';
import type { PageLine, TextGlyph, TextRange } from '@/engine/layout/page';
import { boxesOf, glyphAt, positionAt, type PagePoint } from '@/engine/layout/pagePositions';
import { Observable } from '@/lib/observable';

/** How long a handle rests beyond the text before the page turns under it. */
export const REST_TO_TURN_MS = 500;

export type RangeEnd = keyof TextRange;

export interface TextSelection extends TextRange {
  isDragged: boolean;
}

interface Drag {
  /** What stays selected wherever the finger goes. */
  kept: TextRange;
  /** From the finger to the point of the page that it moves. */
  grip: PagePoint;
  finger: PagePoint | null;
  beyond: Direction | null;
  timer?: ReturnType<typeof setTimeout>;
}

/** Whether a point is past the page's last line or before its first: beside it, or off its outer end. */
function sideBeyond({ textBox, linePitch, cellPitch }: PageGeometry, point: PagePoint): Direction | null {
  const [fromLeft, fromTop] = [point.x - textBox.x, point.y - textBox.y];
  const [fromRight, fromBottom] = [textBox.width - fromLeft, textBox.height - fromTop];
  // A stop may hang one cell below the line.
  const offEnd = -1.5 * cellPitch;
  if (fromLeft < (fromBottom < offEnd ? linePitch : 0)) return 'next';
  if (fromRight < (fromTop < offEnd ? linePitch : 0)) return 'previous';
  return null;
}

function sentencesIn(lines: readonly PageLine[]): TextRange[] {
  // One character stands for each glyph, and a line feed comes before each paragraph.
  const cells = lines.flatMap(({ glyphs, continues }) => (continues ? glyphs : [null, ...glyphs]));
  const text = cells.map((glyph) => glyph?.text[0] ?? '\n').join('');
  const sentences: TextRange[] = [];
  for (let at = 0; at < text.length;) {
    const [from, to] = sentenceAround(text, at);
    if (from < to) sentences.push({ start: cells[from]!.start, end: cells[to - 1]!.end });
    at = Math.max(to, at + 1);
  }
  return sentences;
}

/** The selected text of an open work, and the moves of a finger or a screen reader that change it. */
export class TextSelector {
  readonly selection = new Observable<TextSelection | null>(null);
  private drag: Drag | null = null;

  constructor(private readonly session: ReadingSession) {}

  /** Ends the selection whenever the reader has left it behind. Returns a function that stops this. */
  followPages(): () => void {
    const stop = this.session.subscribe(() => {
      if (this.drag?.finger) this.dragTo(this.drag.finger);
      else this.clearIfOffPage();
    });
    return () => {
      stop();
      this.clear();
    };
  }

  /** Selects the word at a point, if there is one. Until `release`, `dragTo` extends it. */
  async holdAt(point: PagePoint): Promise<void> {
    const { current } = this.session.getState();
    const glyph = current && glyphAt(current, point);
    if (!glyph) return;
    const drag = this.startDrag(glyph, { x: 0, y: 0 });
    this.select(glyph);
    const word = await this.session.wordAt(glyph.start).catch(() => null);
    const selection = this.selection.get();
    if (word && selection?.start === glyph.start && selection.end === glyph.end)
      this.select((drag.kept = word));
  }

  /** Takes hold of one end, which `dragTo` then moves. It may pass the other end. */
  grab(end: RangeEnd, grip: PagePoint): void {
    const selection = this.selection.get();
    if (!selection) return;
    const fixed = selection[end === 'start' ? 'end' : 'start'];
    this.startDrag({ start: fixed, end: fixed }, grip);
    this.select(selection);
  }

  dragTo(finger: PagePoint): void {
    const { drag } = this;
    const { current, geometry } = this.session.getState();
    if (!drag || !current) return;
    drag.finger = finger;
    const point = { x: finger.x + drag.grip.x, y: finger.y + drag.grip.y };
    const position = positionAt(current, point);
    this.select({ start: Math.min(drag.kept.start, position), end: Math.max(drag.kept.end, position) });

    // One turn for each time that the finger goes there, so that pages never run away under it.
    const beyond = sideBeyond(geometry, point);
    if (beyond === drag.beyond) return;
    drag.beyond = beyond;
    clearTimeout(drag.timer);
    if (beyond) drag.timer = setTimeout(() => void this.session.turn(beyond), REST_TO_TURN_MS);
  }

  /** Returns whether anything was being held. */
  release(): boolean {
    const selection = this.selection.get();
    if (!this.drag || !selection) return false;
    this.endDrag();
    this.selection.set({ ...selection, isDragged: false });
    this.clearIfOffPage();
    return true;
  }

  clear(): void {
    this.endDrag();
    if (this.selection.get()) this.selection.set(null);
  }

  /** For screen readers: selects the sentence after the selection, or else the page's first. */
  selectNextSentence(): void {
    const sentences = sentencesIn(this.session.getState().current?.lines ?? []);
    const after = this.selection.get()?.end ?? 0;
    const next = sentences.find(({ end }) => end > after) ?? sentences.at(0);
    if (next) this.select(next);
  }

  /** For screen readers: moves one end by a character. */
  nudge(end: RangeEnd, direction: Direction): void {
    const selection = this.selection.get();
    if (!selection) return;
    const stops = this.glyphs().map((glyph) => glyph[end]);
    const stop =
      direction === 'next'
        ? stops.find((position) => position > selection[end])
        : stops.findLast((position) => position < selection[end]);
    if (stop !== undefined) this.select({ ...selection, [end]: stop });
  }

  private glyphs(): TextGlyph[] {
    return this.session.getState().current?.lines.flatMap((line) => line.glyphs) ?? [];
  }

  private isOnPage(range: TextRange): boolean {
    const { current } = this.session.getState();
    return current !== null && boxesOf(current, range).length > 0;
  }

  private clearIfOffPage(): void {
    const selection = this.selection.get();
    if (selection && !this.isOnPage(selection)) this.clear();
  }

  /** A range with no character on this page would leave nothing to take hold of, and is passed over. */
  private select({ start, end }: TextRange): void {
    const isDragged = this.drag !== null;
    const now = this.selection.get();
    const isSame = now?.start === start && now.end === end && now.isDragged === isDragged;
    if (!isSame && this.isOnPage({ start, end })) this.selection.set({ start, end, isDragged });
  }

  private startDrag(kept: TextRange, grip: PagePoint): Drag {
    this.endDrag();
    return (this.drag = { kept, grip, finger: null, beyond: null });
  }

  private endDrag(): void {
    clearTimeout(this.drag?.timer);
    this.drag = null;
  }
}
