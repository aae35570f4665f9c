import { Book } from '@/engine/book/book';
import { ReadingSession, type PageShape } from '@/engine/book/session';
import { readWorkCache, writeWorkCache } from '@/lib/files/workCache';
import { loadParts } from '@/lib/library/loadParts';
import { findWork, markOpened } from '@/lib/library/works';
import { notify } from '@/lib/notices';
import { noticeFor } from '@/lib/reading/bookNotice';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import type { Settings } from '@/lib/settings/schema';
import { threadPacer, yieldThread } from '@/lib/threadPacer';

/** The settings that change what is parsed, and so need a new session. */
export type TextSettings = Pick<Settings, 'encodingMode' | 'autoTcy' | 'showImages'>;

/** Waits for React to show what has been published, and for the frame that draws it. */
async function afterDrawing(): Promise<void> {
  await yieldThread();
  await new Promise(requestAnimationFrame);
  await yieldThread();
}

/** Moves the work to the top of the Library. Read in another encoding, it has another title too. */
function noteOpened(workId: string, book: Book): void {
  const { description } = book.readers[0];
  const isReread = description !== null && description.encoding !== findWork(workId)?.encoding;
  void markOpened(workId, isReread ? description : {});
}

/** Rejects with a `Refusal` if the work's files are gone. */
export async function openSession(
  workId: string,
  settings: TextSettings,
  { typefaces }: ReadingFonts,
  start: () => { place: number; shape: PageShape },
): Promise<ReadingSession> {
  const isNew = findWork(workId)?.lastPage === null;
  const [parts, savedOutline] = await Promise.all([loadParts(workId), isNew ? null : readWorkCache(workId)]);
  const book = new Book(parts, {
    ...settings,
    canDraw: typefaces.canDraw,
    pacer: threadPacer(),
    // A lone file that cannot be read is an error, not a note.
    onNote: (note) => (note.kind !== 'skipped' || parts.length > 1) && notify(noticeFor(note)),
  });
  const saveOutline = (outline: string): void => void writeWorkCache(workId, outline);
  const session = new ReadingSession(book, { ...start(), savedOutline, saveOutline, afterDrawing });
  const stop = session.subscribe(() => {
    stop();
    if (session.getState().current) void afterDrawing().then(() => noteOpened(workId, book));
  });
  return session;
}
