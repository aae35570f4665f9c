import { LibraryView } from '@/features/library/views/LibraryView';

export default function LibraryRoute() {
  return <LibraryView />;
}
