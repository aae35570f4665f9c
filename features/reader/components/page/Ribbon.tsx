import { StyleSheet, View } from 'react-native';
import type { Region } from '@/engine/layout/geometry';
import { GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';

const WIDTH = 14;
const LENGTH = 34;

/** Hangs from the top of a bookmarked page, beside the header's text. */
export function Ribbon({ header }: { header: Region }) {
  const { vermilion } = useTones();
  const place = { left: header.x + header.width - GAP.x6, height: header.y + LENGTH };
  const colors = { borderLeftColor: vermilion, borderRightColor: vermilion };
  return <View testID="ribbon" style={[styles.ribbon, place, colors]} />;
}

const styles = StyleSheet.create({
  // The two side borders are the ribbon, and the clear one below cuts its notch.
  ribbon: {
    position: 'absolute',
    top: 0,
    borderLeftWidth: WIDTH / 2,
    borderRightWidth: WIDTH / 2,
    borderBottomWidth: 6,
    borderBottomColor: 'transparent',
  },
});
