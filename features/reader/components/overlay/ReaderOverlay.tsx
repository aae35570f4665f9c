import { router, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { BrightnessControl } from '@/shared/components/BrightnessControl';
import { SheetBody } from '@/shared/components/SheetBody';
import { TitleBar } from '@/shared/components/TitleBar';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { AddBookmarkAction } from './AddBookmarkAction';
import { MenuAction } from './MenuAction';
import { PageControls } from './PageControls';
import { PageShield } from './PageShield';
import { useStepBack } from '@/shared/surface/useStepBack';

interface Props {
  workId: string;
  title: string;
  reading: Reading;
  onClose: () => void;
}

/** The Reader's controls. Nothing dims the page, so that brightness and the slider show their true effect. */
export function ReaderOverlay({ workId, title, reading, onClose }: Props) {
  const tones = useTones();
  const { top, left, right } = useSafeAreaInsets();
  const stepBack = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  useStepBack(stepBack);

  function leaveFor(screen: Href) {
    onClose();
    router.navigate(screen);
  }

  const barColors = { backgroundColor: tones.surface, borderColor: tones.edge };
  return (
    <PageShield>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={stepBack}
        style={StyleSheet.absoluteFill}
      >
        <StatusBar style="auto" />
        <View style={[styles.bar, barColors, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
          <TitleBar ofBook title={title} />
        </View>
        <Pressable role="button" aria-label={t('overlay.close')} onPress={stepBack} style={styles.outside} />
        <SheetBody onDismiss={stepBack}>
          <PageControls reading={reading} onArrive={onClose} />
          <BrightnessControl />
          <View style={[styles.actions, { borderColor: tones.edge }]}>
            <MenuAction icon="list" label={t('headings.title')} onPress={() => leaveFor('/headings')} />
            <MenuAction icon="bookmark" label={t('bookmarks.title')} onPress={() => leaveFor('/bookmarks')} />
            <AddBookmarkAction workId={workId} reading={reading} />
            <MenuAction icon="settings" label={t('settings.title')} onPress={() => leaveFor('/settings')} />
          </View>
        </SheetBody>
      </KeyboardAvoidingView>
    </PageShield>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  outside: { flex: 1, minHeight: GAP.x4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: GAP.x3,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
