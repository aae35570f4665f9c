import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Region } from '@/engine/layout/geometry';
import { t } from '@/lib/i18n/strings';
import { useObserved } from '@/lib/observable';
import type { OpenReading } from '@/lib/reading/openReading';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Tappable } from '@/shared/components/Tappable';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

/** In place of the header while a search's matches are marked. The next one lies to the left, as the pages do. */
export function MatchStepper({ reading, search, header }: OpenReading & { header: Region }) {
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

  const count = { number: index + 1, total: matches.length };
  const place = { left: header.x, width: header.width, top: header.y };
  return (
    <TouchBarrier style={[styles.bar, place]}>
      <View style={[styles.pill, { backgroundColor: surface, borderColor: edge }]} />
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
  bar: { position: 'absolute', marginTop: -GAP.x1, flexDirection: 'row', paddingHorizontal: GAP.x2 },
  // Lower than the buttons' touch targets, so that it stays clear of the text.
  pill: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: GAP.x2,
    right: GAP.x2,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.round,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP.x2, paddingHorizontal: GAP.x2 },
  query: { flex: 1, fontSize: 15 },
});
