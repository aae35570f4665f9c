import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReadingSession } from '@/engine/book/session';
import { PageKeys } from '@/lib/device/PageKeys';
import { useBookmarks, useHighlights } from '@/lib/library/context';
import type { Work } from '@/lib/library/records';
import { useObserved } from '@/lib/observable';
import { useSharedReading } from '@/lib/reading/openReading';
import type { Settings } from '@/lib/settings/schema';
import type { PagePainter } from '@/paint/pagePainter';
import { HighlightSheet } from '@/shared/marks/HighlightSheet';
import { RunningLines } from '@/shared/page/RunningLines';
import { usePageTouches, type PageCover } from '../../hooks/usePageTouches';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { pageActions } from '../../lib/pageActions';
import { TextSelector } from '../../lib/textSelector';
import { FooterLinks } from '../margins/FooterLinks';
import { MatchStepper } from '../margins/MatchStepper';
import { ReaderOverlay } from '../overlay/ReaderOverlay';
import { PictureViewer } from '../picture/PictureViewer';
import { SelectionTools } from '../selection/SelectionTools';
import { CountingLine } from './CountingLine';
import { Pager } from './Pager';

interface Props {
  work: Work;
  /** One that has a page, or has failed. */
  session: ReadingSession;
  painter: PagePainter;
  settings: Settings;
  areas: ScreenAreas;
  isInFront: boolean;
}

/** An open work: its pages, what stands in their margins, and whatever has been opened over them. */
export function OpenPages({ work, session, painter, settings, areas, isInFront }: Props) {
  const { id: workId, title } = work;
  const { width, safe, header, footer } = areas;
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const openReading = useSharedReading(workId, session);
  const selector = useMemo(() => new TextSelector(session), [session]);
  useEffect(() => selector.followPages(), [selector]);
  const bookmarks = useBookmarks(workId);
  const highlights = useHighlights(workId);
  const search = useObserved(openReading.search);
  const selection = useObserved(selector.selection);
  const marks = { bookmarks, highlights, search, selection };

  const [cover, setCover] = useState<PageCover | null>(null);
  const onClose = () => setCover(null);
  const touches = usePageTouches({ session, selector, highlights, settings, width, open: setCover });
  const { onTurn } = touches;

  const page = state.current;
  if (state.error || !page) throw state.error;
  const actions = pageActions(page, { selector, highlights, onTurn, open: setCover });
  return (
    <>
      {/* A flattened view would remount its children, the pages' canvases too, each time that it is hidden. */}
      <View testID="pages" collapsable={false} aria-hidden={cover !== null} style={styles.pages}>
        <Pager {...{ state, painter, settings, areas, marks, touches, actions }} />
        <RunningLines {...{ title, state, settings, header, footer }} />
        {state.totalPages === null && <CountingLine fraction={state.indexed} bottom={safe.y + safe.height} />}
        <MatchStepper {...openReading} areas={areas} />
        {!cover && <FooterLinks workId={workId} reading={session} areas={areas} />}
      </View>
      {isInFront && !cover && (
        <>
          <PageKeys
            onNext={() => onTurn('next')}
            onPrevious={() => onTurn('previous')}
            onMenu={() => setCover({ kind: 'menu' })}
          />
          {selection && <SelectionTools {...{ openReading, selector, selection, page, safe }} />}
        </>
      )}
      {isInFront && cover?.kind === 'menu' && (
        <ReaderOverlay workId={workId} title={title} reading={session} onClose={onClose} />
      )}
      {isInFront && cover?.kind === 'picture' && <PictureViewer picture={cover.picture} onClose={onClose} />}
      {cover?.kind === 'highlight' && (
        <HighlightSheet workId={workId} highlightId={cover.id} onClose={onClose} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1 },
});
