import { PreferencesView } from '@/features/settings/views/PreferencesView';

export default function PreferencesRoute() {
  return <PreferencesView />;
}
