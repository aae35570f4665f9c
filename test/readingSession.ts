import { ReadingSession } from '../engine/book/session';
import { bookOf, partsOf, shapeOf } from './typeset';

/** A real session on a text, laid out in 10 lines of 20 cells unless `layout` says otherwise. */
export function startSession(text: string, place = 0, layout = {}) {
  return new ReadingSession(bookOf(partsOf([text])).book, {
    place,
    shape: shapeOf(layout),
    savedIndex: null,
    saveIndex: () => {},
    afterDrawing: async () => {},
  });
}
