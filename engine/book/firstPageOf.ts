import type { PageGeometry } from '../layout/geometry';
import type { MeasureSideways } from '../layout/metrics';
import type { Page } from '../layout/page';
import { Pacer } from '../pacing';
import { Book } from './book';
import { PageFinder } from './pageFinder';
import { PageIndex } from './pageIndex';
import { Paginator } from './paginator';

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
  const book = new Book([part], {
    encodingMode: 'utf8',
    autoTcy,
    showImages: false,
    canDraw: async () => true,
    onNote() {},
    pacer: new Pacer(),
  });
  return (await new PageFinder(new Paginator(book, geometry, measure), new PageIndex()).holding(0)).page;
}
