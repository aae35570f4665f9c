import { Cancelled, type Pacer } from '@/engine/pacing';
import type { Notices } from '@/lib/notices';
import { Observable } from '@/lib/observable';
import { threadPacer } from '@/lib/threadPacer';
import { progressCounter } from './progressCounter';

/** Storing waits for the first page. If the reader leaves before one is shown, it waits no longer than this. */
const FIRST_PAGE_TIMEOUT_MS = 1000;

/** Counted in files. */
interface StoringProgress {
  done: number;
  total: number;
}

export interface StoringControl {
  pacer: Pacer;
  countFile(): void;
  /** Resolves once the work's first page is on screen, or someone is waiting for the storing to end. */
  firstPage(): Promise<void>;
}

interface StoringTask {
  pacer: Pacer;
  hurry(): void;
  finished: Promise<void>;
}

/** What the library goes on doing after it has answered. */
export class BackgroundWork {
  /** By the id of each work or set that is being stored. */
  readonly progress = new Observable<ReadonlyMap<string, StoringProgress>>(new Map());
  private readonly storing = new Map<string, StoringTask>();
  private readonly running = new Set<Promise<unknown>>();

  constructor(private readonly notices: Notices) {}

  /** Follows work that can be done again, so that its failure needs no notice. */
  follow(work: Promise<unknown>): void {
    const settled: Promise<unknown> = work.catch(() => undefined).then(() => this.running.delete(settled));
    this.running.add(settled);
  }

  /** Runs the task that stores an item's files. A failure is a notice. */
  store(id: string, total: number, task: (control: StoringControl) => Promise<void>): void {
    const pacer = threadPacer();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hurry = (): void => {};
    const hurried = new Promise<void>((resolve) => (hurry = resolve));
    this.report(id, { done: 0, total });
    const finished = task({
      pacer,
      countFile: progressCounter(total, (part) => this.report(id, { done: Math.round(part * total), total })),
      firstPage() {
        timer = setTimeout(hurry, FIRST_PAGE_TIMEOUT_MS);
        return hurried;
      },
    })
      .catch((error) => {
        if (!(error instanceof Cancelled)) this.notices.show({ key: 'note.saveFailed' });
      })
      .finally(() => {
        clearTimeout(timer);
        this.storing.delete(id);
        this.report(id, null);
      });
    this.storing.set(id, { pacer, hurry, finished });
    this.follow(finished);
  }

  isStoring(id: string): boolean {
    return this.storing.has(id);
  }

  /** Resolves once the item is stored, or has failed to be. */
  async finish(id: string): Promise<void> {
    const task = this.storing.get(id);
    task?.hurry();
    await task?.finished;
  }

  cancel(id: string): Promise<void> {
    this.storing.get(id)?.pacer.cancel();
    return this.finish(id);
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) {
      for (const task of this.storing.values()) task.hurry();
      await Promise.all(this.running);
    }
  }

  private report(id: string, progress: StoringProgress | null): void {
    const all = new Map(this.progress.get());
    if (progress) all.set(id, progress);
    else all.delete(id);
    this.progress.set(all);
  }
}
