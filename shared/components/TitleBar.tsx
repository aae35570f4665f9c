import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { goBack } from '@/lib/navigation';
import { t } from '@/lib/i18n/strings';
import { GAP, TOUCH_TARGET } from '@/theme/measures';
import { IconButton } from './IconButton';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Whether the title is a book's, and so set in Mincho. */
  ofBook?: boolean;
  /** One icon button, at the right end. */
  action?: ReactNode;
}

export function TitleBar({ title, ofBook = false, action }: Props) {
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" size={26} label={t('common.back')} onPress={goBack} />
      <AppText kind={ofBook ? 'book' : 'title'} role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', padding: GAP.x1 },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: TOUCH_TARGET },
});
