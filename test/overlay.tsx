import { showApp } from './screens';
import { useState } from 'react';
import { Button } from 'react-native';
import type { ReadingState } from '@/engine/book/reading';
import { ReaderOverlay } from '@/features/reader/components/overlay/ReaderOverlay';
import { useSharedReading } from '@/lib/reading/openReading';
import { fakeReading } from './doubles/fakeReading';
import { openWork, startLibrary } from './library';

/** The app on a new work with its overlay open. Once that closes, a "Menu" button stands for the page. */
export async function showOverlay(start?: Partial<ReadingState>) {
  const library = await startLibrary();
  const workId = await openWork(library, { 'book.txt': '作品\n作者\n\n本文。' });
  const open = { workId, reading: fakeReading(start) };
  function Reader() {
    const [isOpen, setIsOpen] = useState(true);
    useSharedReading(open.workId, open.reading);
    if (!isOpen) return <Button title="Menu" onPress={() => setIsOpen(true)} />;
    return <ReaderOverlay {...open} title="作品" onClose={() => setIsOpen(false)} />;
  }
  const app = await showApp('/reader/1', Reader, library);
  return { ...open, app, library, page: () => open.reading.getState().pageNumber };
}
