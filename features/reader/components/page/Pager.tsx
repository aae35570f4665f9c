import { StyleSheet, View } from 'react-native';
import type { SessionState } from '@/engine/book/session';
import { PICTURE_PLACEHOLDER } from '@/engine/notation/sectionWriter';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import type { PagePainter } from '@/paint/pagePainter';
import type { PageTouches } from '../../hooks/usePageTouches';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { useSlide } from '../../hooks/useSlide';
import type { PageAction } from '../../lib/pageActions';
import { MarkedPage, type PageMarks } from './MarkedPage';
import { PageGestures } from './PageGestures';
import { SlidingPage } from './SlidingPage';

interface Props {
  state: SessionState;
  painter: PagePainter;
  settings: Settings;
  areas: ScreenAreas;
  marks: PageMarks;
  touches: PageTouches;
  actions: PageAction[];
}

/** The page and its two neighbours, with the gestures and screen-reader actions that work on them. */
export function Pager({ state, painter, settings, areas, marks, touches, actions }: Props) {
  const { current, next, previous, turns, pageText } = state;
  const { width } = areas;
  // A new session counts its turns from 0 again, which is no reason to slide.
  const slide = useSlide(turns, state.moves > 0 ? settings.animSpeedMs : 0);

  return (
    <View
      testID="page-text"
      accessible
      role="document"
      aria-label={pageText || (current?.pictures.length ? PICTURE_PLACEHOLDER : t('reader.blankPage'))}
      accessibilityLanguage="ja"
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      style={styles.pager}
    >
      {/* Three views take turns, so a page keeps its canvas as it slides in and out. */}
      {[0, 1, 2].map((view) => {
        const step = ((((view - turns + 1) % 3) + 3) % 3) - 1;
        return (
          <SlidingPage
            key={view}
            page={[previous, current, next][step + 1]}
            turns={turns + step}
            turnsInView={slide.turnsInView}
            width={width}
          >
            {(page) => <MarkedPage {...{ page, painter, areas }} {...marks} showRuby={settings.showRuby} />}
          </SlidingPage>
        );
      })}
      <PageGestures {...{ state, settings, slide, width, touches }} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
