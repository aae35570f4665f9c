import { t } from '@/lib/i18n/strings';
import { useSetting } from '@/lib/library/context';
import { SETTING_RANGES } from '@/lib/settings/schema';
import { NumberField } from './NumberField';

const inEms = (value: number) => t('settings.em', { value: value.toFixed(2) });

const VALUE_TEXT = {
  bodySize: String,
  rubySize: String,
  titleSize: String,
  pageNumSize: String,
  charSpacing: inEms,
  lineSpacing: inEms,
  animSpeedMs: (value: number) => (value === 0 ? t('settings.none') : t('settings.milliseconds', { value })),
};

export function AmountField({ name }: { name: keyof typeof VALUE_TEXT }) {
  const value = useSetting((saved) => saved[name]);
  return (
    <NumberField
      label={t(`settings.${name}`)}
      value={value}
      asText={VALUE_TEXT[name]}
      range={SETTING_RANGES[name]}
      asSettings={(amount) => ({ [name]: amount })}
    />
  );
}
