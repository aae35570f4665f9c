import { SettingsScreen } from '@/features/settings/views/SettingsScreen';

export default function PreferencesRoute() {
  return <SettingsScreen />;
}
