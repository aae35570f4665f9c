import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Direction } from '@/engine/book/reading';
import type { ReadingSession } from '@/engine/book/session';
import { holds, type PagePicture } from '@/engine/layout/page';
import { glyphAt, pictureAt, type PagePoint } from '@/engine/layout/pagePositions';
import type { Highlight } from '@/lib/bookmarks/schema';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { pictureZoomedAt, zoneAt } from '../lib/tapZones';
import type { TextSelector } from '../lib/textSelector';

/** What can be opened over the page. */
export type PageCover =
  { kind: 'menu' } | { kind: 'picture'; picture: PagePicture } | { kind: 'highlight'; id: string };

export interface PageTouches {
  onTurn(direction: Direction): void;
  onTap(point: PagePoint): void;
  /** A long press, the moves of that finger, and its lifting. */
  onHold(point: PagePoint): void;
  onHeldMove(point: PagePoint): void;
  onHeldLift(point: PagePoint, isFinished: boolean): void;
}

interface Options {
  session: ReadingSession;
  selector: TextSelector;
  highlights: readonly Highlight[];
  settings: Settings;
  width: number;
  open(cover: PageCover): void;
}

/** What each touch on the page does. */
export function usePageTouches({
  session,
  selector,
  highlights,
  settings,
  width,
  open,
}: Options): PageTouches {
  return useMemo(() => {
    async function onTurn(direction: Direction): Promise<void> {
      const hasTurned = await session.turn(direction);
      if (!hasTurned && direction === 'next') AccessibilityInfo.announceForAccessibility(t('note.lastPage'));
    }

    function onTap(point: PagePoint): void {
      const page = session.getState().current;
      if (!page) return;
      if (selector.selection.get()) return selector.clear();
      const picture = pictureZoomedAt(page, point);
      if (picture) return open({ kind: 'picture', picture });
      const glyph = glyphAt(page, point);
      // Of two that overlap, the later may lie wholly inside the other.
      const highlight = glyph && highlights.findLast((candidate) => holds(candidate, glyph.start));
      if (highlight) return open({ kind: 'highlight', id: highlight.id });
      const zone = zoneAt(point.x, width, settings);
      if (zone === 'menu') open({ kind: 'menu' });
      else void onTurn(zone);
    }

    function onHeldLift(point: PagePoint, isFinished: boolean): void {
      if (selector.release() || !isFinished) return;
      const page = session.getState().current;
      const picture = page && pictureAt(page, point);
      if (picture) open({ kind: 'picture', picture });
      else onTap(point);
    }

    return {
      onTurn,
      onTap,
      onHold: (point) => void selector.holdAt(point),
      onHeldMove: (point) => selector.dragTo(point),
      onHeldLift,
    };
  }, [session, selector, highlights, settings, width, open]);
}
