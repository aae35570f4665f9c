// Import this first: it stands in for expo-crypto too.
import './deviceStorage';
import { Pacer } from '@/engine/pacing';
import { createLibrary, type Library } from '@/lib/library/library';
import type { OpenResult } from '@/lib/library/openResult';
import { MemoryStorage } from './doubles/memoryStorage';
import { bytesOf } from './sourceFiles';

export { MemoryStorage };

// React's scheduler keeps the real clock, so work that waited on it would outlast a test that fakes the clock.
jest.mock('@/lib/threadPacer', () => {
  const pacing = jest.requireActual('@/engine/pacing');
  return {
    ...jest.requireActual('@/lib/threadPacer'),
    yieldThread: async () => {},
    threadPacer: () => new pacing.Pacer(),
  };
});

type Files = Record<string, string | Uint8Array>;

export function picked(name: string, content: string | Uint8Array) {
  const bytes = bytesOf(content);
  return { name, size: bytes.length, read: jest.fn(async () => bytes) };
}

/** Files named by the keys, as one pick. */
export const pickOf = (files: Files) => Object.entries(files).map(([name, content]) => picked(name, content));

/** Starts a library on what a storage holds, as a launch of the app does. */
export async function startLibrary(storage = new MemoryStorage()): Promise<Library> {
  const library = createLibrary(storage.values, storage.disk);
  await library.start();
  return library;
}

/** Opens a pick, and from its contents `path` or else the first row. */
export async function openText(library: Library, files: Files, path?: string): Promise<OpenResult> {
  const result = await library.openFiles(pickOf(files));
  if (result.kind !== 'set') return result;
  return library.openEntry(result.setId, path ?? (await library.sets.contents(result.setId))!.rows[0].path);
}

/** The same, for a text that opens without a question. Waits until it is stored, and gives the work's id. */
export async function openWork(library: Library, files: Files, path?: string): Promise<string> {
  const result = await openText(library, files, path);
  if (result.kind !== 'work') throw new Error(`Expected a work, and got ${JSON.stringify(result)}`);
  await library.idle();
  return result.workId;
}

/** Each of a work's texts, or the reason why it is refused. */
export async function textsOf(library: Library, workId: string): Promise<string[]> {
  const parts = await library.works.parts(workId);
  return Promise.all(
    parts.map((part) =>
      part.read(new Pacer()).then(
        (bytes) => Buffer.from(bytes).toString(),
        (refusal) => refusal.reason,
      ),
    ),
  );
}

/** Empties the queue of toasts, and gives their keys. */
export function takeNotices({ notices }: Library): string[] {
  const keys = [];
  for (let notice; (notice = notices.current()); notices.dismiss(notice)) keys.push(notice.key);
  return keys;
}

export const turnTo = (library: Library, workId: string, charOffset: number) =>
  library.works.recordPlace(workId, { charOffset, page: 2, totalPages: 9 });

export const mark = (library: Library, workId: string, charOffset: number) =>
  library.bookmarks.add(workId, { charOffset, pageAtSave: 2, snippet: '本文' });

export const marksOf = async (library: Library, workId: string) =>
  (await library.bookmarks.load(workId)).map(({ charOffset }) => charOffset);

/** The position of some words in a work whose texts are UTF-8. */
export async function positionOf(library: Library, workId: string, words: string): Promise<number> {
  const [parts, texts] = [await library.works.parts(workId), await textsOf(library, workId)];
  const index = texts.findIndex((text) => text.includes(words));
  return parts[index].charStart + texts[index].indexOf(words);
}

/** The rest of the line at a position in such a work. */
export async function lineAt(library: Library, workId: string, position: number): Promise<string> {
  const [parts, texts] = [await library.works.parts(workId), await textsOf(library, workId)];
  const index = parts.findLastIndex(({ charStart }) => charStart <= position);
  return texts[index].slice(position - parts[index].charStart).split('\n')[0];
}
