import { useEffect, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { Direction } from '@/engine/book/pageFinder';
import type { SessionState } from '@/engine/book/session';
import { lineText, type Page } from '@/engine/layout/page';
import { PICTURE_PLACEHOLDER } from '@/engine/notation/sectionWriter';
import { t } from '@/lib/i18n/strings';
import { afterDrawing } from '@/lib/reading/afterDrawing';
import type { Settings } from '@/lib/settings/schema';
import type { PagePainter } from '@/paint/pagePainter';
import { useSlide } from '../../hooks/useSlide';
import { SlidingPage } from './SlidingPage';
import { TurnGestures } from './TurnGestures';

interface Props {
  state: SessionState;
  painter: PagePainter;
  settings: Settings;
  width: number;
  height: number;
  onTurn(direction: Direction): void;
  onMenu(): void;
}

function spokenText(page: Page | null): string {
  const text = page?.lines.map(lineText).join('');
  return text || (page?.pictures.length ? PICTURE_PLACEHOLDER : t('reader.blankPage'));
}

/** The page and its two neighbours, with the taps, swipes and screen-reader actions that turn them. */
export function Pager({ state, painter, settings, width, height, onTurn, onMenu }: Props) {
  const { current, next, previous, turns } = state;
  const slide = useSlide(turns, settings.animSpeedMs);
  const { position } = slide;
  // Setting gestures up takes as long as painting the page, and no finger is on it in its first frame.
  const [hasBeenShown, setHasBeenShown] = useState(false);
  useEffect(() => void afterDrawing().then(() => setHasBeenShown(true)), []);

  const act = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) =>
    actionName === 'next' || actionName === 'previous' ? onTurn(actionName) : onMenu();

  return (
    <View
      testID="page-text"
      accessible
      role="document"
      aria-label={spokenText(current)}
      accessibilityLanguage="ja"
      accessibilityActions={[
        { name: 'next', label: t('reader.nextPage') },
        { name: 'previous', label: t('reader.previousPage') },
        { name: 'activate', label: t('reader.menu') },
      ]}
      onAccessibilityAction={act}
      style={styles.pager}
    >
      {/* Three views take turns, so a page keeps its canvas as it slides in and out. */}
      {[0, 1, 2].map((view) => {
        const step = ((((view - turns + 1) % 3) + 3) % 3) - 1;
        const page = [previous, current, next][step + 1];
        return (
          <SlidingPage key={view} turns={turns + step} {...{ position, painter, page, width, height }} />
        );
      })}
      {hasBeenShown && <TurnGestures {...{ state, settings, slide, width, onTurn, onMenu }} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
