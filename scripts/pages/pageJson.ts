import { lineText, type Page, type PageDot, type PageLine } from '../../engine/layout/page';
import { PICTURE_PLACEHOLDER } from '../../engine/notation/sectionWriter';
import type { PictureCache } from '../../paint/pictureCache';

const rounded = (cells: number): number => Math.round(cells * 1000) / 1000;
const unlessEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);

function dotRuns(dots: PageDot[]): Pick<PageDot, 'text' | 'kind' | 'side'>[] {
  const runs: Pick<PageDot, 'text' | 'kind' | 'side'>[] = [];
  for (const { text, kind, side } of dots) {
    const last = runs.at(-1);
    if (last?.kind === kind && last.side === side) last.text += text;
    else runs.push({ text, kind, side });
  }
  return runs;
}

function lineJson(line: PageLine): object {
  return {
    text: lineText(line),
    start: rounded(line.start),
    end: rounded(line.end),
    continues: line.continues || undefined,
    ruby: unlessEmpty(line.rubies.map(({ base, reading }) => ({ base, reading }))),
    dots: unlessEmpty(dotRuns(line.dots)),
    sideLines: unlessEmpty(line.sideLines.map(({ text, kind, side }) => ({ text, kind, side }))),
    tcy: unlessEmpty(line.glyphs.filter(({ form }) => form === 'tateChuYoko').map(({ text }) => text)),
  };
}

/** A page as it is drawn, so a picture that proves damaged is listed as its placeholder. */
export function pageJson(page: Page, pictures: PictureCache): object {
  const drawn = page.pictures.filter(({ file }) => pictures.get(file));
  const placeholders = page.pictures
    .filter((picture) => !drawn.includes(picture))
    .map(({ x, width }) => ({ x: x + width / 2, json: { text: PICTURE_PLACEHOLDER, start: 0, end: 0 } }));
  const lines = [...page.lines.map((line) => ({ x: line.x, json: lineJson(line) })), ...placeholders];
  if (placeholders.length > 0) lines.sort((a, b) => b.x - a.x);
  return {
    offset: page.start,
    images: unlessEmpty(drawn.map(({ file }) => file.name)),
    lines: lines.map(({ json }) => json),
  };
}
