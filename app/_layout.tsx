// The router would load the Reader's code only at the first tap on a book.
import '@/features/reader/views/ReadingView';
import { OneTab } from '@/features/shell/components/OneTab';
import { AppShell } from '@/features/shell/views/AppShell';
import { deletePickedCopies } from '@/lib/device/pickedAssets';
import { LibraryProvider } from '@/lib/library/context';
import { createDeviceLibrary } from '@/lib/library/deviceLibrary';

// Both stand outside React, because Android may mount the app again while files are still being stored.
const library = createDeviceLibrary();
deletePickedCopies();

export default function Layout() {
  return (
    <LibraryProvider library={library}>
      <OneTab>
        <AppShell />
      </OneTab>
    </LibraryProvider>
  );
}
