import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n/strings';
import { useLibrary, useNotice } from '@/lib/library/context';
import type { Notice } from '@/lib/notices';
import { useCoverLastTouch } from '@/shared/surface/DoubleTapGuard';
import { TouchBarrier } from '@/shared/surface/TouchBarrier';
import { DURATION, GAP, TOUCH_TARGET } from '@/theme/measures';
import { TONES, TonesContext } from '@/theme/tones';
import { AppText } from './AppText';
import { Tappable } from './Tappable';
import { useAnnouncement } from './useAnnouncement';

/** One line of it ends above the page's text, with the default header and margin. */
const HEIGHT = 36;

function Toast({ notice }: { notice: Notice }) {
  const { notices } = useLibrary();
  const coverLastTouch = useCoverLastTouch();
  const { key, values, action } = notice;
  const text = t(key, values);
  useAnnouncement(text);

  useEffect(() => {
    const timer = setTimeout(
      () => notices.dismiss(notice),
      notice.action ? DURATION.toastWithAction : DURATION.toast,
    );
    return () => clearTimeout(timer);
  }, [notices, notice]);

  function act() {
    coverLastTouch();
    notices.dismiss(notice);
    action?.run();
  }

  return (
    <View role="alert" style={[styles.toast, action && styles.wide]}>
      <View style={styles.words}>
        <AppText kind="detail" numberOfLines={6}>
          {text}
        </AppText>
      </View>
      {action && (
        <TouchBarrier style={styles.overhang}>
          <Tappable onPress={act} style={styles.action}>
            <AppText kind="action" tone="vermilion">
              {t(action.label)}
            </AppText>
          </Tappable>
        </TouchBarrier>
      )}
    </View>
  );
}

/**
 * Shows the queued notices one after another, over the header. Taps pass through all but a toast's action, so it never
 * holds up a page turn. It is dark by day and night alike.
 */
export function ToastHost() {
  const { top, left, right } = useSafeAreaInsets();
  const notice = useNotice();
  if (!notice) return null;
  return (
    <View style={[styles.place, { top, left, right }, notice.action && styles.betweenButtons]}>
      <TonesContext value={TONES.night}>
        <Toast notice={notice} />
      </TonesContext>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    alignItems: 'center',
    paddingVertical: GAP.x1,
    paddingHorizontal: GAP.x2,
    pointerEvents: 'box-none',
  },
  // An action takes taps, so it keeps clear of the title bar's buttons.
  betweenButtons: { paddingHorizontal: TOUCH_TARGET + GAP.x1 },
  toast: {
    maxWidth: '100%',
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: TONES.night.inkFaint,
    backgroundColor: TONES.night.well,
    pointerEvents: 'box-none',
  },
  wide: { width: '100%', maxWidth: 360 },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: GAP.x4,
    paddingVertical: GAP.x1,
    pointerEvents: 'none',
  },
  overhang: { marginVertical: (HEIGHT - TOUCH_TARGET) / 2 - 1, marginLeft: -GAP.x4 },
  action: { justifyContent: 'center', paddingLeft: GAP.x3, paddingRight: GAP.x4 },
});
