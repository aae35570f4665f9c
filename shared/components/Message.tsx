import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GAP } from '@/theme/measures';
import { Icon, type IconName } from './Icon';
import { AppText } from './AppText';

/** A lower window has room for the words alone. */
const LEAST_HEIGHT_FOR_FIGURE = 380;

interface Props {
  /** An icon's name, or a picture of the caller's own. */
  figure?: IconName | Exclude<ReactNode, string>;
  title: string;
  /** The cause, or what to do next. */
  hint?: string;
  /** Buttons, or a progress line. */
  children?: ReactNode;
}

/** Fills a screen that is empty, waiting or has failed. */
export function Message({ figure, title, hint, children }: Props) {
  const hasRoom = useWindowDimensions().height >= LEAST_HEIGHT_FOR_FIGURE;
  return (
    <ScrollView contentContainerStyle={styles.message}>
      {hasRoom && !!figure && (
        <View style={styles.figure}>
          {typeof figure === 'string' ? <Icon name={figure as IconName} size={32} tone="inkFaint" /> : figure}
        </View>
      )}
      <AppText kind="title" role="status" style={[styles.centred, styles.title]}>
        {title}
      </AppText>
      {hint && (
        <AppText tone="inkQuiet" style={styles.centred}>
          {hint}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.x3,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x2,
  },
  figure: { marginBottom: GAP.x1 },
  title: { marginHorizontal: GAP.x4 },
  centred: { maxWidth: 420, textAlign: 'center' },
});
