import { offsetOfUnit, unitAtOffset } from './anchors';
import { setTateChuYoko } from './cells';
import { CLASS_BITS, isControl, isSpace, takesDot as isDotted } from './charClasses';
import type { Mark } from './marks';
import { DOT_ON_PUNCTUATION, textOf, type HeadingLevel, type SectionContent } from './section';

const HEADING_LIMIT = 400;

/** Stops, commas, brackets and spaces get no emphasis dot. */
export function takesDot(
  { units, classes }: Pick<SectionContent, 'units' | 'classes'>,
  unit: number,
): boolean {
  return isDotted(units[unit], classes[unit] & CLASS_BITS);
}

function holdsOnlyPunctuation(section: SectionContent, start: number, end: number): boolean {
  for (let i = start; i < end; i++) if (takesDot(section, i)) return false;
  return true;
}

function addHeading(section: SectionContent, level: HeadingLevel, from: number, to: number): void {
  const { units, classes, anchors, headings } = section;
  let start = from;
  while (start < to && (isControl(classes[start] & CLASS_BITS) || isSpace(classes[start]))) start++;
  const end = Math.min(to, start + HEADING_LIMIT);
  const lines = [];
  for (let i = start, lineStart = start; i <= end; i++) {
    if (i < end && !isControl(classes[i] & CLASS_BITS)) continue;
    lines.push(textOf(units, lineStart, i).trim());
    lineStart = i + 1;
  }
  const text = lines.filter(Boolean).join('　');
  if (text)
    headings.push({
      level,
      text: text.replace(/[\ud800-\udbff]$/, ''),
      offset: offsetOfUnit(anchors, start),
    });
}

/** Writes styled ranges into a section's layers, cells and headings. */
export function applyMarks(section: SectionContent, marks: Mark[]): void {
  const { anchors, layers, units } = section;
  for (const mark of marks) {
    const { layer, value } = mark.style;
    const start = unitAtOffset(anchors, units.length, mark.start);
    const end = unitAtOffset(anchors, units.length, mark.end);
    if (start >= end || layer === 'inlineNote') continue;
    if (layer === 'tateChuYoko') {
      setTateChuYoko(section, start, end);
      continue;
    }
    if (layer === 'heading') addHeading(section, value as HeadingLevel, start, end);
    const isDots = layer === 'rightDots' || layer === 'leftDots';
    const flag = isDots && holdsOnlyPunctuation(section, start, end) ? DOT_ON_PUNCTUATION : 0;
    (layers[layer] ??= new Uint8Array(units.length)).fill(value | flag, start, end);
  }
  section.headings = section.headings
    .sort((a, b) => a.offset - b.offset)
    .filter((heading, i, all) => heading.offset !== all[i + 1]?.offset);
}
