import { foldForSearch } from '@/engine/book/folding';
import type { Pacer } from '@/engine/pacing';
import { compareStrings, naturalKey } from '@/engine/source/naturalOrder';
import { baseNameOf } from '@/engine/source/paths';
import { batchesOf } from '@/lib/batches';
import type { Head, Item, ReadingStatus, Work } from './records';

const ROWS_BETWEEN_PAUSES = 200;
/** Sorts after every name. */
const NO_AUTHOR = '\uffff';

/** A text or an archive in the contents of a set. */
export interface EntryRow {
  kind: 'entry';
  setId: string;
  setTitle: string;
  /** What `openEntry` takes. */
  path: string;
  size: number;
  isArchive: boolean;
  /** False for a file that an interrupted import never copied. */
  isStored: boolean;
  /** Null until it has been read, and for a file that has none. */
  head: Head | null;
  /** For a member of a sequence: the path of the first member, and its own index from 0. */
  joined: { first: string; index: number; count: number } | null;
  /** The work that it belongs to, if that has been opened. */
  work: Work | null;
}

export interface Query {
  /** Words that must all be in the title, subtitle, author or file name. */
  text?: string;
  /** 'recent' leaves the rows in the order that they came in. */
  order?: 'recent' | 'title' | 'author';
  status?: ReadingStatus;
}

/** A row of the Library, or of a set's contents. */
export type Listed = Item | EntryRow;

function headOf(row: Listed): Head {
  if (row.kind === 'work') return row;
  const named = { subtitle: null, author: null };
  return row.kind === 'set'
    ? { ...named, title: row.title }
    : (row.head ?? { ...named, title: baseNameOf(row.path) });
}

function statusOf(row: Listed): ReadingStatus {
  return (row.kind === 'work' ? row : row.kind === 'entry' ? row.work : null)?.status ?? 'unread';
}

/** Folding is slow, so its result is cached for each record and head. Those are replaced, never changed. */
const searchedTexts = new WeakMap<object, { fileName: string; text: string }>();

function searchedTextOf(row: Listed): string {
  const [source, fileName] = row.kind === 'entry' ? [row.head ?? row, row.path] : [row, row.fileName];
  const cached = searchedTexts.get(source);
  if (cached?.fileName === fileName) return cached.text;
  const { title, subtitle, author } = headOf(row);
  const text = foldForSearch([title, subtitle, author, fileName].join('\n'));
  searchedTexts.set(source, { fileName, text });
  return text;
}

function sortKeyOf(row: Listed, order: 'title' | 'author'): string {
  const { title, subtitle, author } = headOf(row);
  const names = order === 'title' ? [title, subtitle, author] : [author ?? NO_AUTHOR, title, subtitle];
  return naturalKey(foldForSearch(names.join('\n')));
}

export const wordsOf = ({ text = '' }: Query): string[] =>
  text.split(/\s+/).filter(Boolean).map(foldForSearch);

/** Like `flatMap`, with pauses for the interface. */
export async function flatMapPaced<T, R>(
  items: readonly T[],
  pacer: Pacer,
  map: (item: T) => R | R[],
): Promise<R[]> {
  const results: R[][] = [];
  for (const batch of batchesOf(items, ROWS_BETWEEN_PAUSES)) {
    results.push(batch.flatMap(map));
    await pacer.breathe();
  }
  return results.flat();
}

export async function matchingRows<T extends Listed>(rows: T[], query: Query, pacer: Pacer): Promise<T[]> {
  const words = wordsOf(query);
  const withStatus = query.status ? rows.filter((row) => statusOf(row) === query.status) : rows;
  if (words.length === 0) return withStatus;
  return flatMapPaced(withStatus, pacer, (row) => {
    const text = searchedTextOf(row);
    return words.every((word) => text.includes(word)) ? [row] : [];
  });
}

export async function sortedRows<T extends Listed>(
  rows: T[],
  { order = 'recent' }: Query,
  pacer: Pacer,
): Promise<T[]> {
  if (order === 'recent') return rows;
  const keyed = await flatMapPaced(rows, pacer, (row) => ({ row, key: sortKeyOf(row, order) }));
  return keyed.sort((a, b) => compareStrings(a.key, b.key)).map(({ row }) => row);
}
