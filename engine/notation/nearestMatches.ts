export interface MatchQuery {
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
 * Where the nearest match of each query starts, at or after unit `from`, or -1. Most stand right before
 * their annotation. The rest share one Aho-Corasick pass, so thousands of lost targets cost one reading.
 */
export function nearestMatches(units: Uint16Array, from: number, queries: MatchQuery[]): number[] {
  const starts = queries.map((query) => (endsAt(units, from, query) ? query.before - query.text.length : -1));
  if (!starts.includes(-1)) return starts;

  const root = newNode();
  const distant = queries
    .flatMap((query, i) => (starts[i] < 0 ? [{ ...query, i, node: insert(root, query.text) }] : []))
    .sort((a, b) => a.before - b.before);
  linkSuffixes(root);
  let at = from;
  let state = root;
  for (const { text, before, i, node } of distant) {
    while (at < before) {
      state = step(state, units[at++]);
      for (let found: TrieNode | null = state; found; found = found.shorterQuery) found.lastEnd = at;
    }
    if (node.lastEnd >= 0) starts[i] = node.lastEnd - text.length;
  }
  return starts;
}
