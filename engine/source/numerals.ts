const DIGITS = '0123456789０１２３４５６７８９〇一二三四五六七八九零壱弐参';
const UNITS: Record<string, number | undefined> = { 十: 10, 拾: 10, 百: 100, 千: 1000 };

/** For a character class of a pattern. */
export const KANJI_NUMERALS = '〇一二三四五六七八九十百千零壱弐参拾';

/** Reads 12, １２, 十二 and 一二 alike. */
export function valueOfNumeral(numeral: string): number {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const unit = UNITS[character];
    if (unit) total += (digits || 1) * unit;
    digits = unit ? 0 : digits * 10 + (DIGITS.indexOf(character) % 10);
  }
  return total + digits;
}
