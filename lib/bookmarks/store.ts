import { forwarded } from '@/lib/library/forwarded';
import type { BookmarkedPlace } from './schema';
export { useBookmarks } from '@/lib/library/context';
export { MAX_LABEL_LENGTH, type Bookmark } from './schema';
export const loadBookmarks = (w: string) => forwarded.library.bookmarks.load(w);
export const addBookmark = (w: string, p: BookmarkedPlace) => forwarded.library.bookmarks.add(w, p);
export const replaceAutoBookmark = (w: string, p: BookmarkedPlace) =>
  forwarded.library.bookmarks.replaceAutomatic(w, p);
export const renameBookmark = (w: string, id: string, n: string) =>
  forwarded.library.bookmarks.rename(w, id, n);
export const deleteBookmark = (w: string, id: string) => forwarded.library.bookmarks.remove(w, id);
