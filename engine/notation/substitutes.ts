import { decodeHTMLStrict } from 'entities/decode';
import { isInvisible } from './textBuffer';

/** The text that is shown in place of the markup up to `end`. */
export interface Substitute {
  text: string;
  end: number;
}

const REPEAT_MARK = /／([″”]?)＼/y;
const REFERENCE = /&#?[0-9A-Za-z]{1,32};/y;

/** The くの字点 typed at `at`. */
export function repeatMarkAt(source: string, at: number): Substitute | null {
  REPEAT_MARK.lastIndex = at;
  const match = REPEAT_MARK.exec(source);
  return match && { text: match[1] ? '〴〵' : '〳〵', end: REPEAT_MARK.lastIndex };
}

/** The character reference at `at`, if it names a character. */
export function referenceAt(source: string, at: number): Substitute | null {
  REFERENCE.lastIndex = at;
  const typed = REFERENCE.exec(source)?.[0] ?? '';
  const text = decodeHTMLStrict(typed);
  if (text === typed || text === '\ufffd') return null;
  return { text: isInvisible(text.charCodeAt(0)) ? '' : text, end: at + typed.length };
}
