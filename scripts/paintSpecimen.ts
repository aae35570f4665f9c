// Paints the specimen in the annotation reference. Run it with `npx tsx scripts/paintSpecimen.ts`.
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

async function main(): Promise<void> {
  const { skia, typefaces } = await startHeadless();
  const names = [...Object.values(DOT_KINDS), ...Object.values(LINE_KINDS)].map(({ names: [name] }) => name);
  const text = names.map((name) => `${name}［＃「${name}」に${name}］`).join('\n');
  const settings = { ...DEFAULT_SETTINGS, bodySize: 26, rubySize: 13 };
  const area = { x: 0, y: 0, ...areaFor(5, names.length, settings) };
  const page = await firstPageOf(text, pageGeometry(area, settings), typefaces.measure, false);
  const painter = new PagePainter(skia, typefaces, new PictureCache(skia, new Pacer()), settings);
  writeFileSync('docs/images/specimen.png', paintPng(skia, painter, page, area, 2));
}

void main();
