import { useEffect, useRef, useState } from 'react';
import type { Pacer } from '@/engine/pacing';
import { restoreBackup, saveBackup, type Watcher } from '@/lib/backup/backupFile';
import { formatCount } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Library } from '@/lib/library/library';
import { threadPacer } from '@/lib/threadPacer';

interface Report {
  title: string;
  hint: string;
}

/** Each resolves to what the reader is told, or to null after a cancelled picker. */
const TASKS = {
  async backUp({ backup }: Library, watcher: Watcher): Promise<Report | null> {
    const name = await saveBackup(backup, watcher);
    return name === null ? null : { title: t('backUp.done'), hint: name };
  },
  async restore({ backup }: Library, watcher: Watcher): Promise<Report | null> {
    const result = await restoreBackup(backup, watcher);
    if (!result) return null;
    return result.kind === 'restored'
      ? {
          title: t('restore.done'),
          hint: t('restore.doneHint', { works: formatCount(result.works, 'work') }),
        }
      : { title: t(`restore.${result.cause}`), hint: t(`restore.${result.cause}Hint`) };
  },
};

type Task = keyof typeof TASKS;
type TaskState = { kind: 'running'; task: Task; fraction: number | null } | ({ kind: 'ended' } & Report);

/** Runs one backup or restore at a time. `dismiss` cancels a running one, as does leaving the screen. */
export function useBackupTask(): {
  state: TaskState | null;
  start(task: Task): Promise<void>;
  dismiss(): void;
} {
  const library = useLibrary();
  const [state, setState] = useState<TaskState | null>(null);
  const running = useRef<Pacer>(null);
  useEffect(() => () => running.current?.cancel(), []);

  async function start(task: Task) {
    if (running.current) return;
    const pacer = (running.current = threadPacer());
    const show = (fraction: number | null) =>
      running.current === pacer && setState({ kind: 'running', task, fraction });
    const report = await TASKS[task](library, { pacer, onStart: () => show(null), onProgress: show }).catch(
      () => ({
        title: t(`${task}.failed`),
        hint: t(`${task}.failedHint`),
      }),
    );
    if (running.current !== pacer) return;
    running.current = null;
    setState(report && { kind: 'ended', ...report });
  }

  function dismiss() {
    running.current?.cancel();
    running.current = null;
    setState(null);
  }

  return { state, start, dismiss };
}
