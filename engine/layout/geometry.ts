import { LINE_KINDS } from '../notation/lineKinds';

/** The settings that shape a page. Sizes are in dp and spacings in em. */
interface PageStyle {
  bodySize: number;
  rubySize: number;
  charSpacing: number;
  lineSpacing: number;
  margins: { top: number; bottom: number; left: number; right: number };
}

export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PageGeometry {
  bodySize: number;
  rubySize: number;
  charsPerLine: number;
  linesPerPage: number;
  /** The step from one cell to the next, and from one line to the next. */
  cellPitch: number;
  linePitch: number;
  /** The middle of the rightmost line. */
  firstLineX: number;
  /** Where the lines stand, and how large a picture may be. */
  textBox: Region;
  /** The page with its margins, which nothing may leave. */
  area: Region;
}

export const DOT_BOX_EM = 0.5;
const SIDE_LINE_EM = Math.max(...Object.values(LINE_KINDS).map(({ band }) => band));
const HANGING_STOP_EM = 0.55;
/** The least that a box round whole lines needs above them. */
const FRAME_EM = 0.1;
/** Keeps a page that was sized for N cells from holding N - 1 through rounding. */
const TOLERANCE = 1e-6;

/** The margins, widened where they could not hold the outermost marks, a box or a hanging 。. */
function workingMargins({ bodySize, charSpacing, lineSpacing, margins }: PageStyle): PageStyle['margins'] {
  const marks = (DOT_BOX_EM + SIDE_LINE_EM) * bodySize;
  return {
    top: Math.max(margins.top, FRAME_EM * bodySize),
    bottom: Math.max(margins.bottom, (HANGING_STOP_EM + charSpacing / 2) * bodySize),
    right: Math.max(margins.right, marks),
    left: Math.max(margins.left, marks - lineSpacing * bodySize),
  };
}

const pitchesOf = (style: PageStyle): Pick<PageGeometry, 'cellPitch' | 'linePitch'> => ({
  cellPitch: style.bodySize * (1 + style.charSpacing),
  linePitch: style.bodySize * (1 + style.lineSpacing) + style.rubySize,
});

/** `area` is the page that the insets, the header and the footer leave. */
export function pageGeometry(area: Region, style: PageStyle): PageGeometry {
  const { bodySize, rubySize } = style;
  const { top, bottom, left, right } = workingMargins(style);
  const { cellPitch, linePitch } = pitchesOf(style);
  const room = { width: area.width - left - right, height: area.height - top - bottom };
  const charsPerLine = Math.max(1, Math.floor(room.height / cellPitch + TOLERANCE));
  const linesPerPage = Math.max(1, Math.floor(room.width / linePitch + TOLERANCE));
  const [width, height] = [linesPerPage * linePitch, charsPerLine * cellPitch];
  const x = area.x + left + (room.width - width) / 2;
  const y = area.y + top + Math.max(0, room.height - height) / 2;
  // The body text is centred, unless that would leave its readings no room on the right.
  const inset = Math.max(linePitch / 2, rubySize + bodySize / 2 - Math.max(0, room.width - width) / 2);
  const firstLineX = x + width - inset;
  return {
    bodySize,
    rubySize,
    charsPerLine,
    linesPerPage,
    cellPitch,
    linePitch,
    firstLineX,
    textBox: { x, y, width, height },
    area,
  };
}

/** The area that holds exactly this many cells and lines. */
export function areaFor(chars: number, lines: number, style: PageStyle): { width: number; height: number } {
  const { top, bottom, left, right } = workingMargins(style);
  const { cellPitch, linePitch } = pitchesOf(style);
  return { width: left + right + lines * linePitch, height: top + bottom + chars * cellPitch };
}
