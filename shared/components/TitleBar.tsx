import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { t } from '@/lib/i18n/strings';
import { GAP, THUMB } from '@/theme/measures';
import { IconButton } from './IconButton';
import { AppText } from './AppText';

interface Props {
  title: string;
  subtitle?: string;
  /** Whether the title is a book's, and so set in Mincho. */
  ofBook?: boolean;
  /** One icon button, at the right end. */
  action?: ReactNode;
}

export function TitleBar({ title, subtitle, ofBook = false, action }: Props) {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" size={26} label={t('common.back')} onPress={goBack} />
      <View style={styles.titles}>
        <AppText kind={ofBook ? 'book' : 'title'} role="heading" numberOfLines={1} style={styles.centred}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText kind="detail" tone="inkQuiet" numberOfLines={1} style={styles.centred}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: GAP.x1 },
  titles: { flex: 1, paddingVertical: GAP.x1 },
  action: { minWidth: THUMB },
  centred: { textAlign: 'center' },
});
