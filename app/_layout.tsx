import { AppShell } from '@/features/shell/views/AppShell';

export { CrashView as ErrorBoundary } from '@/features/shell/views/CrashView';

export default function Layout() {
  return <AppShell />;
}
