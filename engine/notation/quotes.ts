import { eachIndexOf, reclassify } from './cells';
import { CLASS_OF, CLOSER, JAPANESE, OPENER, WORD } from './charClasses';
import { CONTROL, textOf, type DisplayedText } from './textBuffer';

const OPENING_QUOTE = 0x201c;
const CLOSING_QUOTE = 0x201d;

/** Pairs the quotes of the paragraph that holds a unit, and returns its end. People also type ”語” and ”Wort“. */
function settleParagraph({ units, classes }: DisplayedText, unit: number): number {
  const unpaired: { at: number; followsJapanese: boolean }[] = [];
  let start = units.lastIndexOf(CONTROL, unit) + 1;
  let japaneseEnd = -1;
  for (let at = start; ; at++) {
    const code = units[at];
    if (code !== OPENING_QUOTE && code !== CLOSING_QUOTE && code !== CONTROL) continue;
    if (JAPANESE.test(textOf(units, start, at))) japaneseEnd = at;
    start = at;
    if (code === CONTROL) break;
    const opener = unpaired.at(-1)?.at ?? -1;
    const holdsJapanese = japaneseEnd > opener;
    if (opener >= 0 && (code === CLOSING_QUOTE || (units[opener] === CLOSING_QUOTE && !holdsJapanese))) {
      unpaired.pop();
      if (!holdsJapanese) continue;
      reclassify(classes, opener, OPENER);
      reclassify(classes, at, CLOSER);
    } else if (code === OPENING_QUOTE || CLASS_OF[units[at - 1]] !== WORD) {
      unpaired.push({ at, followsJapanese: japaneseEnd === at });
    }
  }
  // What is left belongs to a quotation of several paragraphs.
  for (const { at, followsJapanese } of unpaired) {
    if (units[at] === CLOSING_QUOTE && followsJapanese) reclassify(classes, at, CLOSER);
    if (units[at] === OPENING_QUOTE && japaneseEnd > at) reclassify(classes, at, OPENER);
  }
  return start;
}

/** Makes full-width brackets of “ ” round Japanese. */
export function settleQuotes(text: DisplayedText): void {
  for (const quote of [OPENING_QUOTE, CLOSING_QUOTE])
    eachIndexOf(text.units, quote, (unit) => settleParagraph(text, unit));
}
