import { annotatedRubies } from './annotatedRuby';
import { CellFinder, settleClusters } from './cells';
import { CLASS_BITS, IRREGULAR, takesDot } from './charClasses';
import {
  DOT_ON_PUNCTUATION,
  LAYERS,
  type Kanbun,
  type Layer,
  type ParagraphFormat,
  type PictureRef,
  type Ruby,
  type SectionContent,
  type StyleRun,
} from './content';
import { ofFamily } from './effects';
import { overParagraphs, withMarkedFormats } from './formats';
import { listHeadings } from './headings';
import { markedRanges, type MarkedRange } from './markedRanges';
import type { Mark } from './markRecorder';
import { unitAtOffset } from './offsetPairs';
import { setAutomaticTateChuYoko, setSideways, setTateChuYoko } from './orientation';
import { settleQuotes } from './quotes';
import { byStart, rangeAt, withoutOverlaps, type UnitRange } from './ranges';
import { Section } from './section';
import { styleRuns } from './styleRuns';
import { CONTROL, flagRubyBase, type DisplayedText } from './textBuffer';
import { findWarichus } from './warichu';

/** What the writer has collected by the end of a section. */
export interface SectionDraft {
  text: DisplayedText;
  marks: Mark[];
  formats: ParagraphFormat[];
  rubies: Ruby[];
  /** The descriptions of gaiji and the placeholders of pictures. */
  spelledOut: UnitRange[];
  /** Each with the source offset of its annotation. */
  kanbun: { type: keyof Kanbun; text: string; offset: number }[];
  /** The source offset of each ［＃改行］. */
  rowBreaks: number[];
  pictures: Map<number, PictureRef>;
}

function markLayersOf(
  { units, classes, length }: DisplayedText,
  ranges: MarkedRange[],
): SectionContent['layers'] {
  const layers: SectionContent['layers'] = {};
  // Many ranges may start at one place, and the punctuation there is walked only once.
  const punctuation = { start: -1, end: -1 };
  for (const { start, end, effect } of ranges) {
    const layer = effect.family as Layer;
    if (!LAYERS.includes(layer)) continue;
    if (start !== punctuation.start) punctuation.start = punctuation.end = start;
    while (punctuation.end < end && !takesDot(units[punctuation.end], classes[punctuation.end] & CLASS_BITS))
      punctuation.end++;
    const isDots = layer === 'rightDots' || layer === 'leftDots';
    const flag = isDots && punctuation.end >= end ? DOT_ON_PUNCTUATION : 0;
    (layers[layer] ??= new Uint8Array(length)).fill(effect.value | flag, start, end);
  }
  return layers;
}

/** Kanbun marks by the first unit of the cell that they follow. Those that follow no character are dropped. */
function kanbunByCell({ text, kanbun }: SectionDraft, cells: CellFinder): Map<number, Kanbun> {
  const byCell = new Map<number, Kanbun>();
  for (const mark of kanbun) {
    const unit = unitAtOffset(text.offsetPairs, text.length, mark.offset) - 1;
    if (unit < 0 || text.units[unit] === CONTROL) continue;
    const { start } = cells.holding(unit);
    if (!byCell.has(start)) byCell.set(start, { okurigana: '', kaeriten: '' });
    byCell.get(start)![mark.type] += mark.text;
  }
  return byCell;
}

/** A cell has one style, so m2 with its 2 raised cannot become one cell of tate-chu-yoko. */
function hasOneUprightStyle(styles: StyleRun[], { start, end }: UnitRange): boolean {
  const style = rangeAt(styles, start);
  for (let unit = start + 1; unit < end; unit++) if (rangeAt(styles, unit) !== style) return false;
  return !style?.kinds.includes('horizontal');
}

function flagIrregular({ units, classes }: DisplayedText, { start, end }: UnitRange): void {
  for (let i = start; i < end; i++) if (units[i] !== CONTROL) classes[i] |= IRREGULAR;
}

/** A block that opens and closes amid other text of one paragraph frames only its own characters. */
function framesParagraphs({ units }: DisplayedText, { start, end, form }: MarkedRange): boolean {
  const isWhole = (start === 0 || units[start - 1] === CONTROL) && units[end] === CONTROL;
  return form === 'block' && (isWhole || units.subarray(start, end).includes(CONTROL));
}

/** Applies the marks to the text. */
export function buildSection(draft: SectionDraft, autoTcy: boolean): Section {
  const { text, marks } = draft;
  const ranges = markedRanges(text, marks);
  settleClusters(text);
  settleQuotes(text);
  for (const range of withoutOverlaps(ofFamily(ranges, 'tateChuYoko'))) setTateChuYoko(text, range);

  let cells = new CellFinder(text.classes);
  const rowBreaks = draft.rowBreaks.map((offset) => unitAtOffset(text.offsetPairs, text.length, offset));
  const warichus = findWarichus(text, cells, marks, rowBreaks);
  const styles = styleRuns(text, cells, ranges, warichus);
  for (const run of styles) if (run.kinds.includes('horizontal')) setSideways(text, run);
  if (autoTcy) setAutomaticTateChuYoko(text, (stretch) => hasOneUprightStyle(styles, stretch));

  // Automatic tate-chu-yoko has joined more units into cells.
  cells = new CellFinder(text.classes);
  const kanbun = kanbunByCell(draft, cells);
  const annotated = annotatedRubies(text, cells, ofFamily(ranges, 'ruby'), draft.spelledOut);
  const boxes = ofFamily(ranges, 'boxed').map((range) => cells.startingIn(range));
  const inlineBoxes = withoutOverlaps(
    boxes.filter((box) => box.start < box.end && !framesParagraphs(text, box)),
  );
  const headings = listHeadings(text, ofFamily(ranges, 'heading'));

  for (const format of draft.formats) format.raiseFrom &&= cells.holding(format.raiseFrom).start;
  for (const { start, end } of annotated.right) flagRubyBase(text.classes, start, end);
  for (const start of kanbun.keys()) text.classes[start] |= IRREGULAR;
  for (const range of [...styles.filter(({ scale }) => scale !== 1), ...annotated.left, ...inlineBoxes])
    flagIrregular(text, range);

  return new Section({
    text,
    rightRubies:
      annotated.right.length > 0 ? [...draft.rubies, ...annotated.right].sort(byStart) : draft.rubies,
    leftRubies: annotated.left,
    layers: markLayersOf(text, ranges),
    styles,
    warichus: warichus.inTwoRows,
    inlineBoxes,
    blockBoxes: overParagraphs(
      text,
      boxes.filter((box) => framesParagraphs(text, box)),
    ),
    kanbun,
    formats: withMarkedFormats(text, draft.formats, ranges),
    pictures: draft.pictures,
    headings,
  });
}
