import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { IconButton } from '@/shared/components/IconButton';
import { Message } from '@/shared/components/Message';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';
import { CoverTile } from '../components/CoverTile';
import { OpenButtons } from '../components/OpenButtons';
import { Shelf } from '../components/Shelf';
import { useShelf } from '../hooks/useShelf';

export function LibraryView() {
  const works = useShelf();
  return (
    <ScreenFrame>
      <View style={styles.masthead}>
        <AppText kind="display" role="heading" style={styles.title}>
          {t('library.title')}
        </AppText>
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </View>
      {works.length > 0 ? (
        <Shelf works={works} />
      ) : (
        <Message
          figure={<CoverTile title="本" width={84} />}
          title={t('library.empty')}
          hint={t('library.emptyHint')}
        />
      )}
      <OpenButtons />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', padding: GAP.x2, paddingLeft: GAP.x4 },
  title: { flex: 1, marginLeft: GAP.x1 },
});
