import { StorageView } from '@/features/storage/views/StorageView';

export default function StorageRoute() {
  return <StorageView />;
}
