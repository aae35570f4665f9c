import { sequencesAcrossFolders, type Pairs } from './pairTexts';

/** One text of an updated work, by its indexes among the old and the new texts. At most one is null. */
interface MergedText {
  before: number | null;
  after: number | null;
}

/**
 * The new texts in their order, with the old ones that they lack in between. Such a text stays between the
 * neighbours that it had, and goes by its number among any new texts there.
 */
export function mergeTexts<T extends { name: string }>(
  olds: readonly T[],
  news: readonly T[],
  pairs: Pairs,
): MergedText[] {
  const ranks = new Map<T, { sequence: T[]; rank: number }>();
  for (const sequence of sequencesAcrossFolders([...olds, ...news], ({ name }) => name)) {
    sequence.forEach((text, rank) => ranks.set(text, { sequence, rank }));
  }
  function isNumberedLater(old: T, added: T): boolean {
    const [a, b] = [ranks.get(old), ranks.get(added)];
    return a !== undefined && a.sequence === b?.sequence && a.rank > b.rank;
  }

  // For each new text, the old one that it, or else the next paired text, stands for.
  const bounds = new Array<number>(news.length);
  for (let i = news.length - 1; i >= 0; i--) bounds[i] = pairs.get(i) ?? bounds[i + 1] ?? Infinity;

  const paired = new Set(pairs.values());
  const absent = [...olds.keys()].filter((old) => !paired.has(old));
  const merged: MergedText[] = [];
  let next = 0;
  news.forEach((text, after) => {
    while (absent[next] < bounds[after] && (pairs.has(after) || !isNumberedLater(olds[absent[next]], text))) {
      merged.push({ before: absent[next++], after: null });
    }
    merged.push({ before: pairs.get(after) ?? null, after });
  });
  return [...merged, ...absent.slice(next).map((before) => ({ before, after: null }))];
}
