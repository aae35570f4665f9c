import { router } from 'expo-router';
import type { Pacer } from '@/engine/pacing';
import type { ImportOptions, ImportResult } from '@/lib/library/importFiles';
import { requestSources } from '@/lib/reading/workSources';
import { threadPacer } from '@/lib/threadPacer';
import { openingState, showRefusal } from './openingState';

/** Most files open well within this, and show no progress at all. */
const PATIENCE_MS = 300;

let wanted: Pacer | null = null;

function cancel(): void {
  wanted?.cancel();
  wanted = null;
  openingState.set(null);
}

export function goToResult(result: ImportResult): void {
  if (result.kind === 'font') router.navigate('/fonts');
  else if (result.kind === 'contents')
    router.navigate({ pathname: '/contents/[id]', params: { id: result.setId } });
  else {
    const at = result.startAt === undefined ? {} : { at: result.startAt };
    router.navigate({ pathname: '/reader/[id]', params: { id: result.workId, ...at } });
  }
}

/** Opens a work of the Library, in place of any import still running. */
export function openWork(workId: string): void {
  cancel();
  requestSources(workId);
  goToResult({ kind: 'work', workId });
}

/** Runs an import and goes where it leads, or shows why not. It takes the place of any import still running. */
export async function openBook(
  runImport: (options: ImportOptions) => Promise<ImportResult>,
  arrive = goToResult,
): Promise<void> {
  cancel();
  const pacer = (wanted = threadPacer());
  let fraction: number | null = null;
  const showProgress = () => wanted === pacer && openingState.set({ kind: 'slow', fraction, cancel });
  const patience = setTimeout(showProgress, PATIENCE_MS);
  function onProgress(reached: number) {
    fraction = reached;
    if (openingState.get()?.kind === 'slow') showProgress();
  }

  try {
    const result = await runImport({ pacer, onProgress });
    if (wanted !== pacer) return;
    openingState.set(null);
    arrive(result);
  } catch (error) {
    if (wanted === pacer) showRefusal(error);
  } finally {
    clearTimeout(patience);
    if (wanted === pacer) wanted = null;
  }
}
