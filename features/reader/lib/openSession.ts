import { Book } from '@/engine/book/book';
import { ReadingSession, type PageShape } from '@/engine/book/session';
import type { Library } from '@/lib/library/library';
import { afterDrawing } from '@/lib/reading/afterDrawing';
import { noticeFor } from '@/lib/reading/bookNotice';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import type { Settings } from '@/lib/settings/schema';
import { threadPacer } from '@/lib/threadPacer';

/** What decides how a work's text is read, so that a change needs a new session. */
export type TextOptions = Pick<Settings, 'encodingMode' | 'autoTcy' | 'showImages'>;

/** Rejects with a `Refusal` if the work's files are gone. `start` is asked once they have been read. */
export async function openSession(
  { works, notices }: Library,
  workId: string,
  options: TextOptions,
  { typefaces }: ReadingFonts,
  start: () => { place: number; shape: PageShape },
): Promise<ReadingSession> {
  const [parts, savedIndex] = await Promise.all([works.parts(workId), works.readSavedIndex(workId)]);
  const book = new Book(parts, {
    ...options,
    canDraw: typefaces.canDraw,
    pacer: threadPacer(),
    // A lone file that cannot be read is an error, not a note.
    onNote: (note) => (note.kind !== 'skipped' || parts.length > 1) && notices.show(noticeFor(note)),
  });
  const saveIndex = (index: string): void => void works.saveIndex(workId, index);
  return new ReadingSession(book, { ...start(), savedIndex, saveIndex, afterDrawing });
}
