import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { useObserved } from '@/lib/observable';
import type { OpenReading } from '@/lib/reading/openReading';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Tappable } from '@/shared/components/Tappable';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { CORNER, GAP, TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { fitPill, paperRoundText } from '../../lib/marginRoom';

const HEIGHT = 32;

/** In place of the header while a search's matches are marked. The next one lies to the left, as the pages do. */
export function MatchStepper({ reading, search, areas }: OpenReading & { areas: ScreenAreas }) {
  const { surface, edge } = useTones();
  const coverLastTouch = useCoverLastTouch();
  const shown = useObserved(search);
  if (!shown?.matches.length) return null;
  const { query, matches, index } = shown;

  function visit(other: number) {
    search.set({ query, matches, index: other });
    reading.goToPosition(matches[other].start);
  }
  function close() {
    coverLastTouch();
    search.set(null);
  }

  const count = { number: formatNumber(index + 1), total: formatNumber(matches.length) };
  const { safe } = areas;
  const { height, inset } = fitPill(HEIGHT, paperRoundText(areas).above);
  // The buttons' touch targets are higher than the pill, and reach past it on both sides.
  const overhang = (TOUCH_TARGET - height) / 2;
  const place = { left: safe.x, width: safe.width, top: safe.y + inset - overhang };
  return (
    <TouchBarrier style={[styles.bar, place]}>
      <View
        testID="margin-pill"
        style={[styles.pill, { top: overhang, height, backgroundColor: surface, borderColor: edge }]}
      />
      <IconButton
        icon="chevron-left"
        label={t('matches.next')}
        disabled={index === matches.length - 1}
        onPress={() => visit(index + 1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('matches.previous')}
        disabled={index === 0}
        onPress={() => visit(index - 1)}
      />
      <Tappable
        aria-label={t('matches.showAll', { query, ...count })}
        onPress={() => router.navigate('/search')}
        style={styles.summary}
      >
        <AppText kind="book" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.query}>
          {query}
        </AppText>
        <AppText kind="detail" tone="inkQuiet" maxFontSizeMultiplier={1.4}>
          {`${count.number} / ${count.total}`}
        </AppText>
      </Tappable>
      <IconButton icon="x" size={20} label={t('matches.close')} onPress={close} />
    </TouchBarrier>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', flexDirection: 'row', paddingHorizontal: GAP.x2 },
  pill: {
    position: 'absolute',
    left: GAP.x2,
    right: GAP.x2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.round,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.x2, paddingHorizontal: GAP.x2 },
  query: { flex: 1, fontSize: 15 },
});
