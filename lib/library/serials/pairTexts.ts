import { buf as crc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import type { Pacer } from '@/engine/pacing';
import { groupedBy } from '@/engine/source/groupedBy';
import { baseNameOf } from '@/engine/source/paths';
import { sequencesAmong } from '@/engine/source/sequence';
import { unlessRefused, type BookEntry } from '../bookFile';
import { forEachFile } from '../forEachFile';

/** Enough of a chapter to know it again after a revision. */
const SAMPLE_BYTES = 4096;

/** Which old text each new one stands for, by their indexes. No old text is named twice. */
export type Pairs = Map<number, number>;

/** The sequences that these would form if they were in one folder, each in numeric order. */
export function sequencesAcrossFolders<T>(items: readonly T[], pathOf: (item: T) => string): T[][] {
  const named = items.map((item) => ({ item, name: baseNameOf(pathOf(item)) }));
  return sequencesAmong(named, 'both').map((sequence) => sequence.map(({ item }) => item));
}

/** Adds to `pairs` the texts that are still free and have the same label. One with the same file name is preferred. */
function pairByLabel(
  pairs: Pairs,
  before: readonly BookEntry[],
  after: readonly BookEntry[],
  labelOf: (text: BookEntry) => string | undefined,
): void {
  for (const withName of [true, false]) {
    const keysOf = (text: BookEntry): string[] => {
      const label = labelOf(text);
      return label === undefined ? [] : [withName ? `${label} ${baseNameOf(text.name)}` : label];
    };
    const waiting = groupedBy(freeIn(before, pairs.values()).reverse(), (old) => keysOf(before[old]));
    for (const index of freeIn(after, pairs.keys())) {
      const old = waiting.get(keysOf(after[index])[0])?.pop();
      if (old !== undefined) pairs.set(index, old);
    }
  }
}

function freeIn(texts: readonly BookEntry[], paired: Iterable<number>): number[] {
  const taken = new Set(paired);
  return [...texts.keys()].filter((index) => !taken.has(index));
}

async function checksumOf(text: BookEntry, pacer: Pacer): Promise<string> {
  return String((text.crc ?? crc32(await text.read(pacer))) >>> 0);
}

/** Pairs the texts that have the same bytes, however they are packed. */
export async function pairUnchanged(
  before: readonly BookEntry[],
  after: readonly BookEntry[],
  pacer: Pacer,
): Promise<Pairs> {
  // Comparing sizes first is what lets a new file open without being hashed.
  const [oldSizes, newSizes] = [before, after].map((texts) => new Set(texts.map(({ size }) => size)));
  const candidates = [...before, ...after].filter(({ size }) => oldSizes.has(size) && newSizes.has(size));
  const pairs: Pairs = new Map();
  if (candidates.length === 0) return pairs;
  // An archive states a CRC for each entry, and the key of a stored plain file is its hash.
  const hasArchive = candidates.some(({ crc }) => crc !== null);
  const labels = new Map<BookEntry, string>();
  await forEachFile(candidates, pacer, async (text) => {
    const digest = await unlessRefused(hasArchive ? checksumOf(text, pacer) : text.file.contentKey(pacer));
    if (digest !== null) labels.set(text, `${text.size} ${digest}`);
  });
  pairByLabel(pairs, before, after, (text) => labels.get(text));
  // Where one of two cannot be read, the same name and size have to do.
  const nameAndSize = ({ name, size }: BookEntry): string => `${size} ${baseNameOf(name)}`;
  const unread = new Set(candidates.filter((text) => !labels.has(text)).map(nameAndSize));
  pairByLabel(pairs, before, after, (text) =>
    unread.has(nameAndSize(text)) ? nameAndSize(text) : undefined,
  );
  return pairs;
}

/** The first lines of a text, undecoded. */
async function sampleLines(text: BookEntry, pacer: Pacer): Promise<string[]> {
  await pacer.breathe();
  const bytes = await unlessRefused(text.rangeReader()(0, SAMPLE_BYTES, pacer));
  return bytes ? [...new Set(strFromU8(bytes, true).match(/[^\r\n]+/g))] : [];
}

const lengthOf = (lines: readonly string[]): number => lines.join('').length;

/** Pairs texts whose common lines make up half of the shorter sample. Lines that several old texts have do not count. */
async function pairByLines(
  pairs: Pairs,
  before: readonly BookEntry[],
  after: readonly BookEntry[],
  pacer: Pacer,
): Promise<void> {
  const [olds, news] = [freeIn(before, pairs.values()), freeIn(after, pairs.keys())];
  if (olds.length === 0 || news.length === 0) return;
  const lines = new Map<number, string[]>();
  for (const old of olds) lines.set(old, await sampleLines(before[old], pacer));
  const holders = groupedBy(olds, (old) => lines.get(old)!);
  const free = new Set(olds);
  for (const index of news) {
    const votes = new Map<number, number>();
    const sample = await sampleLines(after[index], pacer);
    for (const line of sample) {
      const [old, another] = holders.get(line) ?? [];
      if (free.has(old) && another === undefined) votes.set(old, (votes.get(old) ?? 0) + line.length);
    }
    const [old] =
      [...votes].find(
        ([candidate, shared]) => shared * 2 >= Math.min(lengthOf(sample), lengthOf(lines.get(candidate)!)),
      ) ?? [];
    if (old !== undefined && free.delete(old)) pairs.set(index, old);
  }
}

export async function isRevisionOf(old: BookEntry, text: BookEntry, pacer: Pacer): Promise<boolean> {
  const pairs: Pairs = new Map();
  await pairByLines(pairs, [old], [text], pacer);
  return pairs.size > 0;
}

/** Adds the revised texts to the `unchanged` ones: by their lines, since an insertion renumbers files, then by name. */
export async function pairRevised(
  unchanged: Pairs,
  before: readonly BookEntry[],
  after: readonly BookEntry[],
  pacer: Pacer,
): Promise<Pairs> {
  // One text in place of one is its revision, unless the two are named as chapters.
  const isOneForOne = before.length === 1 && after.length === 1;
  if (isOneForOne && sequencesAcrossFolders([...before, ...after], ({ name }) => name).length === 0)
    return new Map([[0, 0]]);
  const pairs = new Map(unchanged);
  await pairByLines(pairs, before, after, pacer);
  pairByLabel(pairs, before, after, ({ name }) => baseNameOf(name));
  return pairs;
}
