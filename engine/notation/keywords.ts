import { DOT_KIND_LIST, DOT_KINDS } from './dotKinds';
import { LINE_KIND_LIST, LINE_KINDS } from './lineKinds';
import type { Indentation, Layer } from './section';

/** The app has no columns and no spreads, so their breaks are page breaks. */
const BREAKS = { 改ページ: 'page', 改頁: 'page', 改段: 'page', 改見開き: 'page', 改丁: 'sheet' } as const;
export type BreakKind = (typeof BREAKS)[keyof typeof BREAKS];

/** What is done to a range of text. `value` is what its layer stores. */
export interface Style {
  layer: Layer | 'tateChuYoko' | 'inlineNote';
  value: number;
}

export type Command =
  | { type: 'break'; kind: BreakKind }
  | { type: 'centre' }
  | { type: 'indent'; amounts: Partial<Indentation>; isBlock: boolean }
  | { type: 'endIndent' }
  | { type: 'open'; style: Style; isBlock: boolean }
  | { type: 'close'; style: Style };

const valuesByName = (kinds: { names: readonly string[] }[]): Map<string, number> =>
  new Map(kinds.flatMap(({ names }, i) => names.map((name) => [name, i + 1] as const)));
const DOT_VALUES = valuesByName(DOT_KIND_LIST.map((kind) => DOT_KINDS[kind]));
const LINE_VALUES = valuesByName(LINE_KIND_LIST.map((kind) => LINE_KINDS[kind]));
export const SESAME: Style = { layer: 'rightDots', value: DOT_KIND_LIST.indexOf('sesame') + 1 };

const NUMBER = '([0-9〇一二三四五六七八九十百]+)';
const BREAK = new RegExp(`^(?:ここで)?(${Object.keys(BREAKS).join('|')})(?:[右左(].*)?$`);
const INDENT = new RegExp(`^(?:天から|天より|改行)?${NUMBER}字(?:下げ|さげ)[てで]?$`);
const WRAPPED_INDENT = new RegExp(`^折り?返して?${NUMBER}字(?:下げ|さげ)$`);
const RAISE = new RegExp(`^地(?:から|より)${NUMBER}字(?:上げ|上がり|あげ|あき|アキ|空き)[てで]?$`);
const OTHER_DOTS = /^[^はにでのを]{0,6}傍点(?:\(.*\)|[^ぁ-ん一-鿿])?$/;
const CLOSING = /(?:終わり|終り|おわり|終了|終|ここまで)$/;
/** The と of 傍点と傍線. */
const PAIRED_MARKS =
  /(傍点|[傍鎖破波]線)(?:と|および|及び)(?=[^、,はにでを]{0,6}(?:傍点|[傍鎖破波]線)(?:$|[、,]))/g;

function numberOf(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const unit = character === '十' ? 10 : character === '百' ? 100 : 0;
    if (unit) total += (digits || 1) * unit;
    digits = unit ? 0 : digits * 10 + ('0123456789〇一二三四五六七八九'.indexOf(character) % 10);
  }
  return Math.min(total + digits, 1000);
}

/** The comma-separated keywords, with widths and spaces evened out. */
function keywordsOf(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(PAIRED_MARKS, '$1、')
    .split(/[、,]|(?=折り?返)/)
    .filter(Boolean);
}

function styleOf(keyword: string): Style | null {
  const isLeft = keyword.startsWith('左');
  const name = keyword.replace(/^[左右]側?に?/, '');
  const dots = DOT_VALUES.get(name) ?? (OTHER_DOTS.test(name) ? SESAME.value : 0);
  if (dots) return { layer: isLeft ? 'leftDots' : 'rightDots', value: dots };
  const line = LINE_VALUES.get(name);
  if (line) return { layer: isLeft ? 'leftLine' : 'rightLine', value: line };
  if (/^[大中小]見出し?$/.test(keyword)) return { layer: 'heading', value: '大中小'.indexOf(keyword[0]) + 1 };
  if (keyword === '縦中横') return { layer: 'tateChuYoko', value: 1 };
  return /^割り?注$/.test(keyword) ? { layer: 'inlineNote', value: 1 } : null;
}

function amountsOf(keyword: string): Partial<Indentation> | null {
  if (/^(?:改行)?天(?:付き?|つき)$/.test(keyword)) return { first: 0 };
  if (/^地(?:付き?|つき)で?$/.test(keyword)) return { raise: 0 };
  let match;
  if ((match = INDENT.exec(keyword))) return { first: numberOf(match[1]) };
  if ((match = WRAPPED_INDENT.exec(keyword))) return { wrapped: numberOf(match[1]) };
  return (match = RAISE.exec(keyword)) ? { raise: numberOf(match[1]) } : null;
}

function commandOf(keyword: string, isBlock: boolean, isClosing: boolean): Command | null {
  const pageBreak = BREAK.exec(keyword);
  if (pageBreak) return { type: 'break', kind: BREAKS[pageBreak[1] as keyof typeof BREAKS] };
  const name = keyword.replace(/^(?:ここから|ここより|ここで|ここまで)/, '').replace(CLOSING, '');
  const style = styleOf(name);
  if (isClosing) {
    if (style) return { type: 'close', style };
    return /(?:字下げ|字上げ|[天地]付き?)$/.test(name) ? { type: 'endIndent' } : null;
  }
  if (style) return { type: 'open', style, isBlock };
  if (/^(?:ページの?|頁の?)?左右中央に?$/.test(name)) return { type: 'centre' };
  const amounts = amountsOf(name);
  return amounts && { type: 'indent', amounts, isBlock };
}

/** What an annotation with no quoted target asks for. */
export function readCommands(text: string): Command[] {
  const keywords = keywordsOf(text);
  const first = keywords[0] ?? '';
  if (first.includes('底本')) return [];
  const isBlock = /^ここ(?:から|より)/.test(first);
  const isClosing = first.startsWith('ここまで') || keywords.some((keyword) => CLOSING.test(keyword));
  const read = keywords.map((keyword) => commandOf(keyword, isBlock, isClosing));
  // What follows an unknown opening is prose about the text, whatever it mentions.
  if (!read[0] && !/^(?:ここ|下げて$)/.test(first)) return [];

  const commands: Command[] = [];
  let indent: Partial<Indentation> | undefined;
  for (const command of read) {
    if (command?.type === 'indent' && indent) Object.assign(indent, command.amounts);
    else if (command) {
      commands.push(command);
      if (command.type === 'indent') indent = command.amounts;
    }
  }
  return commands;
}

/** The styles that the words after a quoted target ask for. */
export function readTargetStyles(text: string): Style[] {
  const keywords = keywordsOf(text);
  if (
    keywords.some((keyword, i) => i < 2 && /^[はの]?底本/.test(keyword) && (i === 0 || keywords[0] === 'は'))
  ) {
    return [];
  }
  return keywords
    .map((keyword) => styleOf(keyword.replace(/^(?:まで)?[にはの]?/, '')))
    .filter((style): style is Style => style !== null && style.layer !== 'inlineNote');
}
