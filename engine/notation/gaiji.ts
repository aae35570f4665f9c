import type { Directive } from './annotation';
import rowsByCode from './jisx0213.json';
import { STYLE_KINDS } from './styleKinds';

const ROWS: Record<string, string | undefined> = rowsByCode;

/** The character at a plane, row and cell of JIS X 0213, if there is one. */
export function jisCharacter(plane: number, row: number, cell: number): string | null {
  return ROWS[`${plane}-${row}`]?.split(' ')[cell - 1] || null;
}

/** Splits at the commas that stand outside quotes and inner annotations. */
function fieldsOf(text: string): string[] {
  const fields = [];
  let depth = 0;
  let start = 0;
  for (let i = 0; i < text.length; i++) {
    if ('「［'.includes(text[i])) depth++;
    else if ('」］'.includes(text[i])) depth = Math.max(0, depth - 1);
    else if (depth === 0 && '、，,'.includes(text[i])) {
      fields.push(text.slice(start, i).trim());
      start = i + 1;
    }
  }
  return [...fields, text.slice(start).trim()];
}

const LEVELLED_CODE = /水準\D{0,6}([12])-(\d{1,2})-(\d{1,2})(?!\d)/;
const BARE_CODE = /^(?:面区点番号)?([12])-(\d{1,2})-(\d{1,2})$/;
const UNICODE = /U\+([0-9A-F]{4,6})/i;
const REFERENCE = /-\d|\d-|ページ数|\d(?:ページ|頁|行)|^\d+$|U\+|水準/i;
const NOT_A_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;

/** A field's part after any quote, with widths and hyphens evened out. */
const codePart = (field: string): string =>
  field
    .slice(Math.max(field.lastIndexOf('」'), field.lastIndexOf('］')) + 1)
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[‐‑−–—―]|(?<=\d)ー/g, '-');

function firstMatch(codes: string[], pattern: RegExp): RegExpExecArray | null {
  return codes.map((code) => pattern.exec(code)).find(Boolean) ?? null;
}

function characterOf(codes: string[], canDraw: (character: string) => boolean): string | null {
  const jis = (match: RegExpExecArray | null): string | null =>
    match && jisCharacter(Number(match[1]), Number(match[2]), Number(match[3]));
  const levelled = jis(firstMatch(codes, LEVELLED_CODE));
  if (levelled) return levelled;
  const unicode = firstMatch(codes, UNICODE);
  if (!unicode) return jis(firstMatch(codes, BARE_CODE));
  const codePoint = parseInt(unicode[1], 16);
  const character = codePoint <= 0x10ffff ? String.fromCodePoint(codePoint) : '\0';
  return !NOT_A_CHARACTER.test(character) && canDraw(character) ? character : null;
}

const BRACKETS_BY_NAME = {
  二重山括弧: '《》',
  山括弧: '〈〉',
  角括弧: '［］',
  きっこう括弧: '〔〕',
  'きっこう(亀甲)括弧': '〔〕',
  亀甲括弧: '〔〕',
  二重きっこう括弧: '〘〙',
  '二重きっこう(亀甲)括弧': '〘〙',
  二重括弧: '｟｠',
  ギュメ: '«»',
};
const SYMBOLS_BY_NAME = {
  縦線: '｜',
  米印: '※',
  井げた: '＃',
  アステリスク: '＊',
  二の字点: '〻',
  ゆすり点: '〻',
  濁点: '゛',
  半濁点: '゜',
  歌記号: '〽',
  ます記号: '〼',
  感嘆符二つ: '‼',
  疑問符二つ: '⁇',
  疑問符感嘆符: '⁈',
  感嘆符疑問符: '⁉',
};

/** The symbols that may be given by name alone. Web-novel tools do so for those that would otherwise be markup. */
const NAMED_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ...Object.entries(SYMBOLS_BY_NAME),
  ...Object.entries(BRACKETS_BY_NAME).flatMap(([name, [opener, closer]]) => [
    [`始め${name}`, opener] as const,
    [`終わり${name}`, closer] as const,
  ]),
]);

const EXCLAMATIONS = /(感嘆|疑問)符(?:([一二三])つ)?/g;

/** The half-width marks that a name like 疑問符一つ感嘆符二つ stands for. */
function exclamationsNamed(name: string): string | null {
  const marks = name.replace(EXCLAMATIONS, (_, kind: string, count: string = '一') =>
    (kind === '感嘆' ? '!' : '?').repeat('一二三'.indexOf(count) + 1),
  );
  return /^[!?]{1,3}$/.test(marks) ? marks : null;
}

interface Gaiji {
  character: string | null;
  /** `character` is several marks that share one cell. */
  isCondensed: boolean;
  /** Still markup, since it may hold another gaiji. */
  description: string;
}

/** Reads the inside of the annotation after a ※. */
export function readGaiji(inside: string, canDraw: (character: string) => boolean): Gaiji {
  const fields = fieldsOf(inside);
  const codes = fields.map(codePart);
  const described = fields.filter((_, i) => i === 0 || !REFERENCE.test(codes[i])).join('、');
  const description = described.replace(/^「※」は、?/, '').replace(/^「([^「」]*)」$/, '$1');
  const character = characterOf(codes, canDraw);
  if (character) return { character, isCondensed: false, description };
  const name = description.normalize('NFKC').replace(/\s/g, '').replace(/^終り/, '終わり');
  const symbol = NAMED_SYMBOLS.get(name);
  const marks = symbol ? null : exclamationsNamed(name);
  return { character: symbol ?? marks, isCondensed: marks !== null, description };
}

const REMARK_ON_MARK = /^\s*(?:「[^「」]*※」は、?(?:底本|ママ)|底本|$)/;

/**
 * Whether a ※ and the annotation after it are a gaiji, and not a real ※ that is annotated. A description may
 * read like a directive, as 「ヰ」の小書き does.
 */
export function isGaiji(inside: string, [directive]: readonly Directive[]): boolean {
  if (!directive) return !REMARK_ON_MARK.test(inside);
  if (fieldsOf(inside).some((field, i) => i > 0 && REFERENCE.test(codePart(field)))) return true;
  if (directive.type !== 'target') return directive.type === 'okurigana' || directive.type === 'voicing';
  const namesTheMark = /※(?!」)/.test(directive.last);
  return !namesTheMark && directive.effects.every(({ family }) => family in STYLE_KINDS);
}
