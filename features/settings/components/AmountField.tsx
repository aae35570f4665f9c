import { memo } from 'react';
import { t } from '@/lib/i18n/strings';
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

interface Props {
  name: keyof typeof VALUE_TEXT;
  value: number;
}

export const AmountField = memo(function AmountField({ name, value }: Props) {
  return (
    <NumberField
      label={t(`settings.${name}`)}
      value={value}
      valueText={VALUE_TEXT[name](value)}
      range={SETTING_RANGES[name]}
      asSettings={(amount) => ({ [name]: amount })}
    />
  );
});
