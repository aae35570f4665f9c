import { useMemo, useSyncExternalStore } from 'react';
import { useObserved } from '@/lib/observable';
import { listShape } from '@/lib/storage/listShape';
import { StoredRecord } from '@/lib/storage/storedRecord';
import { placeSchema, workSchema, type Work } from './work';

const RECENT_PLACES = 16;

/** A page turn writes only this short list, however long the list of works is. */
const placesRecord = new StoredRecord('places', listShape(placeSchema));

function withLatestPlaces(works: readonly Work[]): readonly Work[] {
  const places = new Map(placesRecord.state.get().map((place) => [place.id, place]));
  return works.map((work) => {
    const place = places.get(work.id);
    return place && place.revision > work.revision ? { ...work, ...place } : work;
  });
}

const list = listShape(workSchema);

export const worksRecord = new StoredRecord<readonly Work[]>('works', {
  ...list,
  parse(data) {
    const { value, whole } = list.parse(data);
    return { value: withLatestPlaces(value), whole };
  },
  storable: (works) => works.filter((work) => !work.unsaved),
});

export async function loadWorks(): Promise<void> {
  await placesRecord.load();
  await worksRecord.load();
}

/** Removed works too, most recently opened first. */
export function allWorks(): readonly Work[] {
  return worksRecord.state.get();
}

export function findWork(id: string): Work | null {
  return allWorks().find((work) => work.id === id) ?? null;
}

/** The Library's list, most recently opened first. */
export function useWorks(): readonly Work[] {
  const works = useObserved(worksRecord.state);
  return useMemo(() => works.filter((work) => work.listed), [works]);
}

export function useWork(id: string): Work | null {
  return useSyncExternalStore(worksRecord.state.subscribe, () => findWork(id));
}

function changed(works: readonly Work[], id: string, changes: Partial<Work>): readonly Work[] {
  return works.map((work) => (work.id === id ? { ...work, ...changes } : work));
}

/** Like every change here, it shows at once and resolves to whether it was stored. */
export function changeWork(id: string, changes: Partial<Work>): Promise<boolean> {
  return worksRecord.update((works) => changed(works, id, changes));
}

/** Adds a work in memory alone. It is written once `unsaved` has been cleared. */
export function addUnsavedWork(work: Work): void {
  worksRecord.state.set([{ ...work, unsaved: true }, ...allWorks()]);
}

/** Moves a work to the top of the Library, and saves what reading it has found out. */
export function markOpened(
  id: string,
  found: Partial<Pick<Work, 'encoding' | 'title' | 'author'>> = {},
): Promise<boolean> {
  const opened = { ...found, listed: true, lastOpenedAt: new Date().toISOString() };
  return worksRecord.update((works) => [
    ...works.filter((work) => work.id === id).map((work) => ({ ...work, ...opened })),
    ...works.filter((work) => work.id !== id),
  ]);
}

/** Keeps the record, so that opening the file again brings the work back as it was. */
export function removeFromList(id: string): Promise<boolean> {
  return changeWork(id, { listed: false });
}

export interface Place {
  charOffset: number;
  /** Null while not yet known, which keeps the last known figure. */
  page: number | null;
  totalPages: number | null;
}

/** Cheap enough to call after every page turn. */
export async function recordPlace(id: string, { charOffset, page, totalPages }: Place): Promise<boolean> {
  const work = findWork(id);
  if (!work) return false;
  const lastPage = page ?? work.lastPage;
  const total = totalPages ?? work.totalPages;
  const place = {
    id,
    lastCharOffset: charOffset,
    lastPage,
    // A total from other settings may be less than the new page number.
    totalPages: total !== null && total >= (lastPage ?? 0) ? total : null,
    lastOpenedAt: new Date().toISOString(),
    revision: work.revision + 1,
  };
  worksRecord.state.set(changed(allWorks(), id, place));
  return placesRecord.update((places) =>
    [place, ...places.filter((other) => other.id !== id)].slice(0, RECENT_PLACES),
  );
}
