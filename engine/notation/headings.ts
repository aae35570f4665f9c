import { CLASS_BITS, isControl, isSpace } from './charClasses';
import type { HeadingLevel, MarkedHeading } from './content';
import type { MarkedRange } from './markedRanges';
import { offsetOfUnit } from './offsetPairs';
import { textOf, type DisplayedText } from './textBuffer';

const LONGEST_ENTRY = 400;

function entryOf({ units, classes, offsetPairs }: DisplayedText, range: MarkedRange): MarkedHeading {
  let { start } = range;
  while (start < range.end && (isControl(classes[start] & CLASS_BITS) || isSpace(classes[start]))) start++;
  const end = Math.min(range.end, start + LONGEST_ENTRY);
  const lines = [];
  for (let i = start, lineStart = start; i <= end; i++) {
    if (i < end && !isControl(classes[i] & CLASS_BITS)) continue;
    lines.push(textOf(units, lineStart, i).trim());
    lineStart = i + 1;
  }
  const text = lines
    .filter(Boolean)
    .join('　')
    .replace(/[\ud800-\udbff]$/, '');
  return { level: range.effect.value as HeadingLevel, text, offset: offsetOfUnit(offsetPairs, start) };
}

/** The entries of the Headings list. A heading that is marked twice is listed once. */
export function listHeadings(text: DisplayedText, ranges: MarkedRange[]): MarkedHeading[] {
  return ranges
    .map((range) => entryOf(text, range))
    .filter((heading) => heading.text !== '')
    .sort((a, b) => a.offset - b.offset)
    .filter((heading, i, all) => heading.offset !== all[i + 1]?.offset);
}
