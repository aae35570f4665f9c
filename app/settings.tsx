import { SettingsScreen } from '@/features/settings/views/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen />;
}
