import { StyleSheet, View } from 'react-native';
import { isDarkColor } from '@/paint/contrast';
import { AppText } from '@/shared/components/AppText';
import { BINDING_CLOTHS, TITLE_SLIP } from '@/theme/bindings';
import { CORNER } from '@/theme/measures';
import { useTones } from '@/theme/tones';

const STITCHES = ['14%', '38%', '62%', '86%'] as const;

/** A title always gets the same cloth. Each further volume gets the next one. */
export function clothFor(title: string, volume = 0): string {
  const sum = Array.from(title).reduce((total, character) => total + character.charCodeAt(0), volume);
  return BINDING_CLOTHS[sum % BINDING_CLOTHS.length];
}

/** At night the pale title slips would be the brightest things on the screen. */
export const useTileOpacity = (): number => (isDarkColor(useTones().surface) ? 0.75 : 1);

/** A stitched book, bound on the right, with the title's first letter on its slip. */
export function CoverTile({ title, width }: { title: string; width: number }) {
  const initial = /[\p{L}\p{N}]/u.exec(title)?.[0];
  const opacity = useTileOpacity();
  const letter = { fontSize: width * 0.34, lineHeight: width * 0.5 };
  return (
    <View
      aria-hidden
      style={[styles.cover, { width, height: width * 1.4, opacity, backgroundColor: clothFor(title) }]}
    >
      <View style={styles.slip}>
        <AppText kind="bookLarge" allowFontScaling={false} style={[styles.initial, letter]}>
          {initial}
        </AppText>
      </View>
      <View style={styles.spine}>
        {STITCHES.map((top) => (
          <View key={top} style={[styles.stitch, { top }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: CORNER.tile },
  slip: {
    position: 'absolute',
    top: '9%',
    left: '13%',
    width: '48%',
    height: '56%',
    justifyContent: 'center',
    backgroundColor: TITLE_SLIP.ground,
  },
  initial: { color: TITLE_SLIP.character, textAlign: 'center' },
  spine: {
    alignSelf: 'flex-end',
    width: '15%',
    height: '100%',
    borderLeftWidth: 1,
    borderColor: TITLE_SLIP.thread,
  },
  stitch: { position: 'absolute', width: '100%', height: 1, backgroundColor: TITLE_SLIP.thread },
});
