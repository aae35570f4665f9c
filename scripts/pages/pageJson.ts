import { lineText, type Page, type PageLine, type PageRuby } from '../../engine/layout/page';
import { runsOf } from '../../engine/layout/runs';
import type { Side } from '../../engine/notation/content';
import { byStart } from '../../engine/notation/ranges';
import { PICTURE_PLACEHOLDER } from '../../engine/notation/sectionWriter';
import { STYLE_KIND_LIST } from '../../engine/notation/styleKinds';
import type { PictureCache } from '../../paint/pictureCache';

const rounded = (cells: number): number => Math.round(cells * 1000) / 1000;
const unlessEmpty = <T>(list: T[]): T[] | undefined => (list.length > 0 ? list : undefined);
const textOf = (items: { text: string }[]): string => items.map(({ text }) => text).join('');

function dotRuns({ dots }: PageLine): object[] {
  const runs = runsOf(dots, ({ kind, side }) => kind + side);
  return runs.map(({ items, first: { kind, side } }) => ({ text: textOf(items), kind, side }));
}

function styledRuns({ glyphs }: PageLine): object[] {
  const runs = STYLE_KIND_LIST.flatMap((kind) =>
    runsOf(glyphs, ({ styles }) => (styles.includes(kind) ? kind : null)),
  );
  runs.sort((a, b) => a.first.start - b.first.start);
  return runs.map(({ items, value: kind }) => ({
    text: textOf(items),
    kind: kind === 'struckTwice' ? 'struck' : kind,
  }));
}

function lineJson(line: PageLine): object {
  const readingsOn = (side: Side): PageRuby[] => line.rubies.filter((ruby) => ruby.side === side);
  const asides = [...line.asides, ...readingsOn('left')].sort(byStart);
  return {
    text: lineText(line),
    start: rounded(line.start),
    end: rounded(line.end),
    continues: line.continues || undefined,
    ruby: unlessEmpty(readingsOn('right').map(({ base, reading }) => ({ base, reading }))),
    dots: unlessEmpty(dotRuns(line)),
    sideLines: unlessEmpty(line.sideLines.map(({ text, kind, side }) => ({ text, kind, side }))),
    tcy: unlessEmpty(line.glyphs.filter(({ form }) => form === 'tateChuYoko').map(({ text }) => text)),
    limit: line.limit ?? undefined,
    rule: line.divider ? true : undefined,
    asides: unlessEmpty(asides.map(({ base, reading, side }) => ({ base, text: reading, side }))),
    kanbun: unlessEmpty(
      line.kanbun.map(({ after, okurigana, kaeriten }) => ({
        after,
        okurigana: okurigana || undefined,
        kaeriten: kaeriten || undefined,
      })),
    ),
    warichu: unlessEmpty(line.warichu),
    styled: unlessEmpty(styledRuns(line)),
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
