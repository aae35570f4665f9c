import { PICTURE_EXTENSIONS } from '../source/paths';
import { LRUCache } from 'lru-cache';
import { rubyEffect, type Effect } from './effects';
import { readCommands, readTargetEffects, type Command } from './keywords';

/** Effects on quoted text: on `last` alone, or on everything from `first` to `last`. Both are still markup. */
interface Targeted {
  type: 'target';
  first: string | null;
  last: string;
  effects: Effect[];
}

/** A picture with no path is one that only a web site has. */
export type Directive = Command | Targeted | { type: 'picture'; path: string | null };

/** A book repeats a few keywords thousands of times. */
function cached<Result extends object>(read: (text: string) => Result): (text: string) => Result {
  const cache = new LRUCache<string, Result>({ max: 500 });
  return (text) => {
    let result = cache.get(text);
    if (!result) cache.set(text, (result = read(text)));
    return result;
  };
}
const commandsOf = cached(readCommands);
const effectsOf = cached(readTargetEffects);

const QUOTE_END = /[」｣]([^「」｢｣]*)(?=$|[「｢])/g;
const FROM_TO = /[」｣]\s*(?:[～〜~]|から)\s*[「｢]/;

function readTargets(text: string): Targeted[] {
  const targets: Targeted[] = [];
  let quoteStart = 1;
  QUOTE_END.lastIndex = 0;
  // A target may itself hold 「」, so it runs to the first 」 that a known keyword follows.
  for (let match; (match = QUOTE_END.exec(text));) {
    const isWhole = QUOTE_END.lastIndex === text.length || /[、，,]/.test(match[1]);
    const effects = isWhole ? effectsOf(match[1]) : [];
    if (effects.length === 0) continue;
    const quoted = text.slice(quoteStart, match.index);
    const gap = FROM_TO.exec(quoted);
    const first = gap && quoted.slice(0, gap.index);
    const last = gap ? quoted.slice(gap.index + gap[0].length) : quoted;
    targets.push({ type: 'target', first, last, effects });
    quoteStart = QUOTE_END.lastIndex + 1;
  }
  return targets;
}

const RUBY_KEYWORD = /(?:[」｣]\s*[のと]?|の)(注記|傍記|ルビ)(?:\s*[、，,]([^「」]{0,40}))?$/;
const BEFORE_QUOTED_RUBY = /[」｣]\s*(?:の?([左右])側?)?に\s*[「｢]/;
const BEFORE_BARE_RUBY = /[」｣]\s*(?:の?([左右])側?)?に(?=[^「」]{1,10}$)/;

/** 「X」に「Y」の注記 and its like. Some works leave the quotes off a short Y. */
function readRuby(text: string): Targeted[] | null {
  const keyword = RUBY_KEYWORD.exec(text);
  if (!keyword) return null;
  const body = text.slice(1, keyword.index);
  const joint = (keyword[0].startsWith('の') ? BEFORE_BARE_RUBY : BEFORE_QUOTED_RUBY).exec(body);
  if (!joint) return null;
  const ruby = rubyEffect(keyword[1], joint[1] === '左', body.slice(joint.index + joint[0].length));
  const effects = [ruby, ...effectsOf(keyword[2] ?? '')];
  return [{ type: 'target', first: null, last: body.slice(0, joint.index), effects }];
}

const RUBY_CLOSER = /^(?:ここで)?(?:([左右])に)?\s*[「｢](.*)[」｣]\s*の(注記|ルビ)付き終わ?り$/;

function readRubyCloser(text: string): Command[] | null {
  const match = RUBY_CLOSER.exec(text);
  if (!match) return null;
  return [{ type: 'close', effects: [rubyEffect(match[3], match[1] === '左', match[2])], blocks: [] }];
}

/** The brackets that end a text. A file name in them may hold brackets of its own. */
const LAST_BRACKETS = /[（(]((?:[^（()）]|[（(][^（()）]{0,99}[）)]){1,500})[）)]$/;
const endingName = (extensions: string): RegExp =>
  new RegExp(`\\.(?:${extensions})(?=\\s*(?:[、，,]|$))`, 'i');
const ANY_EXTENSION = endingName('[a-z][a-z0-9]{1,4}');
const PICTURE_EXTENSION = endingName(PICTURE_EXTENSIONS);

function readPicturePath(text: string): string | null {
  const isInserted = text.endsWith('入る');
  const inside = LAST_BRACKETS.exec(isInserted ? text.slice(0, -2).trimEnd() : text)?.[1];
  if (!inside) return null;
  const match = (isInserted ? ANY_EXTENSION : PICTURE_EXTENSION).exec(inside);
  return match && inside.slice(0, match.index + match[0].length).trim();
}

const OKURIGANA = /^[（(](.+)[）)]$/;

/** What the text inside ［＃…］ asks for. Nothing, if it is unknown. */
export function readAnnotation(inside: string): readonly Directive[] {
  const text = inside.trim();
  const path = text.includes('.') ? readPicturePath(text) : null;
  if (path) return [{ type: 'picture', path }];
  const isQuoted = text[0] === '「' || text[0] === '｢';
  if (text.includes('記') || text.includes('ルビ')) {
    const ruby = readRubyCloser(text) ?? (isQuoted ? readRuby(text) : null);
    if (ruby) return ruby;
  }
  if (isQuoted) return readTargets(text);
  const okurigana = OKURIGANA.exec(text);
  return okurigana ? [{ type: 'okurigana', text: okurigana[1] }] : commandsOf(text);
}
