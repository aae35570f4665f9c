import { SearchScreen } from '@/features/search/views/SearchScreen';

export default function SearchRoute() {
  return <SearchScreen />;
}
