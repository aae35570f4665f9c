import type { PageGeometry } from '../layout/geometry';
import type { MeasureSideways } from '../layout/metrics';
import type { Page } from '../layout/page';
import { Pacer } from '../pacing';
import { Book, TEXT_ONLY } from './book';
import { Pagination } from './pagination';

/** Lays out the start of a short annotated text, as a book's first page would be. */
export async function firstPageOf(
  text: string,
  geometry: PageGeometry,
  measure: MeasureSideways,
  autoTcy: boolean,
): Promise<Page> {
  const bytes = new TextEncoder().encode(text);
  const part = {
    name: '',
    size: bytes.length,
    charStart: 0,
    read: async () => bytes,
    findPicture: () => null,
  };
  const book = new Book([part], { ...TEXT_ONLY, autoTcy, encodingMode: 'utf8', pacer: new Pacer() });
  return (await new Pagination(book, { geometry, measure, fontKey: '' }).finder.holding(0)).page;
}
