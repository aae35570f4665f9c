import { t } from '@/lib/i18n/strings';
import { useLibrary, useSetting } from '@/lib/library/context';
import { SETTING_RANGES } from '@/lib/settings/schema';
import { Group } from './Group';
import { NumberField } from './NumberField';

const SIDES = ['top', 'bottom', 'left', 'right'] as const;

function MarginField({ side }: { side: (typeof SIDES)[number] }) {
  const { settings } = useLibrary();
  return (
    <NumberField
      label={t(`settings.margin.${side}`)}
      value={useSetting(({ margins }) => margins[side])}
      range={SETTING_RANGES.margin}
      asText={String}
      asSettings={(margin) => ({ margins: { ...settings.get().margins, [side]: margin } })}
    />
  );
}

export function MarginsGroup() {
  return (
    <Group title={t('settings.group.margins')}>
      {SIDES.map((side) => (
        <MarginField key={side} side={side} />
      ))}
    </Group>
  );
}
