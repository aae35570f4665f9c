import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { PAGE_COLORS, type Settings } from '@/lib/settings/schema';
import { InputError } from '@/shared/components/InputError';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { contrastRatio, READABLE_CONTRAST } from '@/paint/contrast';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { commitChange } from '../hooks/useDraft';
import { Field } from './Field';

const NAMES = Object.keys(PAGE_COLORS) as (keyof typeof PAGE_COLORS)[];

export function SchemeField({ textColor, bgColor }: Pick<Settings, 'textColor' | 'bgColor'>) {
  const tones = useTones();
  return (
    <Field label={t('settings.scheme.label')}>
      <View role="radiogroup" aria-label={t('settings.scheme.label')} style={styles.schemes}>
        {NAMES.map((name) => {
          const scheme = PAGE_COLORS[name];
          const chosen = scheme.textColor === textColor && scheme.bgColor === bgColor;
          const rim = chosen
            ? { borderWidth: 3, borderColor: tones.vermilion }
            : { borderColor: tones.inkFaint };
          return (
            <Tappable
              key={name}
              role="radio"
              aria-checked={chosen}
              onPress={() => commitChange({ ...scheme, followsSystemColors: false })}
              style={[styles.scheme, rim, { backgroundColor: scheme.bgColor }]}
            >
              <AppText kind="action" style={{ color: scheme.textColor }}>
                {t(`settings.scheme.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      {contrastRatio(textColor, bgColor) < READABLE_CONTRAST && (
        <InputError text={t('settings.lowContrast')} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  schemes: { flexDirection: 'row', gap: GAP.x2 },
  scheme: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: CORNER.field,
  },
});
