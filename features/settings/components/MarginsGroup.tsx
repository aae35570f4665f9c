import { memo } from 'react';
import { t } from '@/lib/i18n/strings';
import { SETTING_RANGES, type Settings } from '@/lib/settings/schema';
import { Group } from './Group';
import { NumberField } from './NumberField';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

export const MarginsGroup = memo(function MarginsGroup({ margins }: Pick<Settings, 'margins'>) {
  return (
    <Group title={t('settings.group.margins')}>
      {SIDES.map((side) => (
        <NumberField
          key={side}
          label={t(`settings.margin.${side}`)}
          value={margins[side]}
          valueText={String(margins[side])}
          range={SETTING_RANGES.margin}
          asSettings={(margin) => ({ margins: { ...margins, [side]: margin } })}
        />
      ))}
    </Group>
  );
});
