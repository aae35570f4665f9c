import { t } from '@/lib/i18n/strings';
import { OpenWorkScreen } from '@/shared/components/OpenWorkScreen';
import { BookmarkList } from '../components/BookmarkList';

export function BookmarksView() {
  return <OpenWorkScreen title={t('bookmarks.title')}>{(open) => <BookmarkList {...open} />}</OpenWorkScreen>;
}
