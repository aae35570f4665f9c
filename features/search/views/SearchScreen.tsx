import { t } from '@/lib/i18n/strings';
import type { OpenReading } from '@/lib/reading/openReading';
import { OpenWorkScreen } from '@/shared/components/OpenWorkScreen';
import { WorkSearch } from '../components/WorkSearch';

export function SearchScreen() {
  return (
    <OpenWorkScreen title={t('search.title')}>
      {(open) => <WorkSearch {...(open as OpenReading)} />}
    </OpenWorkScreen>
  );
}
