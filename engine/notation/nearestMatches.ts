import type { UnitRange } from './ranges';
import { FIRST_CHARACTER } from './textBuffer';

interface MatchQuery {
  text: string;
  /** The match must end at or before this unit. */
  before: number;
}

interface TrieNode {
  next: Map<number, TrieNode>;
  /** The longest proper suffix that is in the trie, and the longest that is a whole query. */
  suffix: TrieNode | null;
  shorterQuery: TrieNode | null;
  isQuery: boolean;
  /** How many characters had been read when it last matched. */
  lastEnd: number;
}

const newNode = (): TrieNode => ({
  next: new Map(),
  suffix: null,
  shorterQuery: null,
  isQuery: false,
  lastEnd: -1,
});

function step(from: TrieNode, code: number): TrieNode {
  let node = from;
  while (node.suffix && !node.next.has(code)) node = node.suffix;
  return node.next.get(code) ?? node;
}

function insert(root: TrieNode, text: string): TrieNode {
  let node = root;
  for (let i = 0; i < text.length; i++) {
    const child = node.next.get(text.charCodeAt(i)) ?? newNode();
    node.next.set(text.charCodeAt(i), child);
    node = child;
  }
  node.isQuery = true;
  return node;
}

function linkSuffixes(root: TrieNode): void {
  const queue = [root];
  for (const parent of queue) {
    for (const [code, child] of parent.next) {
      const suffix = parent.suffix ? step(parent.suffix, code) : root;
      child.suffix = suffix;
      child.shorterQuery = suffix.isQuery ? suffix : suffix.shorterQuery;
      queue.push(child);
    }
  }
}

function endsAt(units: Uint16Array, from: number, { text, before }: MatchQuery): boolean {
  const start = before - text.length;
  if (start < from) return false;
  for (let i = 0; i < text.length; i++) if (units[start + i] !== text.charCodeAt(i)) return false;
  return true;
}

/**
 * The nearest match of each query, at or after unit `from`. A match may run across breaks and pictures. Most stand
 * right before their annotation. The rest share one Aho-Corasick pass, so thousands of lost targets cost one reading.
 */
export function nearestMatches(
  units: Uint16Array,
  from: number,
  queries: MatchQuery[],
): (UnitRange | null)[] {
  const matches = queries.map((query) =>
    endsAt(units, from, query) ? { start: query.before - query.text.length, end: query.before } : null,
  );
  if (!matches.includes(null)) return matches;

  const root = newNode();
  const distant = queries
    .flatMap((query, i) => (matches[i] ? [] : [{ ...query, i, node: insert(root, query.text) }]))
    .sort((a, b) => a.before - b.before);
  linkSuffixes(root);
  const characters: number[] = [];
  let unit = from;
  let state = root;
  for (const { text, before, i, node } of distant) {
    for (; unit < before; unit++) {
      if (units[unit] < FIRST_CHARACTER) continue;
      const count = characters.push(unit);
      state = step(state, units[unit]);
      for (let found: TrieNode | null = state; found; found = found.shorterQuery) found.lastEnd = count;
    }
    const { lastEnd } = node;
    if (lastEnd >= 0)
      matches[i] = { start: characters[lastEnd - text.length], end: characters[lastEnd - 1] + 1 };
  }
  return matches;
}
