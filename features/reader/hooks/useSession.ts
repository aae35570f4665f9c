import { useEffect, useEffectEvent, useState } from 'react';
import type { ReadingSession } from '@/engine/book/session';
import type { PageGeometry } from '@/engine/layout/geometry';
import { useIsInForeground } from '@/lib/device/useIsInForeground';
import { Observable, useObserved } from '@/lib/observable';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import { openSession, type TextSettings } from '../lib/openSession';
import { PlaceKeeper } from '../lib/placeKeeper';

interface Options {
  workId: string;
  startAt: number | null;
  fonts: ReadingFonts | null;
  settings: TextSettings;
  geometry: PageGeometry;
}

/** Keeps the work open in the current settings, and its place saved. Throws if it cannot be opened. */
export function useSession({ workId, startAt, fonts, settings, geometry }: Options): ReadingSession | null {
  const { encodingMode, autoTcy, showImages } = settings;
  const [keeper] = useState(() => new PlaceKeeper(workId, startAt));
  // React renders a change of a store at once, where one of state would leave an empty frame before the page.
  const [opened] = useState(() => new Observable<{ session?: ReadingSession; error?: unknown }>({}));
  const shapeIn = useEffectEvent(({ typefaces, fontKey }: ReadingFonts) => ({
    geometry,
    measure: typefaces.measure,
    fontKey,
  }));

  useEffect(() => {
    if (!fonts) return;
    let isWanted = true;
    let session: ReadingSession | undefined;
    const start = () => ({ place: keeper.place, shape: shapeIn(fonts) });
    openSession(workId, { encodingMode, autoTcy, showImages }, fonts, start).then(
      (started) => {
        if (!isWanted) return started.close();
        keeper.follow((session = started));
        opened.set({ session });
      },
      (error) => isWanted && opened.set({ error }),
    );
    return () => {
      isWanted = false;
      session?.close();
    };
  }, [workId, keeper, opened, fonts, encodingMode, autoTcy, showImages]);

  const { session = null, error } = useObserved(opened);
  useEffect(() => session?.reshape(geometry), [session, geometry]);

  const isInForeground = useIsInForeground();
  useEffect(() => (isInForeground ? () => void keeper.putDown() : undefined), [keeper, isInForeground]);

  if (error) throw error;
  return session;
}
