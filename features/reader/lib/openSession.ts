import { Book } from '@/engine/book/book';
import { ReadingSession, type PageShape } from '@/engine/book/session';
import { writeWorkCache } from '@/lib/files/workCache';
import { findWork, markOpened } from '@/lib/library/works';
import { notify } from '@/lib/notices';
import { afterDrawing } from '@/lib/reading/afterDrawing';
import { noticeFor } from '@/lib/reading/bookNotice';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import { takeSources } from '@/lib/reading/workSources';
import type { Settings } from '@/lib/settings/schema';
import { threadPacer } from '@/lib/threadPacer';

/** The settings that change what is parsed, and so need a new session. */
export type TextSettings = Pick<Settings, 'encodingMode' | 'autoTcy' | 'showImages'>;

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
  const [parts, savedOutline] = await takeSources(workId);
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
