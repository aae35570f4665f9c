import { t } from '@/lib/i18n/strings';
import { OpenWorkScreen } from '@/shared/components/OpenWorkScreen';
import { HeadingList } from '../components/HeadingList';

export function HeadingsView() {
  return (
    <OpenWorkScreen title={t('headings.title')}>
      {({ reading }) => <HeadingList reading={reading} />}
    </OpenWorkScreen>
  );
}
