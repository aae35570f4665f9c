import { readCommands, readTargetStyles, type Command, type Style } from './keywords';

/** Styles for quoted text: `last` alone, or everything from `first` to `last`. Both are still markup. */
export interface Targeted {
  type: 'target';
  first: string | null;
  last: string;
  styles: Style[];
}

export type Directive = Command | Targeted | { type: 'picture'; path: string };

const REMEMBERED = 2000;

/** A book repeats a few keywords thousands of times. */
function remembering<T>(read: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return (text) => {
    let result = known.get(text);
    if (result === undefined) {
      if (known.size >= REMEMBERED) known.clear();
      known.set(text, (result = read(text)));
    }
    return result;
  };
}
const commandsOf = remembering(readCommands);
const stylesOf = remembering(readTargetStyles);

const QUOTE_END = /[」｣]([^「」｢｣]*)(?=$|[「｢])/g;
const FROM_TO = /[」｣]\s*(?:[～〜~]|から)\s*[「｢]/;

function readTargets(text: string): Targeted[] {
  const targets: Targeted[] = [];
  let quoteStart = 1;
  QUOTE_END.lastIndex = 0;
  // A target may itself hold 「」, so it runs to the first 」 that a known keyword follows.
  for (let match; (match = QUOTE_END.exec(text));) {
    const isWhole = QUOTE_END.lastIndex === text.length || /[、，,]/.test(match[1]);
    const styles = isWhole ? stylesOf(match[1]) : [];
    if (styles.length === 0) continue;
    const quoted = text.slice(quoteStart, match.index);
    const gap = FROM_TO.exec(quoted);
    const first = gap && quoted.slice(0, gap.index);
    targets.push({
      type: 'target',
      first,
      last: gap ? quoted.slice(gap.index + gap[0].length) : quoted,
      styles,
    });
    quoteStart = QUOTE_END.lastIndex + 1;
  }
  return targets;
}

function readPicturePath(text: string): string | null {
  const isInserted = text.endsWith('入る');
  const body = isInserted ? text.slice(0, -2).trimEnd() : text;
  const opener = body.endsWith('）') ? '（' : body.endsWith(')') ? '(' : null;
  if (!opener || !body.includes(opener)) return null;
  const inside = body.slice(body.lastIndexOf(opener) + 1, -1);
  const extension = isInserted
    ? /\.[a-z][a-z0-9]{1,4}(?=\s*(?:[、，,]|$))/i
    : /\.(?:png|jpe?g|gif)(?=\s*(?:[、，,]|$))/i;
  const match = extension.exec(inside);
  return match && inside.slice(0, match.index + match[0].length).trim();
}

/** What the text inside ［＃…］ asks for. Nothing, if it is unknown. */
export function readAnnotation(inside: string): readonly Directive[] {
  const text = inside.trim();
  const path = text.includes('.') ? readPicturePath(text) : null;
  if (path) return [{ type: 'picture', path }];
  return text[0] === '「' || text[0] === '｢' ? readTargets(text) : commandsOf(text);
}

const IMAGE_TAG = /<img\s[^<>\r\n]*>/iy;
const SOURCE_ATTRIBUTE = /\s([\w-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+?)(?=\s|\/?>))/g;

/** The XHTML form of a picture, if one stands at `at`. */
export function readImageTag(source: string, at: number): { path: string; end: number } | null {
  IMAGE_TAG.lastIndex = at;
  const tag = IMAGE_TAG.exec(source)?.[0] ?? '';
  for (const [, name, double, single, bare] of tag.matchAll(SOURCE_ATTRIBUTE)) {
    if (name.toLowerCase() !== 'src') continue;
    return { path: (double ?? single ?? bare).replaceAll('&amp;', '&'), end: at + tag.length };
  }
  return null;
}
