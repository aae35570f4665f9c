import { t } from '@/lib/i18n/strings';
import { useLibrary, useSetting } from '@/lib/library/context';
import { usePageColors, type PageColors } from '@/lib/reading/usePageColors';
import { contrastRatio, READABLE_CONTRAST } from '@/paint/contrast';
import { InputError } from '@/shared/components/InputError';
import { SchemePicker } from '@/shared/components/SchemePicker';
import { BackgroundField } from './BackgroundField';
import { ColorField } from './ColorField';
import { Field } from './Field';
import { Group } from './Group';

export function ColorsGroup() {
  const library = useLibrary();
  const hasPicture = useSetting(({ bgImageUri }) => bgImageUri !== null);
  const { textColor, bgColor } = usePageColors();
  // Typing one colour fixes both as they are shown, whatever the system's mode does later.
  const choose = (color: Partial<PageColors>) =>
    library.settings.save({ textColor, bgColor, ...color, followsSystemColors: false });

  return (
    <Group title={t('settings.group.colors')}>
      <Field label={t('settings.scheme.label')} hint={t('settings.schemeHint')}>
        <SchemePicker />
        {contrastRatio(textColor, bgColor) < READABLE_CONTRAST && (
          <InputError text={t('settings.lowContrast')} />
        )}
      </Field>
      <ColorField
        label={t('settings.textColor')}
        value={textColor}
        onChange={(color) => choose({ textColor: color })}
      />
      <ColorField
        label={t('settings.bgColor')}
        value={bgColor}
        onChange={(color) => choose({ bgColor: color })}
      />
      <BackgroundField isSet={hasPicture} />
    </Group>
  );
}
