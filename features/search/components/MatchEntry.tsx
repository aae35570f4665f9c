import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { NO_EXCERPT, type Excerpt } from '@/engine/book/sentences';
import type { TextRange } from '@/engine/layout/page';
import { t } from '@/lib/i18n/strings';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/Tappable';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

interface Props {
  reading: Reading;
  match: TextRange;
  chapter: string | undefined;
  /** Null until the page index reaches it. */
  page: number | null;
  isCurrent: boolean;
  onPress: () => void;
}

/** Two lines, as most sentences take, so that the list mounts no more rows than it will show. */
const STAND_IN = '\u3000\n\u3000';

/** Only the rows on screen ask for their sentences, so a match itself is just two numbers. */
function useExcerpt(reading: Reading, match: TextRange): Excerpt {
  const [excerpt, setExcerpt] = useState(NO_EXCERPT);
  useEffect(() => {
    let isWanted = true;
    void reading
      .excerptOf(match)
      .catch(() => NO_EXCERPT)
      .then((found) => isWanted && setExcerpt(found));
    return () => {
      isWanted = false;
    };
  }, [reading, match]);
  return excerpt;
}

export function MatchEntry({ reading, match, chapter, page, isCurrent, onPress }: Props) {
  const { before, text, after } = useExcerpt(reading, match);
  const { vermilion } = useTones();
  const pageLabel = page === null ? null : t('common.page', { page });
  const tone = isCurrent ? 'vermilion' : 'inkQuiet';
  return (
    <Tappable
      aria-label={[before + text + after, chapter, pageLabel].filter(Boolean).join(', ')}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.entry}
    >
      <AppText kind="book" tone="inkBody">
        {before}
        <Text style={[styles.match, { color: vermilion }]}>{text || STAND_IN}</Text>
        {after}
      </AppText>
      <View style={styles.place}>
        <AppText kind="detail" tone={tone} numberOfLines={1} style={styles.chapter}>
          {chapter}
        </AppText>
        <AppText kind="detail" tone={tone}>
          {pageLabel ?? '…'}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: { gap: GAP.x1, paddingHorizontal: GAP.x4, paddingVertical: GAP.x3 },
  match: { fontWeight: '700' },
  place: { flexDirection: 'row', gap: GAP.x3 },
  chapter: { flex: 1 },
});
