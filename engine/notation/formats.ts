import { lastAtMost } from '../binarySearch';
import { eachIndexOf } from './cells';
import type { ParagraphFormat } from './content';
import { ofFamily } from './effects';
import type { MarkedRange } from './markedRanges';
import { piecesBetweenEdges, rangeAt, withoutOverlaps } from './ranges';
import { CONTROL, type DisplayedText } from './textBuffer';

const REMARK_INDENT = 2;

/** Widens ranges to the whole paragraphs that they touch, each with its end, and removes their overlaps. */
export function overParagraphs({ units }: DisplayedText, ranges: MarkedRange[]): MarkedRange[] {
  if (ranges.length === 0) return ranges;
  const starts = [0];
  eachIndexOf(units, CONTROL, (control) => void starts.push(control + 1));
  const paragraphOf = (unit: number): number => lastAtMost(starts.length, (i) => starts[i], unit);
  return withoutOverlaps(
    ranges.map((range) => ({
      ...range,
      start: starts[paragraphOf(range.start)],
      end: starts[paragraphOf(range.end - 1) + 1],
    })),
  );
}

/** Adds line lengths and the indent of the writer's remarks, which are known only once their closers are found. */
export function withMarkedFormats(
  text: DisplayedText,
  formats: ParagraphFormat[],
  ranges: MarkedRange[],
): ParagraphFormat[] {
  const lengths = overParagraphs(text, ofFamily(ranges, 'lineLength'));
  const remarks = overParagraphs(text, [...ofFamily(ranges, 'foreword'), ...ofFamily(ranges, 'afterword')]);
  if (lengths.length + remarks.length === 0) return formats;
  return piecesBetweenEdges([...formats, ...lengths, ...remarks]).map(({ start, end }) => {
    const format = rangeAt(formats, start)!;
    const indent = rangeAt(remarks, start) ? REMARK_INDENT : 0;
    const longest = rangeAt(lengths, start)?.effect.value || null;
    const [first, wrapped] = [format.first + indent, format.wrapped + indent];
    return {
      ...format,
      start,
      end,
      first,
      wrapped,
      longest,
      centred: format.centred && start === format.start,
    };
  });
}
