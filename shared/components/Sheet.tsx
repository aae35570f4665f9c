import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from '@/shared/surface/DoubleTapGuard';
import { TopLayer } from '@/shared/surface/TopLayer';
import { useStepBack } from '@/shared/surface/useStepBack';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { AppText } from './AppText';
import { SheetBody } from './SheetBody';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  /** Whether the title is a book's, and so set in Mincho. */
  ofBook?: boolean;
  hint?: string;
  /** They are drawn outside the screen that mounts the sheet, so they cannot use its navigation hooks. */
  children: ReactNode;
  /** A pull down, a tap outside, Android's back button or Escape. */
  onDismiss: () => void;
}

/** Asks or tells something over the whole screen. It waits unseen while another screen covers its own. */
export function Sheet(props: Props) {
  return useIsFocused() && <ShownSheet {...props} />;
}

function ShownSheet({ title, ofBook = false, hint, children, onDismiss }: Props) {
  const tones = useTones();
  const { top } = useSafeAreaInsets();
  useStepBack(onDismiss);
  useDoubleTapGuard(title);
  useAnnouncement(title);
  // The keyboard of a field underneath would hide the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <TopLayer>
      {/* A flattened view would not get VoiceOver's escape gesture. */}
      <View
        collapsable={false}
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        aria-label={title}
        style={[styles.fill, { backgroundColor: tones.veil }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="sheet-outside"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          testID="above-keyboard"
          behavior="padding"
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
      </View>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  titles: { gap: GAP.x1, paddingHorizontal: GAP.x1, paddingBottom: GAP.x1 },
});
