import { HeadingsView } from '@/features/headings/views/HeadingsView';

export default function HeadingsRoute() {
  return <HeadingsView />;
}
