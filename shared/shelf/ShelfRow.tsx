import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { Tappable } from '@/shared/components/Tappable';
import { GAP, LIST_ROW, TOUCH_TARGET } from '@/theme/measures';

export const TILE_WIDTH = 44;

interface Props {
  figure: ReactNode;
  title: string;
  subtitle?: string | null;
  author?: string | null;
  /** Whether it is the Library's large first card. */
  raised?: boolean;
  /** The lines under the names. */
  children?: ReactNode;
  onOpen: () => void;
  /** Called by the row's "…" button and by a long press. Without it the row has neither. */
  onShowActions?: () => void;
}

/** The layout of every row of the Library and of a set's contents. */
export function ShelfRow(props: Props) {
  const { figure, title, subtitle, author, raised = false, children, onOpen, onShowActions } = props;
  return (
    <View>
      <Tappable onPress={onOpen} onLongPress={onShowActions} style={[styles.row, raised && styles.raised]}>
        {figure}
        <View style={styles.about}>
          <View style={onShowActions && styles.besideButton}>
            <AppText kind={raised ? 'bookLarge' : 'book'} numberOfLines={raised ? 3 : 2}>
              {title}
            </AppText>
          </View>
          {!!subtitle && (
            <AppText kind="book" numberOfLines={2} style={styles.minor}>
              {subtitle}
            </AppText>
          )}
          {!!author && (
            <AppText kind="book" tone="inkBody" numberOfLines={1} style={styles.minor}>
              {author}
            </AppText>
          )}
          {children}
        </View>
      </Tappable>
      {onShowActions && (
        <IconButton
          icon="more-horizontal"
          tone="inkQuiet"
          size={20}
          label={t('shelf.actions')}
          accessibilityHint={title}
          onPress={onShowActions}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...LIST_ROW, gap: GAP.x4 },
  raised: { paddingVertical: GAP.x4 },
  about: { flex: 1, gap: 2 },
  besideButton: { marginRight: TOUCH_TARGET - GAP.x4 },
  minor: { fontSize: 14, lineHeight: 20 },
  button: { position: 'absolute', top: 2, right: 2 },
});
