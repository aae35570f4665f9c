import { t } from '@/lib/i18n/strings';
import { useLibrary, useWork } from '@/lib/library/context';
import { useOpenReading } from '@/lib/reading/openReading';
import { ChoiceField } from './ChoiceField';

/** Each work keeps its own encoding, so over an open work this shows that one, and changes it too. */
export function EncodingField() {
  const { works } = useLibrary();
  const work = useWork(useOpenReading()?.workId ?? '');
  return (
    <ChoiceField
      name="encodingMode"
      value={work?.encodingMode}
      hint={t(work ? 'settings.encodingHintInBook' : 'settings.encodingHint')}
      onChoose={(mode) => work && works.setEncoding(work.id, mode)}
    />
  );
}
