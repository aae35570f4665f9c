import { useEffect, useEffectEvent, useState } from 'react';
import type { ReadingSession } from '@/engine/book/session';
import type { PageGeometry } from '@/engine/layout/geometry';
import { useIsInForeground } from '@/lib/device/useIsInForeground';
import { useLibrary } from '@/lib/library/context';
import type { Work } from '@/lib/library/records';
import { Observable, useObserved } from '@/lib/observable';
import { afterDrawing } from '@/lib/reading/afterDrawing';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import { openSession, type TextOptions } from '../lib/openSession';
import { PlaceKeeper } from '../lib/placeKeeper';

interface Options {
  work: Work;
  startAt: number | null;
  fonts: ReadingFonts | null;
  settings: Omit<TextOptions, 'encodingMode'>;
  geometry: PageGeometry;
}

/** Keeps the work open in the current settings, and its place saved. Throws if it cannot be opened. */
export function useSession({ work, startAt, fonts, settings, geometry }: Options): ReadingSession | null {
  const library = useLibrary();
  const { id: workId, encodingMode, edition } = work;
  const { autoTcy, showImages } = settings;

  const [keeper] = useState(() => new PlaceKeeper(library, work, startAt));
  // React renders a change of a store at once. A change of state would leave an empty frame before the page.
  const [opened] = useState(() => new Observable<{ session?: ReadingSession; error?: unknown }>({}));
  const startIn = useEffectEvent(({ typefaces, fontKey }: ReadingFonts) => ({
    place: keeper.placeIn(work),
    shape: { geometry, measure: typefaces.measure, fontKey },
  }));

  useEffect(() => {
    if (!fonts) return;
    let isWanted = true;
    let session: ReadingSession | undefined;
    openSession(library, workId, { encodingMode, autoTcy, showImages }, fonts, () => startIn(fonts)).then(
      (started) => {
        if (!isWanted) return started.close();
        keeper.follow((session = started));
        // The former session's page stays on screen until this one has a page, or has failed.
        const stop = started.subscribe(() => {
          stop();
          opened.set({ session });
          if (started.getState().current) void afterDrawing().then(() => library.works.markOpened(workId));
        });
      },
      (error) => isWanted && opened.set({ error }),
    );
    return () => {
      isWanted = false;
      session?.close();
    };
  }, [library, workId, edition, encodingMode, autoTcy, showImages, fonts, keeper, opened]);

  const { session = null, error } = useObserved(opened);
  useEffect(() => session?.reshape(geometry), [session, geometry]);

  const isInForeground = useIsInForeground();
  useEffect(() => (isInForeground ? () => void keeper.leave() : undefined), [keeper, isInForeground]);

  if (error) throw error;
  return session;
}
