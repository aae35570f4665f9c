import type { BlockKind, Indentation } from './blocks';
import { amountOf, effectNamed, NUMBER, type Effect } from './effects';

/** The app has no columns and no spreads, so their breaks are page breaks. */
const BREAKS = { 改ページ: 'page', 改頁: 'page', 改段: 'page', 改見開き: 'page', 改丁: 'sheet' } as const;
export type BreakKind = (typeof BREAKS)[keyof typeof BREAKS];

export type Command =
  | { type: 'break'; kind: BreakKind }
  | { type: 'centre' | 'divider' | 'rowBreak' | 'voicing' }
  | { type: 'indent'; amounts: Partial<Indentation>; isBlock: boolean }
  | { type: 'open'; effect: Effect; isBlock: boolean }
  | { type: 'close'; effects: Effect[]; blocks: BlockKind[] }
  | { type: 'kaeriten' | 'okurigana'; text: string };

/** The keywords that mean something only as a whole annotation. */
const LONE_KEYWORDS: ReadonlyMap<string, Command> = new Map([
  ['区切り線', { type: 'divider' }],
  ['水平線', { type: 'divider' }],
  ['改行', { type: 'rowBreak' }],
  ['濁点', { type: 'voicing' }],
]);

const KAERITEN = /^(?:レ|[一二三四五六七八九十上中下甲乙丙丁天地人]レ?|[上中下][一二三])$/;
const BREAK = new RegExp(`^(?:ここで)?(${Object.keys(BREAKS).join('|')})(?:[右左(:。].*)?$`);
const CENTRE = /^(?:ページの?|頁の?)?左右中央に?$/;
const INDENT = new RegExp(`^(?:天から|天より|改行)?${NUMBER}文?字(?:下げ|さげ)[てで]?$`);
const WRAPPED_INDENT = new RegExp(`^折り?返して?${NUMBER}文?字(?:下げ|さげ)$`);
const RAISE = new RegExp(
  `^(?:下げて)?地(?:から|より)${NUMBER}文?字(?:上げ|上がり|あげ|あき|アキ|空き)[てで]?$`,
);
const FOOT = new RegExp(`^${NUMBER}字上げ$`);
const CLOSING = /(?:終わり|終り|おわり|終了|終|ここまで)$/;
const ABOUT_SOURCE_EDITION = /^[^(]*底本/;
/** The と of 傍点と傍線. */
const PAIRED_MARKS =
  /(傍点|[傍鎖破波]線)(?:と|および|及び)(?=[^、,はにでを]{0,6}(?:傍点|[傍鎖破波]線)(?:$|[、,]))/g;

/** ページ, also as it is mistyped: with a hiragana ぺ, or with a dash. */
const PAGE_WORD = /[ペぺ][-ー‐−—―]ジ/g;

/** The comma-separated keywords, with widths and spaces evened out. */
function keywordsOf(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(PAGE_WORD, 'ページ')
    .replace(PAIRED_MARKS, '$1、')
    .split(/[、,]|(?=折り?返)/)
    .filter(Boolean);
}

/** A keyword without the words that open or close a range. */
const nameOf = (keyword: string): string =>
  keyword.replace(/^(?:ここから|ここより|ここで|ここまで)/, '').replace(CLOSING, '');

function amountsOf(name: string, isBlock: boolean): Partial<Indentation> | null {
  if (/^(?:改行)?天(?:付き?|つき)$/.test(name)) return { first: 0 };
  if (/^(?:下げて)?地(?:付き?|つき)で?$/.test(name)) return { raise: 0 };
  let match;
  if ((match = INDENT.exec(name))) return { first: amountOf(match[1]) };
  if ((match = WRAPPED_INDENT.exec(name))) return { wrapped: amountOf(match[1]) };
  if ((match = RAISE.exec(name))) return { raise: amountOf(match[1]) };
  return isBlock && (match = FOOT.exec(name)) ? { foot: amountOf(match[1]) } : null;
}

function breakOf(keyword: string): Command | null {
  const name = BREAK.exec(keyword)?.[1] as keyof typeof BREAKS | undefined;
  return name ? { type: 'break', kind: BREAKS[name] } : null;
}

function commandOf(keyword: string, isBlock: boolean): Command | null {
  const name = nameOf(keyword);
  const effect = effectNamed(name);
  if (effect) return { type: 'open', effect, isBlock };
  if (CENTRE.test(name)) return { type: 'centre' };
  const amounts = amountsOf(name, isBlock);
  return amounts ? { type: 'indent', amounts, isBlock } : breakOf(keyword);
}

function closerOf(keyword: string): Command | null {
  const name = nameOf(keyword);
  const effect = effectNamed(name);
  if (effect) return { type: 'close', effects: [effect], blocks: [] };
  if (/(?:字下げ|天付き?)$/.test(name)) return { type: 'close', effects: [], blocks: ['indent'] };
  if (/(?:字上げ|地付き?)$/.test(name)) return { type: 'close', effects: [], blocks: ['raise'] };
  return breakOf(keyword);
}

/** The amounts that one annotation gives act as one, and so do its closers. */
function merged(commands: Command[]): Command[] {
  const indent = commands.find((command) => command.type === 'indent');
  const close = commands.find((command) => command.type === 'close');
  return commands.filter((command) => {
    if (command === indent || command === close) return true;
    if (command.type === 'indent') Object.assign(indent!.amounts, command.amounts);
    else if (command.type === 'close') {
      close!.effects.push(...command.effects);
      close!.blocks.push(...command.blocks);
    } else return true;
    return false;
  });
}

/** What an annotation with no quoted target asks for. */
export function readCommands(text: string): Command[] {
  const keywords = keywordsOf(text);
  const first = keywords[0] ?? '';
  if (keywords.length === 1) {
    const command = LONE_KEYWORDS.get(first);
    if (command) return [command];
    if (KAERITEN.test(first)) return [{ type: 'kaeriten', text: first }];
  }
  if (ABOUT_SOURCE_EDITION.test(first)) return [];
  const isBlock = /^ここ(?:から|より)/.test(first);
  const isClosing = first.startsWith('ここまで') || keywords.some((keyword) => CLOSING.test(keyword));
  const read = keywords.map((keyword) => (isClosing ? closerOf(keyword) : commandOf(keyword, isBlock)));
  // After an unknown first keyword, the rest is prose about the text, whatever it mentions.
  if (!read[0] && !/^(?:ここ|下げて$)/.test(first)) return [];
  return merged(read.filter((command) => command !== null));
}

/** These make sense only between an opener and a closer. */
const NEVER_TARGETED: Effect['family'][] = ['ruby', 'foreword', 'afterword', 'runningHead'];

/** The effects that the words after a quoted target ask for. */
export function readTargetEffects(text: string): Effect[] {
  const keywords = keywordsOf(text);
  if (/^[はの]?底本/.test(keywords[keywords[0] === 'は' ? 1 : 0] ?? '')) return [];
  return keywords
    .map((keyword) => effectNamed(keyword.replace(/^(?:まで)?[にはの]?/, '')))
    .filter((effect): effect is Effect => effect !== null && !NEVER_TARGETED.includes(effect.family));
}
