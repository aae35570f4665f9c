import { t } from '@/lib/i18n/strings';
import { useChosenFont } from '@/lib/reading/useChosenFont';
import { AmountField } from './AmountField';
import { ColorsGroup } from './ColorsGroup';
import { Group } from './Group';
import { LinkField } from './LinkField';
import { MarginsGroup } from './MarginsGroup';
import { SwitchField } from './SwitchField';

/** What the page looks like. */
export function AppearanceGroups() {
  const font = useChosenFont();
  return (
    <>
      <Group title={t('settings.group.text')}>
        <LinkField label={t('settings.font')} value={font.name} screen="/fonts" />
        <AmountField name="bodySize" />
        <AmountField name="rubySize" />
        <AmountField name="charSpacing" />
        <AmountField name="lineSpacing" />
        <SwitchField name="showRuby" hint={t('settings.showRubyHint')} />
        <SwitchField name="bold" />
        <SwitchField name="autoTcy" hint={t('settings.autoTcyHint')} />
      </Group>
      <ColorsGroup />
      <MarginsGroup />
      <Group title={t('settings.group.chrome')}>
        <SwitchField name="showTitle" />
        <AmountField name="titleSize" />
        <SwitchField name="showPageNumber" />
        <AmountField name="pageNumSize" />
        <SwitchField name="showClock" />
        <SwitchField name="showBattery" />
      </Group>
    </>
  );
}
