import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { NO_MARKS, type Bookmark, type Highlight, type WorkMarks } from '@/lib/bookmarks/schema';
import type { FontFile } from '@/lib/fonts/fonts';
import type { Notice } from '@/lib/notices';
import { useObserved } from '@/lib/observable';
import type { Settings } from '@/lib/settings/schema';
import type { Library } from './library';
import type { Work } from './records';

const LibraryContext = createContext<Library | null>(null);

export function LibraryProvider({ library, children }: { library: Library; children: ReactNode }) {
  return <LibraryContext value={library}>{children}</LibraryContext>;
}

export function useLibrary(): Library {
  const library = useContext(LibraryContext);
  if (!library) throw new Error('useLibrary needs a LibraryProvider above it');
  return library;
}

export function useSettings(): Settings {
  return useObserved(useLibrary().settings.state);
}

/** One value of the settings. A change to any other does not render the caller again. */
export function useSetting<T extends string | number | boolean | null>(pick: (settings: Settings) => T): T {
  const { state } = useLibrary().settings;
  return useSyncExternalStore(state.subscribe, () => pick(state.get()));
}

export function useFontFiles(): readonly FontFile[] {
  return useObserved(useLibrary().fonts.state);
}

/** The toast to show now. */
export function useNotice(): Notice | null {
  const { notices } = useLibrary();
  return useSyncExternalStore(notices.subscribe, notices.current);
}

export function useWork(id: string): Work | null {
  const { shelf, works } = useLibrary();
  return useSyncExternalStore(shelf.subscribe, () => works.find(id));
}

/** Empty until they have been read. */
function useMarks(workId: string): WorkMarks {
  const { shelf, works, marks } = useLibrary();
  const keys = useSyncExternalStore(shelf.subscribe, () => works.find(workId)?.marks);
  const inMemory = useMemo(() => marks.peek(keys ?? []), [marks, keys]);
  const [loaded, setLoaded] = useState<{ keys: readonly string[]; marks: WorkMarks }>();
  useEffect(() => {
    let isCurrent = true;
    if (keys && !inMemory)
      void marks.read(keys).then((read) => isCurrent && setLoaded({ keys, marks: read }));
    return () => void (isCurrent = false);
  }, [marks, keys, inMemory]);
  return inMemory ?? (loaded && loaded.keys === keys ? loaded.marks : NO_MARKS);
}

/** The automatic bookmark first, then the others in reading order. */
export const useBookmarks = (workId: string): readonly Bookmark[] => useMarks(workId).bookmarks;

/** In reading order. */
export const useHighlights = (workId: string): readonly Highlight[] => useMarks(workId).highlights;
