import { PNG } from 'pngjs';

export const PAGE_BREAK = '［＃改ページ］';

/** The whole text of a page of `numberedPages`. Its length varies, so that no two neighbours look alike. */
export const textOfPage = (page: number) => `これは第${page}頁の本文${'、続き'.repeat(page % 7)}。`;

export function numberedPages(total: number): string {
  return Array.from({ length: total }, (_, index) => textOfPage(index + 1)).join(`\n${PAGE_BREAK}\n`);
}

/** Prose with no breaks, whose pages depend on the settings and the screen. No two sentences are the same. */
export function flowingProse(paragraphs = 120): string {
  const sentence = (number: number) => `旅人は${number}番目の宿で雨の止むのを待った。`;
  const paragraph = (index: number) => [1, 2, 3, 4].map((step) => sentence(1000 + index * 4 + step)).join('');
  return Array.from({ length: paragraphs }, (_, index) => paragraph(index)).join('\n');
}

export function solidPng(width: number, height: number, colour: number[]): Uint8Array {
  const image = new PNG({ width, height });
  image.data.fill(Uint8Array.of(...colour, 255));
  return PNG.sync.write(image);
}
