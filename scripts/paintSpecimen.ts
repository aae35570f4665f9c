// Paints the specimen in the docs. Run it with `npx tsx scripts/paintSpecimen.ts`.
import { writeFileSync } from 'node:fs';
import { firstPageOf } from '../engine/book/firstPageOf';
import { areaFor, pageGeometry } from '../engine/layout/geometry';
import { DOT_KINDS } from '../engine/notation/dotKinds';
import { LINE_KINDS } from '../engine/notation/lineKinds';
import { Pacer } from '../engine/pacing';
import { DEFAULT_SETTINGS } from '../lib/settings/schema';
import { PagePainter } from '../paint/pagePainter';
import { PictureCache } from '../paint/pictureCache';
import { paintPng, startHeadless } from './pages/headless';

const ranged = (name: string, text = name): string => `［＃${name}］${text}［＃${name}終わり］`;

const MARKS = [...Object.values(DOT_KINDS), ...Object.values(LINE_KINDS)].map(({ names }) =>
  ranged(names[0]),
);
const FORMS = [
  '返［＃（リ）］［＃レ］点［＃（ト）］送［＃（リ）］［＃二］仮名［＃一］',
  '両側《りょうがわ》［＃「両側」の左に「ひだり」のルビ］のルビ',
  '注記［＃「注記」に「ママ」の注記］と傍記［＃「傍記」に「×」の傍記］',
  `割り注（${ranged('割り注', '二行に分けて組む')}）`,
  `小書き${ranged('行右小書き', '右')}と${ranged('行左小書き', '左')}`,
  `10${ranged('上付き小文字', '12')}とH${ranged('下付き小文字', '2')}O`,
  '大きな文字［＃「大きな文字」は２段階大きな文字］',
  '小さな文字［＃「小さな文字」は２段階小さな文字］',
  `${ranged('太字')}と地の文`,
  ranged('斜体', '斜体とItalic'),
  ranged('罫囲み'),
  ranged('取消線'),
  `横組み${ranged('横組み', 'Ａ＋Ｂ')}`,
  ranged('キャプション'),
];
/** The cells that each of the two takes down a line. */
const CELLS = { mark: 6, form: 7 };

async function main(): Promise<void> {
  const { skia, typefaces } = await startHeadless();
  const spaceAfter = (mark: string): string => '　'.repeat(CELLS.mark - mark.replace(/［.*?］/g, '').length);
  const text = MARKS.map((mark, i) => mark + spaceAfter(mark) + FORMS[i]).join('\n');
  const settings = { ...DEFAULT_SETTINGS, bodySize: 26, rubySize: 13 };
  const area = { x: 0, y: 0, ...areaFor(CELLS.mark + CELLS.form, MARKS.length, settings) };
  const page = await firstPageOf(text, pageGeometry(area, settings), typefaces.measure, false);
  const painter = new PagePainter(skia, typefaces, new PictureCache(skia, new Pacer()), settings);
  writeFileSync('docs/images/specimen.png', paintPng(skia, painter, page, area, 2));
}

void main();
