import { router, type Href } from 'expo-router';
import type { Pacer } from '@/engine/pacing';
import { asRefusal } from '@/engine/refusal';
import { refusalLines } from '@/lib/i18n/refusalLines';
import { t } from '@/lib/i18n/strings';
import type { OpenOptions, OpenResult, UpdateChoice, UpdateQuestion } from '@/lib/library/openResult';
import { Observable } from '@/lib/observable';
import { threadPacer } from '@/lib/threadPacer';

/** Most files open well within this, and show no progress at all. */
const PATIENCE_MS = 300;

export type Destination = Extract<OpenResult, { kind: 'work' | 'set' | 'font' }>;

type OpenerSheet =
  | { kind: 'progress'; fraction: number | null }
  | { kind: 'message'; title: string; hint?: string }
  | { kind: 'question'; question: UpdateQuestion; answer: (choice: UpdateChoice) => void };

function routeTo(destination: Destination): Href {
  if (destination.kind === 'font') return { pathname: '/fonts', params: { added: destination.fontId } };
  if (destination.kind === 'set') return { pathname: '/contents/[id]', params: { id: destination.setId } };
  const at = destination.startAt === undefined ? {} : { at: destination.startAt };
  return { pathname: '/reader/[id]', params: { id: destination.workId, ...at } };
}

export const goTo = (destination: Destination): void => router.navigate(routeTo(destination));

/** Goes there in place of the current screen. */
export const goInstead = (destination: Destination): void => router.replace(routeTo(destination));

/** Acts on the library's answer to "open these files": it goes to a screen, asks a question or says why not. */
export class FileOpener {
  /** Outside React, so that a file that opens quickly renders nothing but its own screen. */
  readonly sheet = new Observable<OpenerSheet | null>(null);
  private running: Pacer | null = null;

  /** Takes the place of any attempt that is still running. */
  async open(
    attempt: (options: OpenOptions & { pacer: Pacer }) => Promise<OpenResult>,
    arrive = goTo,
  ): Promise<void> {
    this.dismiss();
    const pacer = (this.running = threadPacer());
    let fraction: number | null = null;
    const showProgress = () => this.running === pacer && this.sheet.set({ kind: 'progress', fraction });
    const patience = setTimeout(showProgress, PATIENCE_MS);
    const onProgress = (reached: number) => {
      fraction = reached;
      if (this.sheet.get()?.kind === 'progress') showProgress();
    };

    const result = await attempt({ pacer, onProgress }).catch((refusal): OpenResult => ({
      kind: 'refusal',
      refusal,
    }));
    clearTimeout(patience);
    if (this.running !== pacer) return;
    this.running = null;

    if (result.kind === 'refusal') this.showRefusal(result.refusal);
    else if (result.kind === 'backup') this.showMessage(t('restore.notABook'), t('restore.notABookHint'));
    else if (result.kind === 'question') this.ask(result, arrive);
    else {
      this.sheet.set(null);
      arrive(result);
    }
  }

  /** Opens a work or a set that the library already has. */
  reopen(destination: Destination): void {
    this.dismiss();
    goTo(destination);
  }

  /** Says why a file was not taken. The second line is the cause, or else `reassurance`. */
  showRefusal = (error: unknown, reassurance?: string): void => {
    const { title, hint } = refusalLines(asRefusal(error), t);
    this.showMessage(title, hint ?? reassurance);
  };

  showMessage = (title: string, hint?: string): void => this.sheet.set({ kind: 'message', title, hint });

  /** Closes the sheet, and cancels any attempt that is still running. */
  dismiss = (): void => {
    this.running?.cancel();
    this.running = null;
    this.sheet.set(null);
  };

  private ask(question: UpdateQuestion, arrive: typeof goTo): void {
    this.sheet.set({
      kind: 'question',
      question,
      answer: (choice) => void this.open((options) => question.answer(choice, options), arrive),
    });
  }
}
