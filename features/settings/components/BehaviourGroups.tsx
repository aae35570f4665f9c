import { t } from '@/lib/i18n/strings';
import { BrightnessControl } from '@/shared/components/BrightnessControl';
import { AmountField } from './AmountField';
import { ChoiceField } from './ChoiceField';
import { EncodingField } from './EncodingField';
import { Field } from './Field';
import { Group } from './Group';
import { StorageField } from './StorageField';
import { SwitchField } from './SwitchField';

/** How the Reader, the screen and files behave. */
export function BehaviourGroups() {
  return (
    <>
      <Group title={t('settings.group.reading')}>
        <ChoiceField name="pageTurn" />
        <ChoiceField name="hand" hint={t('settings.handHint')} />
        <AmountField name="animSpeedMs" />
        <SwitchField name="showImages" />
        <SwitchField name="restoreOnResume" hint={t('settings.restoreOnResumeHint')} />
      </Group>
      <Group title={t('settings.group.screen')}>
        <Field label={t('settings.brightness')}>
          <BrightnessControl />
        </Field>
        <SwitchField name="fullScreen" />
        <SwitchField name="keepAwake" />
        <ChoiceField name="rotation" />
      </Group>
      <Group title={t('settings.group.files')}>
        <EncodingField />
        <ChoiceField name="sequenceMode" hint={t('settings.sequenceHint')} />
        <StorageField />
      </Group>
    </>
  );
}
