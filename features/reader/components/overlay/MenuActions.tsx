import type { Href } from 'expo-router';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { AddBookmarkAction } from './AddBookmarkAction';
import { MenuAction } from './MenuAction';

interface Props {
  workId: string;
  reading: Reading;
  onLeaveFor: (screen: Href) => void;
  onQuickPane: () => void;
  style: StyleProp<ViewStyle>;
}

export function MenuActions({ workId, reading, onLeaveFor, onQuickPane, style }: Props) {
  return (
    <View style={[styles.actions, style]}>
      <MenuAction icon="list" label={t('headings.title')} onPress={() => onLeaveFor('/headings')} />
      <MenuAction icon="bookmark" label={t('overlay.bookmarks')} onPress={() => onLeaveFor('/bookmarks')} />
      <AddBookmarkAction workId={workId} reading={reading} />
      <MenuAction icon="type" label={t('overlay.display')} onPress={onQuickPane} />
      <MenuAction icon="settings" label={t('settings.title')} onPress={() => onLeaveFor('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
});
