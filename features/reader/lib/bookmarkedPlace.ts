import type { Reading } from '@/engine/book/reading';
import type { Bookmark } from '@/lib/bookmarks/schema';

/** What a bookmark keeps of the reader's place. */
export async function bookmarkedPlace(
  reading: Reading,
): Promise<Pick<Bookmark, 'charOffset' | 'pageAtSave' | 'snippet'>> {
  const { place, pageNumber } = reading.getState();
  // The place is worth keeping even when its text cannot be read just now.
  const snippet = await reading.snippetAt(place).catch(() => '');
  return { charOffset: place, pageAtSave: pageNumber, snippet };
}
