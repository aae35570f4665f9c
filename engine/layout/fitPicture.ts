import { isControl, isSpace } from '../notation/charClasses';
import type { Section } from '../notation/section';
import type { PictureSize } from '../source/textPart';
import type { LineBreaker } from './lineBreaker';

/** A longer caption runs on to the next page, so that its picture stays large enough to see. */
const MOST_CAPTION_SHARE = 3 / 4;

export interface FittedPicture extends PictureSize {
  /** The whole lines that it takes. */
  lines: number;
  /** The lines after it that must stand on its page. */
  captionLines: number;
}

function startsCaptionLine(section: Section, start: number): boolean {
  let unit = start;
  while (isSpace(section.kindAt(unit))) unit++;
  return !isControl(section.kindAt(unit)) && section.hasStyle(unit, 'caption');
}

/** The picture at a unit, scaled down to fit a page together with its caption. It is never scaled up. */
export function fitPicture(breaker: LineBreaker, unit: number): FittedPicture {
  const { section, metrics } = breaker;
  const { textBox, linePitch, linesPerPage } = metrics.geometry;
  const mostLines = Math.floor(linesPerPage * MOST_CAPTION_SHARE);
  let captionLines = 0;
  for (let start = unit + 1; captionLines < mostLines && startsCaptionLine(section, start); captionLines++) {
    start = breaker.nextLine(start);
  }
  const picture = section.pictureAt(unit);
  const room = textBox.width - captionLines * linePitch;
  const scale = Math.min(1, room / picture.width, textBox.height / picture.height);
  const width = picture.width * scale;
  const lines = Math.max(1, Math.ceil(width / linePitch - 1e-6));
  return { width, height: picture.height * scale, lines, captionLines };
}
