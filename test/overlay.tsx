import { showApp } from './screens';
import { randomUUID } from 'node:crypto';
import { useState } from 'react';
import { Button } from 'react-native';
import type { ReadingState } from '@/engine/book/reading';
import { ReaderOverlay } from '@/features/reader/components/overlay/ReaderOverlay';
import { useSharedReading } from '@/lib/reading/openReading';
import { fakeReading } from './doubles/fakeReading';

/** The app on a new work with its overlay open. Once that closes, a "Menu" button stands for the page. */
export async function showOverlay(start?: Partial<ReadingState>) {
  const open = { workId: randomUUID(), reading: fakeReading(start) };
  function Reader() {
    const [isOpen, setIsOpen] = useState(true);
    useSharedReading(open.workId, open.reading);
    if (!isOpen) return <Button title="Menu" onPress={() => setIsOpen(true)} />;
    return <ReaderOverlay {...open} title="作品" onClose={() => setIsOpen(false)} />;
  }
  const app = await showApp('/reader/1', Reader);
  return { ...open, app, page: () => open.reading.getState().pageNumber };
}
