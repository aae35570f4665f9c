import type { Pacer } from '@/engine/pacing';
import type { Refusal } from '@/engine/refusal';
import type { ProgressListener } from '@/engine/source/sourceFile';
import type { Work } from './records';

export interface OpenOptions {
  /** Called while a known work is brought up to date, at most once for each hundredth. */
  onProgress?: ProgressListener;
  /** Cancelling it makes the call reject with `Cancelled`. */
  pacer?: Pacer;
  /** The name of the folder that the files are in, when a folder was picked. */
  folderName?: string | null;
}

export interface OpenedWork {
  kind: 'work';
  workId: string;
  /** Set when the Reader should open at this position instead of the saved place. */
  startAt?: number;
}

export type UpdateChoice = 'update' | 'separate';

/** The text may belong to a work in the Library. Nothing has changed until it is answered. */
export interface UpdateQuestion {
  kind: 'question';
  reason: 'nextChapter' | 'revisedChapter' | 'sameTitle' | 'someChapters';
  work: Work;
  answer(choice: UpdateChoice, options?: OpenOptions): Promise<OpenResult>;
}

export type OpenResult =
  | OpenedWork
  | { kind: 'set'; setId: string }
  | { kind: 'font'; fontId: string }
  | { kind: 'backup' }
  | { kind: 'refusal'; refusal: Refusal }
  | UpdateQuestion;
