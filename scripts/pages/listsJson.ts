import type { Book } from '../../engine/book/book';
import type { Pagination } from '../../engine/book/pagination';
import { textIn } from '../../engine/book/passages';
import { searchBook } from '../../engine/book/search';
import type { TextRange } from '../../engine/layout/page';

export function headingsJson({ headings, index }: Pagination): object {
  return {
    headings: headings
      .filter(({ isInferred }) => !isInferred)
      .map(({ level, text, charOffset }) => ({ level, text, page: index.pageOf(charOffset) })),
    chapters: headings
      .filter(({ isInferred }) => isInferred)
      .map(({ text, charOffset }) => ({ text, page: index.pageOf(charOffset) })),
  };
}

export async function matchesJson(book: Book, { index }: Pagination, query: string): Promise<object[]> {
  const matches: TextRange[] = [];
  await searchBook(book, query, (found) => matches.push(...found));
  const listed = [];
  for (const match of matches)
    listed.push({ text: await textIn(book, match), page: index.pageOf(match.start) });
  return listed;
}
