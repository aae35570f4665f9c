import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';
import { followGrowth, type Work } from '@/lib/library/work';
import { findWork, useWork } from '@/lib/library/works';
import { useObserved } from '@/lib/observable';
import { listShape } from '@/lib/storage/listShape';
import { StoredRecord } from '@/lib/storage/storedRecord';

export const MAX_LABEL_LENGTH = 40;

const bookmarkSchema = z.object({
  id: z.uuid(),
  workId: z.uuid(),
  charOffset: z.number().int().nonnegative(),
  /** Null when the page index had not reached the place. */
  pageAtSave: z.number().int().nullable(),
  /** Empty until the reader names it. */
  label: z.string(),
  snippet: z.string(),
  createdAt: z.iso.datetime(),
  auto: z.boolean(),
  /** How much of the work's `growth` the offset includes, so that growing never has to rewrite bookmarks. */
  growthSeen: z.number().int().nonnegative(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
export type BookmarkedPlace = Pick<Bookmark, 'charOffset' | 'pageAtSave' | 'snippet'>;

const list = listShape(bookmarkSchema);
const records = new Map<string, StoredRecord<readonly Bookmark[]>>();

function withOneAutomatic(bookmarks: readonly Bookmark[]): readonly Bookmark[] {
  const newest = bookmarks.find((bookmark) => bookmark.auto);
  return bookmarks.filter((bookmark) => !bookmark.auto || bookmark === newest);
}

function recordOf(workId: string): StoredRecord<readonly Bookmark[]> {
  let record = records.get(workId);
  if (!record) {
    record = new StoredRecord(`bookmarks:${workId}`, {
      ...list,
      merge: (stored, current) => withOneAutomatic(list.merge(stored, current)),
    });
    records.set(workId, record);
  }
  return record;
}

function inReadingOrder(bookmarks: readonly Bookmark[], growth: Work['growth'] = []): Bookmark[] {
  return bookmarks
    .map((bookmark) => ({
      ...bookmark,
      charOffset: followGrowth(bookmark.charOffset, growth.slice(bookmark.growthSeen)),
    }))
    .sort((a, b) => Number(b.auto) - Number(a.auto) || a.charOffset - b.charOffset);
}

/** The automatic bookmark first, then the others in reading order. */
export async function loadBookmarks(workId: string): Promise<Bookmark[]> {
  const record = recordOf(workId);
  await record.load();
  return inReadingOrder(record.state.get(), findWork(workId)?.growth);
}

/** The same list as `loadBookmarks`, kept up to date. Empty until it has been read. */
export function useBookmarks(workId: string): Bookmark[] {
  const record = recordOf(workId);
  useEffect(() => void record.load(), [record]);
  const bookmarks = useObserved(record.state);
  const growth = useWork(workId)?.growth;
  return useMemo(() => inReadingOrder(bookmarks, growth), [bookmarks, growth]);
}

function add(workId: string, place: BookmarkedPlace, auto: boolean): Promise<boolean> {
  const bookmark: Bookmark = {
    ...place,
    id: randomUUID(),
    workId,
    label: '',
    createdAt: new Date().toISOString(),
    auto,
    growthSeen: findWork(workId)?.growth.length ?? 0,
  };
  return recordOf(workId).update((bookmarks) => withOneAutomatic([bookmark, ...bookmarks]));
}

/** Like every change here, it resolves to whether it was stored. A failure has already been shown. */
export function addBookmark(workId: string, place: BookmarkedPlace): Promise<boolean> {
  return add(workId, place, false);
}

export function replaceAutoBookmark(workId: string, place: BookmarkedPlace): Promise<boolean> {
  return add(workId, place, true);
}

export function renameBookmark(workId: string, id: string, name: string): Promise<boolean> {
  const label = Array.from(name.trim()).slice(0, MAX_LABEL_LENGTH).join('');
  return recordOf(workId).update((bookmarks) =>
    bookmarks.map((bookmark) => (bookmark.id === id ? { ...bookmark, label } : bookmark)),
  );
}

export function deleteBookmark(workId: string, id: string): Promise<boolean> {
  return recordOf(workId).update((bookmarks) => bookmarks.filter((bookmark) => bookmark.id !== id));
}
