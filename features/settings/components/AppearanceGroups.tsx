import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { useChosenFont } from '@/lib/settings/useChosenFont';
import { AmountField } from './AmountField';
import { ColorsGroup } from './ColorsGroup';
import { Group } from './Group';
import { LinkField } from './LinkField';
import { MarginsGroup } from './MarginsGroup';
import { SwitchField } from './SwitchField';

/** What the page looks like. */
export function AppearanceGroups({ settings }: { settings: Settings }) {
  const font = useChosenFont();
  return (
    <>
      <Group title={t('settings.group.text')}>
        <LinkField label={t('settings.font')} value={font.name} screen="/fonts" />
        <AmountField name="bodySize" value={settings.bodySize} />
        <AmountField name="rubySize" value={settings.rubySize} />
        <AmountField name="charSpacing" value={settings.charSpacing} />
        <AmountField name="lineSpacing" value={settings.lineSpacing} />
        <SwitchField name="showRuby" value={settings.showRuby} hint={t('settings.showRubyHint')} />
        <SwitchField name="bold" value={settings.bold} />
        <SwitchField name="autoTcy" value={settings.autoTcy} hint={t('settings.autoTcyHint')} />
      </Group>
      <ColorsGroup />
      <MarginsGroup margins={settings.margins} />
      <Group title={t('settings.group.chrome')}>
        <SwitchField name="showTitle" value={settings.showTitle} />
        <AmountField name="titleSize" value={settings.titleSize} />
        <SwitchField name="showPageNumber" value={settings.showPageNumber} />
        <AmountField name="pageNumSize" value={settings.pageNumSize} />
        <SwitchField name="showClock" value={settings.showClock} />
        <SwitchField name="showBattery" value={settings.showBattery} />
      </Group>
    </>
  );
}
