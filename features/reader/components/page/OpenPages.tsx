import { useCallback, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Direction } from '@/engine/book/pageFinder';
import type { ReadingSession } from '@/engine/book/session';
import { usePageKeys } from '@/lib/device/usePageKeys';
import { notify } from '@/lib/notices';
import { useSharedReading } from '@/lib/reading/openReading';
import type { Settings } from '@/lib/settings/schema';
import type { PagePainter } from '@/paint/pagePainter';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { ReaderOverlay } from '../overlay/ReaderOverlay';
import { CountingLine } from './CountingLine';
import { OpeningNotice } from './OpeningNotice';
import { Pager } from './Pager';
import { RunningLines } from '@/shared/page/RunningLines';

interface Props {
  workId: string;
  title: string;
  session: ReadingSession;
  painter: PagePainter;
  settings: Settings;
  areas: ScreenAreas;
  isInFront: boolean;
}

/** An open work: its pages, the lines above and below them, and the overlay when it is called for. */
export function OpenPages({ workId, title, session, painter, settings, areas, isInFront }: Props) {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  useSharedReading(workId, session);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const onMenu = useCallback(() => setMenuOpen(true), []);
  const onTurn = useCallback(
    async (direction: Direction) => {
      if (!(await session.turn(direction)) && direction === 'next') notify({ key: 'lastPage' });
    },
    [session],
  );
  usePageKeys(
    { onNext: () => onTurn('next'), onPrevious: () => onTurn('previous'), onMenu },
    isInFront && !isMenuOpen,
  );

  if (state.error) throw state.error;
  if (!state.current) return <OpeningNotice />;
  const { width, height, header, footer } = areas;
  return (
    <>
      <View style={styles.pages} aria-hidden={isMenuOpen}>
        <Pager {...{ state, painter, settings, width, height, onTurn, onMenu }} />
        <RunningLines {...{ title, state, settings, header, footer }} />
        {state.totalPages === null && (
          <CountingLine fraction={state.indexed} bottom={footer.y + footer.height} />
        )}
      </View>
      {isMenuOpen && isInFront && (
        <ReaderOverlay workId={workId} title={title} reading={session} onClose={() => setMenuOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
