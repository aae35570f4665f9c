import { decodeHTMLStrict } from 'entities/decode';
import type { Directive } from './annotation';
import type { Effect } from './effects';

/** Source text that markup encloses. It is read like any other, and then gets its reading or its effect. */
export interface Enclosed {
  start: number;
  end: number;
  /** Still markup. */
  reading?: string;
  effect?: Effect;
}

/** Markup that runs to `end`, of which only the enclosed text is shown. */
export interface Tag {
  end: number;
  enclosed?: Enclosed[];
  directives?: Directive[];
}

type TagReader = (match: RegExpExecArray) => Omit<Tag, 'end'> | null;

const ATTRIBUTE = /\s([\w-]+)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+?)(?=\s|\/?>))/g;

function attributeOf(tag: string, wanted: string): string | null {
  for (const [, name, double, single, bare] of tag.matchAll(ATTRIBUTE))
    if (name.toLowerCase() === wanted) return decodeHTMLStrict(double ?? single ?? bare);
  return null;
}

function trimmed(text: string, start: number): Enclosed {
  const from = start + text.length - text.trimStart().length;
  return { start: from, end: from + text.trim().length };
}

/** The text straight after the colon of a tag like [chapter:…]. */
const afterColon = (match: RegExpExecArray): Enclosed =>
  trimmed(match[1], match.index + match[0].indexOf(':') + 1);

const readImage: TagReader = ([tag]) => {
  const path = attributeOf(tag, 'src');
  return path === null ? null : { directives: [{ type: 'picture', path }] };
};

/** One element may hold several bases. Each reading goes to the first base that has none. */
const readRubyElement: TagReader = (element) => {
  const enclosed: Enclosed[] = [];
  let unread = 0;
  for (const { 1: tag, 2: text, index } of element[0].matchAll(/(<[^>]*>)([^<]*)/g)) {
    const name = tag.slice(1, 3).toLowerCase();
    if (name === 'rt' && unread < enclosed.length) enclosed[unread++].reading = text;
    else if (name !== 'rp' && text.trim()) enclosed.push(trimmed(text, element.index + index + tag.length));
  }
  return { enclosed };
};

const placeholder: TagReader = () => ({ directives: [{ type: 'picture', path: null }] });

/** Each pattern stops at the next opening bracket, so a line of unclosed tags is read in linear time. */
const TAGS: Record<string, [RegExp, TagReader][]> = {
  '<': [
    [/<img[^\S\r\n][^<>\r\n]*>/iy, readImage],
    [
      /<ruby(?:[ \t][^<>\r\n]*)?>[^<\r\n]*(?:<\/?r[btp](?: [^<>\r\n]*)?>[^<\r\n]*){0,200}<\/ruby>/iy,
      readRubyElement,
    ],
    [/<a[ \t][^<>\r\n]*>/iy, ([tag]) => (attributeOf(tag, 'href') === null ? null : {})],
    [/<\/a>/iy, () => ({})],
    [/<i\d+\|\d+>/y, placeholder],
  ],
  '[': [
    [/\[newpage\]/y, () => ({ directives: [{ type: 'break', kind: 'page' }] })],
    [
      /\[chapter:([^[\]\r\n]*(?:(?:\[\[[^[\]\r\n]*\]\]|\[[^[\]\r\n]*\])[^[\]\r\n]*){0,50})\]/y,
      (match) => ({ enclosed: [{ ...afterColon(match), effect: { family: 'heading', value: 2 } }] }),
    ],
    [
      /\[\[rb:(?=[^[\]\r\n]*\]\])([^[\]]*?)(?:>|&gt;)([^\]]*)\]\]/y,
      (match) => ({ enclosed: [{ ...afterColon(match), reading: match[2] }] }),
    ],
    [
      /\[\[jumpuri:(?=[^[\]\r\n]*\]\])([^[\]]*)(?:>|&gt;)[^\]]*\]\]/y,
      (match) => ({ enclosed: [afterColon(match)] }),
    ],
    [/\[(?:pixiv|uploaded)image:\d+(?:-\d+)?\]/y, placeholder],
  ],
};

/** The HTML element or novel site's tag that starts with the < or [ at `at`. */
export function readTag(source: string, at: number): Tag | null {
  for (const [pattern, read] of TAGS[source[at]]) {
    pattern.lastIndex = at;
    const match = pattern.exec(source);
    const tag = match && read(match);
    if (tag) return { ...tag, end: at + match[0].length };
  }
  return null;
}
