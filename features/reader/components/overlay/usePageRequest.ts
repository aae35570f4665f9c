import { useEffect, useRef, useState } from 'react';
import type { Reading } from '@/engine/book/reading';

/** Null unless it is a whole number from 1 to the total. Full-width digits and spaces round it are fine. */
function pageIn(typed: string, totalPages: number): number | null {
  const digits = typed.normalize('NFKC').trim();
  const page = Number(digits);
  return /^\d+$/.test(digits) && page >= 1 && page <= totalPages ? page : null;
}

/** The "Go to page" field. A request made while pages are being counted waits for the total. */
export function usePageRequest(reading: Reading, onArrive: () => void) {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<'editing' | 'waiting' | 'refused'>('editing');
  const stopWaiting = useRef<() => void>(undefined);
  useEffect(() => () => stopWaiting.current?.(), []);

  function answer() {
    const { totalPages } = reading.getState();
    if (totalPages === null) return;
    stopWaiting.current?.();
    const page = pageIn(typed, totalPages);
    if (page === null) return setStatus('refused');
    reading.goToPage(page);
    onArrive();
  }

  function submit() {
    stopWaiting.current?.();
    stopWaiting.current = reading.subscribe(answer);
    setStatus('waiting');
    answer();
  }

  function edit(text: string) {
    stopWaiting.current?.();
    setStatus('editing');
    setTyped(text);
  }

  return { typed, status, edit, submit };
}
