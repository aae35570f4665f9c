import { BookmarksView } from '@/features/bookmarks/views/BookmarksView';

export default function BookmarksRoute() {
  return <BookmarksView />;
}
