import { wasEverSetAside, type KeyValueStore } from '@/lib/storage/keyValueStore';

export const FORMAT_ONE_KEYS = {
  works: 'works',
  places: 'places',
  bookmarksOf: (workId: string): string => `bookmarks:${workId}`,
};

/** Whether format 1 names books that the catalogue does not. */
export async function hasUnmigratedWorks(values: KeyValueStore): Promise<boolean> {
  return (
    (await values.getItem(FORMAT_ONE_KEYS.works)) !== null || wasEverSetAside(values, FORMAT_ONE_KEYS.works)
  );
}
