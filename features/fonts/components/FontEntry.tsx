import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { GAP, LIST_ROW } from '@/theme/measures';

interface Props {
  name: string;
  detail: string;
  chosen: boolean;
  onChoose: () => void;
  /** A bundled font has none. */
  onDelete?: () => void;
}

export function FontEntry({ name, detail, chosen, onChoose, onDelete }: Props) {
  return (
    <View style={styles.entry}>
      <Tappable role="radio" aria-label={name} aria-checked={chosen} onPress={onChoose} style={styles.choice}>
        <Icon name={chosen ? 'check-circle' : 'circle'} tone={chosen ? 'vermilion' : 'inkFaint'} />
        <View style={styles.about}>
          <AppText numberOfLines={2}>{name}</AppText>
          <AppText kind="detail" tone="inkQuiet">
            {detail}
          </AppText>
        </View>
      </Tappable>
      {onDelete && (
        <IconButton
          icon="trash-2"
          size={20}
          tone="inkQuiet"
          label={t('fonts.deleteNamed', { name })}
          onPress={onDelete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', paddingRight: GAP.x1 },
  choice: { ...LIST_ROW, flex: 1, paddingRight: 0 },
  about: { flex: 1 },
});
