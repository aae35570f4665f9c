import { randomUUID } from 'expo-crypto';
import { unitedById } from '@/lib/storage/listShape';
import type { MarkStore } from './markStore';
import { clipped, MAX_LABEL_LENGTH, type Bookmark, type BookmarkedPlace } from './schema';

function newBookmark({ charOffset, pageAtSave, snippet }: BookmarkedPlace, auto: boolean): Bookmark {
  return {
    id: randomUUID(),
    charOffset,
    pageAtSave,
    snippet,
    label: '',
    createdAt: new Date().toISOString(),
    auto,
  };
}

/** Each change resolves to whether it was stored. A failure has already been shown. */
export class Bookmarks {
  constructor(private readonly marks: MarkStore) {}

  /** The automatic bookmark first, then the others in reading order. */
  async load(workId: string): Promise<readonly Bookmark[]> {
    return (await this.marks.of(workId)).bookmarks;
  }

  add(workId: string, place: BookmarkedPlace): Promise<boolean> {
    return this.putBack(workId, newBookmark(place, false));
  }

  replaceAutomatic(workId: string, place: BookmarkedPlace): Promise<boolean> {
    return this.putBack(workId, newBookmark(place, true));
  }

  /** A name makes the automatic bookmark an ordinary one, which is never replaced. */
  rename(workId: string, id: string, name: string): Promise<boolean> {
    const label = clipped(name, MAX_LABEL_LENGTH);
    const renamed = (bookmark: Bookmark): Bookmark => ({
      ...bookmark,
      label,
      auto: bookmark.auto && label === '',
    });
    return this.marks.change(workId, ({ bookmarks }) => ({
      bookmarks: bookmarks.map((bookmark) => (bookmark.id === id ? renamed(bookmark) : bookmark)),
    }));
  }

  remove(workId: string, id: string): Promise<boolean> {
    return this.marks.change(workId, ({ bookmarks }) => ({
      bookmarks: bookmarks.filter((bookmark) => bookmark.id !== id),
    }));
  }

  /** Undoes `remove`. */
  putBack(workId: string, bookmark: Bookmark): Promise<boolean> {
    return this.marks.change(workId, ({ bookmarks }) => ({ bookmarks: unitedById([bookmark], bookmarks) }));
  }
}
