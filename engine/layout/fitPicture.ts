import { isControl, isSpace, PARAGRAPH_END } from '../notation/charClasses';
import type { PictureSize } from '../source/textPart';
import type { LineBreaker } from './lineBreaker';

/** A longer caption runs on to the next page, so that its picture stays large enough to see. */
const MOST_CAPTION_SHARE = 3 / 4;

interface FittedPicture extends PictureSize {
  /** The whole lines that it takes. */
  lines: number;
  /** The lines after it that must stand on its page. */
  captionLines: number;
}

/** How many lines, up to `most`, reach from a picture to the end of its caption. Some of them may be empty. */
function captionLinesAfter(breaker: LineBreaker, picture: number, most: number): number {
  const { section } = breaker;
  let captionLines = 0;
  for (let lines = 1, start = picture + 1; lines <= most; lines++, start = breaker.nextLine(start)) {
    let first = start;
    while (isSpace(section.kindAt(first))) first++;
    if (section.kindAt(first) === PARAGRAPH_END) continue;
    if (isControl(section.kindAt(first)) || !section.hasStyle(first, 'caption')) break;
    captionLines = lines;
  }
  return captionLines;
}

/** The picture at a unit, scaled down to fit a page together with its caption. It is never scaled up. */
export function fitPicture(breaker: LineBreaker, unit: number): FittedPicture {
  const { section, metrics } = breaker;
  const { textBox, linePitch, linesPerPage } = metrics.geometry;
  const captionLines = captionLinesAfter(breaker, unit, Math.floor(linesPerPage * MOST_CAPTION_SHARE));
  const picture = section.pictureAt(unit);
  const room = textBox.width - captionLines * linePitch;
  const scale = Math.min(1, room / picture.width, textBox.height / picture.height);
  const width = picture.width * scale;
  const lines = Math.max(1, Math.ceil(width / linePitch - 1e-6));
  return { width, height: picture.height * scale, lines, captionLines };
}
