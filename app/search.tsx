import { SearchView } from '@/features/search/views/SearchView';

export default function SearchRoute() {
  return <SearchView />;
}
