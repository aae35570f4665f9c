// The router would load the Reader's code only at the first tap on a book.
import '@/features/reader/views/ReadingView';
import { OneTab } from '@/features/shell/components/OneTab';
import { AppShell } from '@/features/shell/views/AppShell';

export default function Layout() {
  return (
    <OneTab>
      <AppShell />
    </OneTab>
  );
}
