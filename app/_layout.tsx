import { AppShell } from '@/features/shell/views/AppShell';

export default function Layout() {
  return <AppShell />;
}
