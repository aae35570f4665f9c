import { useCallback } from 'react';
import { useLibrary } from '@/lib/library/context';
import type { SpaceUsed } from '@/lib/library/shelf';
import { useShelfAnswer } from './useShelfAnswer';

/** In bytes. Undefined until it has been measured. */
export function useSpaceUsed(): (SpaceUsed & { total: number }) | undefined {
  const { shelf } = useLibrary();
  return useShelfAnswer(
    useCallback(async () => {
      const byKind = await shelf.spaceUsed();
      return { ...byKind, total: Object.values(byKind).reduce((sum, bytes) => sum + bytes) };
    }, [shelf]),
  );
}
