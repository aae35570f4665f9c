import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';

interface Props {
  icon: IconName;
  label: string;
  /** Shows in the accent that the action has been carried out. */
  done?: boolean;
  onPress: () => void;
}

export function MenuAction({ icon, label, done = false, onPress }: Props) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={22} tone={done ? 'vermilion' : 'inkStrong'} />
      <AppText kind="tag" tone={done ? 'vermilion' : 'inkBody'}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    minWidth: '16%',
    alignItems: 'center',
    gap: GAP.x1,
    paddingVertical: GAP.x1,
  },
});
