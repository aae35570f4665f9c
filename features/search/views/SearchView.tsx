import { t } from '@/lib/i18n/strings';
import { OpenWorkScreen } from '@/shared/components/OpenWorkScreen';
import { WorkSearch } from '../components/WorkSearch';

export function SearchView() {
  return <OpenWorkScreen title={t('search.title')}>{(open) => <WorkSearch {...open} />}</OpenWorkScreen>;
}
