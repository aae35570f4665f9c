import { StyleSheet } from 'react-native';
import type { Heading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { GAP, LIST_ROW } from '@/theme/measures';

interface Props {
  heading: Heading;
  /** Null until the page index reaches it. */
  page: number | null;
  /** Whether the reader's place is under this heading. */
  current: boolean;
  onPress: () => void;
}

export function HeadingEntry({ heading: { level, text }, page, current, onPress }: Props) {
  return (
    <Tappable
      aria-label={page === null ? text : `${text}, ${t('common.page', { page })}`}
      accessibilityHint={t(`headings.level${level}`)}
      aria-selected={current}
      onPress={onPress}
      style={[styles.entry, { paddingLeft: GAP.x4 * level }]}
    >
      <AppText
        kind="book"
        tone={current ? 'vermilion' : 'inkStrong'}
        numberOfLines={3}
        style={[styles.text, level === 1 && styles.large]}
      >
        {text}
      </AppText>
      <AppText kind="detail" tone={current ? 'vermilion' : 'inkQuiet'}>
        {page ?? '…'}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: LIST_ROW,
  text: { flex: 1 },
  large: { fontWeight: '600' },
});
