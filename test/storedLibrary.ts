import { device } from './deviceStorage';
import { bytesOf } from './sourceFiles';

export { device };

export function picked(name: string, content: string | Uint8Array) {
  const bytes = bytesOf(content);
  return { name, size: bytes.length, read: jest.fn(async () => bytes) };
}

/** Texts named by the keys, as one pick. */
export const pickOf = (files: Record<string, string | Uint8Array>) =>
  Object.entries(files).map(([name, content]) => picked(name, content));

/** Starts the data layer afresh on what the device holds, as a launch of the app does. */
export async function launch() {
  jest.resetModules();
  const lib = {
    ...jest.requireActual('@/lib/bookmarks/store'),
    ...jest.requireActual('@/lib/files/workCache'),
    ...jest.requireActual('@/lib/fonts/linkedFolder'),
    ...jest.requireActual('@/lib/fonts/store'),
    ...jest.requireActual('@/lib/library/backgroundCopy'),
    ...jest.requireActual('@/lib/library/importFiles'),
    ...jest.requireActual('@/lib/library/loadParts'),
    ...jest.requireActual('@/lib/library/works'),
    ...jest.requireActual('@/lib/notices'),
    ...jest.requireActual('@/lib/settings/background'),
    ...jest.requireActual('@/lib/settings/store'),
    ...jest.requireActual('@/lib/storedData'),
    ...jest.requireActual('@/engine/pacing'),
  };
  await (
    await lib.loadStoredData()
  ).swept;

  return {
    ...lib,
    /** Imports a pick, chooses `path` from its contents if it has any, and waits for the copy. */
    async open(files, path?: string) {
      const imported = await lib.importFiles(files);
      const opened = imported.kind === 'contents' ? await lib.openSetEntry(imported.setId, path) : imported;
      await lib.finishCopying();
      return opened;
    },
    /** Each member's text, or the reason why it is refused. */
    async texts(workId: string): Promise<string[]> {
      const read = (part) =>
        part.read(new lib.Pacer()).then(
          (bytes) => Buffer.from(bytes).toString(),
          (refusal) => refusal.reason,
        );
      return Promise.all((await lib.loadParts(workId)).map(read));
    },
    turnTo: (workId: string, charOffset: number) =>
      lib.recordPlace(workId, { charOffset, page: 2, totalPages: 9 }),
    mark: (workId: string, charOffset: number) =>
      lib.addBookmark(workId, { charOffset, pageAtSave: 2, snippet: '本文' }),
    marks: async (workId: string) => (await lib.loadBookmarks(workId)).map(({ charOffset }) => charOffset),
    /** Empties the queue of notices. */
    takeNotices(): string[] {
      const keys = [];
      for (let notice; (notice = lib.currentNotice()); lib.dismissNotice(notice)) keys.push(notice.key);
      return keys;
    },
  };
}
