import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary, useSetting } from '@/lib/library/context';
import { PAGE_COLORS } from '@/lib/settings/schema';
import { usePageColors, type PageColors } from '@/lib/reading/usePageColors';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const NAMES = Object.keys(PAGE_COLORS) as (keyof typeof PAGE_COLORS)[];

interface SwatchProps {
  label: string;
  /** Shown side by side. */
  pages: PageColors[];
  chosen: boolean;
  onPress: () => void;
}

function Swatch({ label, pages, chosen, onPress }: SwatchProps) {
  const tones = useTones();
  return (
    <Tappable role="radio" aria-label={label} aria-checked={chosen} onPress={onPress} style={styles.choice}>
      <View style={[styles.ring, { borderColor: chosen ? tones.vermilion : 'transparent' }]}>
        <View style={[styles.pages, { borderColor: tones.inkFaint }]}>
          {pages.map(({ textColor, bgColor }) => (
            <View key={bgColor} style={[styles.page, { backgroundColor: bgColor }]}>
              <AppText kind="book" allowFontScaling={false} style={{ color: textColor }}>
                あ
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <AppText kind="tag" tone={chosen ? 'vermilion' : 'inkBody'}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** The page's colour schemes. None is marked while the page has colours of the reader's own. */
export function SchemePicker() {
  const { settings } = useLibrary();
  const followsSystemColors = useSetting((saved) => saved.followsSystemColors);
  const { textColor, bgColor } = usePageColors();
  return (
    <View role="radiogroup" aria-label={t('settings.scheme.label')} style={styles.choices}>
      <Swatch
        label={t('settings.scheme.system')}
        pages={[PAGE_COLORS.light, PAGE_COLORS.dark]}
        chosen={followsSystemColors}
        onPress={() => settings.save({ followsSystemColors: true })}
      />
      {NAMES.map((name) => {
        const scheme = PAGE_COLORS[name];
        return (
          <Swatch
            key={name}
            label={t(`settings.scheme.${name}`)}
            pages={[scheme]}
            chosen={!followsSystemColors && scheme.textColor === textColor && scheme.bgColor === bgColor}
            onPress={() => settings.save({ ...scheme, followsSystemColors: false })}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: GAP.x1 },
  choice: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { width: '100%', maxWidth: 68, padding: 2, borderWidth: 2, borderRadius: CORNER.field },
  pages: {
    height: GAP.x8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.field - GAP.x1,
  },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
