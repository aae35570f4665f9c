import { CLASS_OF, JOINED, voices } from '../notation/charClasses';

/** A character with the marks that sit on it, and its class. */
interface Letter {
  text: string;
  kind: number;
}

/** Divides the text of a ruby or a kanbun mark, which has no cells in the section. */
export function lettersOf(text: string): Letter[] {
  const letters: Letter[] = [];
  for (let i = 0; i < text.length; i++) {
    const kind = CLASS_OF[text.charCodeAt(i)];
    const last = letters.at(-1);
    const isVoicing = voices(text.charCodeAt(i), text.charCodeAt(i - 1));
    if (last && (kind === JOINED || isVoicing)) last.text += text[i];
    else letters.push({ text: text[i], kind });
  }
  return letters;
}
