import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n/strings';
import { dismissNotice, useNotice } from '@/lib/notices';
import { CORNER, DURATION, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { AppText } from './AppText';

/** Clear of the title bar. The foot of the screen belongs to buttons, sheets and the keyboard. */
const TOP_CLEARANCE = 60;

/** Shows the queued notices one after another. Taps pass through it, so it never holds up a page turn. */
export function ToastHost() {
  const tones = useTones();
  const { top } = useSafeAreaInsets();
  const notice = useNotice();
  const text = notice && t(`note.${notice.key}`, notice.values);

  useEffect(() => {
    if (!notice || !text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dismissNotice(notice), DURATION.toast);
    return () => clearTimeout(timer);
  }, [notice, text]);

  if (!text) return null;
  return (
    <View style={[styles.place, { top: top + TOP_CLEARANCE }]}>
      <View
        role="alert"
        style={[styles.toast, { backgroundColor: tones.inkStrong, borderColor: tones.inkFaint }]}
      >
        <AppText kind="action" tone="onFill" numberOfLines={6}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GAP.x4, right: GAP.x4, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: 480,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x3,
    borderRadius: CORNER.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
