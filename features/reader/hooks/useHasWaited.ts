import { useEffect, useState } from 'react';

const NOTICEABLE_MS = 400;

/** True once the caller has been mounted for long enough that a sign of waiting is no mere flash. */
export function useHasWaited(): boolean {
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasWaited;
}
