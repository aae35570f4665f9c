import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { SheetBody } from './SheetBody';
import { AppText } from './AppText';

interface Props {
  title: string;
  /** Whether the title is a book's, and so set in Mincho. */
  ofBook?: boolean;
  hint?: string;
  children: ReactNode;
  /** A pull down, a tap outside, Android's back button or Escape. */
  onDismiss: () => void;
}

/** Asks or tells something over the whole screen, for as long as it is mounted. */
export function Sheet({ title, ofBook = false, hint, children, onDismiss }: Props) {
  const tones = useTones();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: tones.veil }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-outside"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onDismiss}
          style={[styles.fill, styles.foot, { paddingTop: top + GAP.x2 }]}
        >
          <SheetBody onDismiss={onDismiss}>
            <View style={styles.titles}>
              <AppText kind={ofBook ? 'book' : 'title'} role="heading" numberOfLines={5}>
                {title}
              </AppText>
              {!!hint && <AppText tone="inkBody">{hint}</AppText>}
            </View>
            {children}
          </SheetBody>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  titles: { gap: GAP.x1, paddingHorizontal: GAP.x1, paddingBottom: GAP.x1 },
});
