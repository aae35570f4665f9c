import { useEffect, useEffectEvent, useState } from 'react';
import type { ReadingSession } from '@/engine/book/session';
import type { PageGeometry } from '@/engine/layout/geometry';
import { useIsInForeground } from '@/lib/device/useIsInForeground';
import { offerReading } from '@/lib/reading/openReading';
import type { ReadingFonts } from '@/lib/reading/readingFonts';
import { openSession, type TextSettings } from '../lib/openSession';
import { PlaceKeeper } from '../lib/placeKeeper';

interface Options {
  workId: string;
  startAt: number | null;
  fonts: ReadingFonts | null;
  settings: TextSettings;
  geometry: PageGeometry;
  isInFront: boolean;
}

/** Keeps the work open in the current settings, and its place saved. Throws if it cannot be opened. */
export function useSession({
  workId,
  startAt,
  fonts,
  settings,
  geometry,
  isInFront,
}: Options): ReadingSession | null {
  const { encodingMode, autoTcy, showImages } = settings;
  const [keeper] = useState(() => new PlaceKeeper(workId, startAt));
  const [opened, setOpened] = useState<{ session?: ReadingSession; error?: unknown }>({});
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
        setOpened({ session });
      },
      (error) => isWanted && setOpened({ error }),
    );
    return () => {
      isWanted = false;
      session?.close();
    };
  }, [workId, keeper, fonts, encodingMode, autoTcy, showImages]);

  const { session = null, error } = opened;
  // Behind another screen the insets may differ, and no page is seen, so the pages wait.
  useEffect(() => {
    if (isInFront) session?.reshape(geometry);
  }, [session, geometry, isInFront]);
  useEffect(() => (session ? offerReading({ workId, reading: session }) : undefined), [workId, session]);

  const isInForeground = useIsInForeground();
  useEffect(() => (isInForeground ? () => void keeper.putDown() : undefined), [keeper, isInForeground]);

  if (error) throw error;
  return session;
}
