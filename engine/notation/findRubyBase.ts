import { CLASS_BITS, INLINE_PICTURE, isSpace, JOINED, KANA, OPENER, STOP } from './charClasses';
import type { TextBuffer } from './textBuffer';

export type Script = 'kanji' | 'hiragana' | 'katakana' | 'letter' | 'symbol';

const OTHER_KANJI = /[々〆〇ヶ仝〻\u3400-\u4dbf\ud800-\udbff\uf900-\ufaff]/;
const KATAKANA = /[ァ-ヺー-ヾㇰ-ㇿｦ-ﾟ]/;
const LETTER = /[0-9A-Za-z０-９Ａ-Ｚａ-ｚÀ-ÖØ-öø-ʯΑ-ϿЀ-ӿḀ-ῼ]/;
/** What an all-kana reading is made of, as the inside of a character class. */
export const KANA_OF_READINGS = 'ぁ-ヿㇰ-ㇿ〳-〵ｦ-ﾟ \u3000';
const KANA_READING = new RegExp(`^[${KANA_OF_READINGS}]+$`);

export function scriptOf(code: number): Script {
  if (code >= 0x4e00 && code <= 0x9fff) return 'kanji';
  if (code >= 0x3041 && code <= 0x309e) return 'hiragana';
  const character = String.fromCharCode(code);
  if (OTHER_KANJI.test(character)) return 'kanji';
  return KATAKANA.test(character) ? 'katakana' : LETTER.test(character) ? 'letter' : 'symbol';
}

/**
 * Where the base of a reading with no ｜ starts, looking back from `end` no further than `floor`. It is `end` if
 * there is no base. `gaiji` maps the end of each gaiji to its start: they count as kanji.
 */
export function findRubyBase(
  { units, classes }: TextBuffer,
  floor: number,
  end: number,
  gaiji: Map<number, number>,
  reading: string,
  hasLegend: boolean,
): number {
  let start = end;
  // Nearly every base is a few common kanji after a kana or a punctuation mark.
  for (let code; start > floor && (code = units[start - 1]) >= 0x4e00 && code <= 0x9fff;) start--;
  if (start < end && gaiji.size === 0 && (classes[start - 1] === KANA || classes[start - 1] === STOP))
    return start;

  let script: Script | null = start < end ? 'kanji' : null;
  while (start > floor) {
    const gaijiStart = gaiji.size > 0 ? gaiji.get(start) : undefined;
    let cell = gaijiStart ?? start - 1;
    while (cell > floor && classes[cell] === JOINED) cell--;
    const kind = classes[cell] & CLASS_BITS;
    const found: Script =
      gaijiStart !== undefined || kind === INLINE_PICTURE ? 'kanji' : scriptOf(units[cell]);
    if (script === null && found !== 'kanji') {
      const isWord = found === 'katakana' || found === 'letter';
      if (!hasLegend && !(isWord && KANA_READING.test(reading))) return end;
      if (isSpace(kind) || kind === OPENER || kind === STOP) return end;
      // The two halves of a くの字点 are one symbol.
      if (found === 'symbol') return units[cell] === 0x3035 ? Math.max(floor, cell - 1) : cell;
    }
    if (found !== (script ??= found)) break;
    start = cell;
  }
  return start;
}
