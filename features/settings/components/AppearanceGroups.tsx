import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { AmountField } from './AmountField';
import { BackgroundField } from './BackgroundField';
import { ColorField } from './ColorField';
import { FontField } from './FontField';
import { Group } from './Group';
import { MarginsGroup } from './MarginsGroup';
import { SchemeField } from './SchemeField';
import { SwitchField } from './SwitchField';

/** What the page looks like. */
export function AppearanceGroups({ settings }: { settings: Settings }) {
  return (
    <>
      <Group title={t('settings.group.text')}>
        <FontField fontId={settings.fontId} />
        <AmountField name="bodySize" value={settings.bodySize} />
        <AmountField name="rubySize" value={settings.rubySize} />
        <AmountField name="charSpacing" value={settings.charSpacing} />
        <AmountField name="lineSpacing" value={settings.lineSpacing} />
        <SwitchField name="bold" value={settings.bold} />
        <SwitchField name="autoTcy" value={settings.autoTcy} hint={t('settings.autoTcyHint')} />
      </Group>
      <Group title={t('settings.group.colors')}>
        <SchemeField textColor={settings.textColor} bgColor={settings.bgColor} />
        <ColorField name="textColor" value={settings.textColor} />
        <ColorField name="bgColor" value={settings.bgColor} />
        <BackgroundField isSet={settings.bgImageUri !== null} />
      </Group>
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
