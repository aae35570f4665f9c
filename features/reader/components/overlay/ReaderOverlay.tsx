import { router, type Href } from 'expo-router';
import { useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { BrightnessControl } from '@/shared/components/BrightnessControl';
import { IconButton } from '@/shared/components/IconButton';
import { SheetBody } from '@/shared/components/SheetBody';
import { TitleBar } from '@/shared/components/TitleBar';
import { useDoubleTapGuard } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { useStepBack } from '@/shared/surface/useStepBack';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { MenuActions } from './MenuActions';
import { PageControls } from './PageControls';
import { QuickPane } from './QuickPane';

interface Props {
  workId: string;
  title: string;
  reading: Reading;
  onClose: () => void;
}

/** The Reader's menu and its quick pane. Nothing dims the page, so that each control shows its true effect. */
export function ReaderOverlay({ workId, title, reading, onClose }: Props) {
  const tones = useTones();
  const { top, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const [pane, setPane] = useState<'menu' | 'quick'>('menu');

  function stepBack() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (pane === 'quick') setPane('menu');
    else onClose();
  }
  useStepBack(stepBack);
  useDoubleTapGuard(pane);

  function leaveFor(screen: Href) {
    onClose();
    router.navigate(screen);
  }

  const edged = { backgroundColor: tones.surface, borderColor: tones.edge };
  return (
    <TouchBarrier accessibilityViewIsModal onAccessibilityEscape={stepBack} style={StyleSheet.absoluteFill}>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        {pane === 'menu' && (
          <View style={[styles.bar, edged, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <TitleBar
              ofBook
              title={title}
              action={
                <IconButton icon="search" label={t('search.title')} onPress={() => leaveFor('/search')} />
              }
            />
          </View>
        )}
        <Pressable
          role="button"
          aria-label={t(pane === 'menu' ? 'overlay.close' : 'overlay.backToMenu')}
          onPress={stepBack}
          style={styles.outside}
        />
        {pane === 'quick' ? (
          // The text starts at the right, so in landscape the pane leaves whole lines in view there.
          <SheetBody key={pane} atLeft={isLandscape} onDismiss={stepBack}>
            <QuickPane />
          </SheetBody>
        ) : (
          <SheetBody key={pane} onDismiss={stepBack}>
            <View>
              <PageControls workId={workId} reading={reading} onArrive={onClose} />
              <View style={isLandscape ? styles.sideBySide : styles.stacked}>
                <View style={isLandscape && styles.brightnessBeside}>
                  <BrightnessControl />
                </View>
                <MenuActions
                  workId={workId}
                  reading={reading}
                  onLeaveFor={leaveFor}
                  onQuickPane={() => setPane('quick')}
                  style={isLandscape ? styles.actionsBeside : [styles.actionsBelow, edged]}
                />
              </View>
            </View>
          </SheetBody>
        )}
      </KeyboardAvoidingView>
    </TouchBarrier>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  outside: { flex: 1, minHeight: GAP.x4 },
  stacked: { gap: GAP.x3 },
  sideBySide: { flexDirection: 'row', gap: GAP.x3 },
  brightnessBeside: { flex: 5 },
  actionsBeside: { flex: 6, marginRight: -GAP.x2 },
  actionsBelow: {
    marginHorizontal: -GAP.x4,
    paddingHorizontal: GAP.x1,
    paddingTop: GAP.x2,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
