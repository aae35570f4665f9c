import { t } from '@/lib/i18n/strings';
import { IconButton } from './IconButton';
import type { RangeTrackProps } from './RangeTrack';

interface Props extends Pick<RangeTrackProps, 'label' | 'value' | 'range' | 'onChange'> {
  direction: 'decrease' | 'increase';
}

/** Moves a number one step within its range. */
export function StepButton({ direction, label, value, range: { min, max, step }, onChange }: Props) {
  const isUp = direction === 'increase';
  const stepped = Math.min(max, Math.max(min, Number((value + (isUp ? step : -step)).toFixed(2))));
  return (
    <IconButton
      icon={isUp ? 'plus' : 'minus'}
      size={18}
      label={t(`common.${direction}`, { name: label })}
      disabled={stepped === value}
      onPress={() => onChange(stepped)}
    />
  );
}
