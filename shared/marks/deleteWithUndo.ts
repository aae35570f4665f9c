import type { Bookmark, Highlight } from '@/lib/bookmarks/schema';
import type { Library } from '@/lib/library/library';

export function deleteBookmarks({ bookmarks, notices }: Library, workId: string, deleted: Bookmark[]): void {
  for (const { id } of deleted) void bookmarks.remove(workId, id);
  const run = (): void => deleted.forEach((bookmark) => void bookmarks.putBack(workId, bookmark));
  notices.show({ key: 'bookmarks.deleted', action: { label: 'common.undo', run } });
}

export function deleteHighlight({ highlights, notices }: Library, workId: string, deleted: Highlight): void {
  void highlights.remove(workId, deleted.id);
  const run = (): void => void highlights.putBack(workId, deleted);
  notices.show({ key: 'highlights.deleted', action: { label: 'common.undo', run } });
}
