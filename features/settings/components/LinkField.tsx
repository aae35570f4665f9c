import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/Tappable';
import { Field } from './Field';

interface Props {
  label: string;
  /** Undefined until it is known. */
  value: string | undefined;
  screen: Href;
}

/** A row that shows a value, and leads to the screen that deals with it. */
export function LinkField({ label, value, screen }: Props) {
  return (
    <Tappable aria-label={value ? `${label}, ${value}` : label} onPress={() => router.navigate(screen)}>
      <Field
        label={label}
        beside={
          <>
            <AppText tone="inkQuiet" numberOfLines={1} style={styles.value}>
              {value}
            </AppText>
            <Icon name="chevron-right" size={18} tone="inkFaint" />
          </>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%', flexShrink: 0 },
});
