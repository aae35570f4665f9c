import { KANJI_NUMERALS, valueOfNumeral } from '../source/numerals';
import type { Layer } from './content';
import { DOT_KIND_LIST, DOT_KINDS } from './dotKinds';
import { LINE_KIND_LIST, LINE_KINDS } from './lineKinds';
import { STYLE_KIND_LIST, STYLE_KINDS, type StyleKind } from './styleKinds';

/** The effects that have neither kinds nor an amount, and their names in annotations. */
const SIMPLE_EFFECTS = {
  tateChuYoko: ['縦中横'],
  warichu: ['割り注', '割注'],
  foreword: ['前書き'],
  afterword: ['後書き'],
  runningHead: ['柱'],
} as const;

/** What an annotation does to a range of text. */
export interface Effect {
  /** A closer ends an open range of its own family. */
  family: Layer | StyleKind | keyof typeof SIMPLE_EFFECTS | 'lineLength' | 'ruby';
  /** The kind of dot or line, the flags of ruby, the heading's level, the steps of a size, or the cells of a line. */
  value: number;
  /** What ruby says. */
  text?: string;
}

/** The flags of ruby that an annotation gives. A side mark (傍記) is repeated beside each character. */
export const RUBY_FLAGS = { onLeft: 1, sideMark: 2, reading: 4 };

/** `keyword` is 注記, 傍記 or ルビ. */
export function rubyEffect(keyword: string, isLeft: boolean, text?: string): Effect {
  const kind = keyword === '傍記' ? RUBY_FLAGS.sideMark : keyword === 'ルビ' ? RUBY_FLAGS.reading : 0;
  return { family: 'ruby', value: kind | (isLeft ? RUBY_FLAGS.onLeft : 0), text };
}

export const SESAME: Effect = { family: 'rightDots', value: DOT_KIND_LIST.indexOf('sesame') + 1 };

export const NUMBER = `([0-9${KANJI_NUMERALS}]+)`;
const GREATEST_AMOUNT = 1000;

/** The value of what `NUMBER` matched, or 0 if it was left out. */
export const amountOf = (numeral?: string): number =>
  numeral ? Math.min(valueOfNumeral(numeral), GREATEST_AMOUNT) : 0;

const byName = <Value>(rows: [names: readonly string[], value: Value][]): ReadonlyMap<string, Value> =>
  new Map(rows.flatMap(([names, value]) => names.map((name) => [name, value] as const)));

const DOT_VALUES = byName(DOT_KIND_LIST.map((kind, i) => [DOT_KINDS[kind].names, i + 1]));
const LINE_VALUES = byName(LINE_KIND_LIST.map((kind, i) => [LINE_KINDS[kind].names, i + 1]));
const STYLES = byName(STYLE_KIND_LIST.map((kind) => [STYLE_KINDS[kind].names, kind]));
const SIMPLE_FAMILIES = byName(
  Object.entries(SIMPLE_EFFECTS).map(([family, names]) => [names, family as keyof typeof SIMPLE_EFFECTS]),
);

const UNKNOWN_DOTS = /^[^はにでのを]{0,6}傍点(?:\(.*\)|[^ぁ-ん一-鿿])?$/;
const HEADING = /^[大中小]見出し?$/;
const STEPS = new RegExp(`^${NUMBER}段階`);
const LINE_LENGTH = new RegExp(`^${NUMBER}?字詰め?$`);
const RUBY_RANGE = /^(注記|ルビ)付き$/;

/** The effect that a normalised keyword names. */
export function effectNamed(keyword: string): Effect | null {
  const isLeft = keyword.startsWith('左');
  const name = keyword.replace(/^[左右]側?に?/, '').replace('圏点', '傍点');
  const dots = DOT_VALUES.get(name) ?? (UNKNOWN_DOTS.test(name) ? SESAME.value : 0);
  if (dots) return { family: isLeft ? 'leftDots' : 'rightDots', value: dots };
  const line = LINE_VALUES.get(name);
  if (line) return { family: isLeft ? 'leftLine' : 'rightLine', value: line };
  const ruby = RUBY_RANGE.exec(name);
  if (ruby) return rubyEffect(ruby[1], isLeft);
  if (HEADING.test(keyword)) return { family: 'heading', value: '大中小'.indexOf(keyword[0]) + 1 };
  const length = LINE_LENGTH.exec(keyword);
  if (length) return { family: 'lineLength', value: amountOf(length[1]) };
  const family = SIMPLE_FAMILIES.get(keyword) ?? STYLES.get(keyword.replace(STEPS, ''));
  return family ? { family, value: amountOf(STEPS.exec(keyword)?.[1]) } : null;
}

export function ofFamily<Item extends { effect: Effect }>(items: Item[], family: Effect['family']): Item[] {
  return items.filter(({ effect }) => effect.family === family);
}
