import type { Reading } from '@/engine/book/reading';
import type { Highlight } from '@/lib/bookmarks/schema';
import { t } from '@/lib/i18n/strings';
import type { Work } from '@/lib/library/records';

const linesOf = (...lines: (string | null)[]): string => lines.filter(Boolean).join('\n');

/** A work's highlights and notes as plain text, under its title, its author and their chapters. */
export function highlightsAsText(
  { title, subtitle, author }: Pick<Work, 'title' | 'subtitle' | 'author'>,
  highlights: readonly Highlight[],
  reading: Pick<Reading, 'chapterAt'>,
): string {
  const blocks = [linesOf(title, subtitle, author)];
  let lastChapterStart: number | undefined;
  for (const { start, text, note } of highlights) {
    const chapter = reading.chapterAt(start);
    if (chapter && chapter.charOffset !== lastChapterStart) blocks.push(`■ ${chapter.text}`);
    lastChapterStart = chapter?.charOffset;
    blocks.push(linesOf(text, note && t('highlights.noteLine', { note })));
  }
  return `${blocks.join('\n\n')}\n`;
}
