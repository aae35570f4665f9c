import { FontsView } from '@/features/fonts/views/FontsView';

export default function FontsRoute() {
  return <FontsView />;
}
