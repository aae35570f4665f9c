import type { TextDescription } from '@/engine/book/describeText';
import type { EncodingMode } from '@/engine/source/encoding';
import type { OpenedText } from '@/engine/source/openSet';
import { charStartsOf } from '@/engine/source/parts';
import { baseNameOf } from '@/engine/source/paths';
import type { BookFile } from '../bookFile';
import type { OpenedWork } from '../openResult';
import type { StoredFile } from '../records';
import type { Stores } from '../stores';

/** A text or a sequence that the reader has just opened. */
export interface Arrival extends OpenedText<BookFile> {
  description: TextDescription;
  encodingMode: EncodingMode;
  /** False when files are to be read one by one. */
  mayJoin: boolean;
  /** The set in whose contents it was chosen. */
  setId: string | null;
}

export function fileNameOf({ set, members }: Arrival): string {
  return set.archive ? `${baseNameOf(set.archive.name)}/${members[0].name}` : baseNameOf(members[0].name);
}

/** A known work resumes from its first text, and from the one that holds its place. Any other opens at its start. */
export function openedAt(
  { catalogue, settings }: Stores,
  workId: string,
  texts: readonly StoredFile[],
  index: number,
): OpenedWork {
  if (index <= 0) return { kind: 'work', workId };
  const start = charStartsOf(texts)[index];
  const offset = (catalogue.findWork(workId)?.lastCharOffset ?? 0) - start;
  const resumes = offset >= 0 && offset <= texts[index].size && settings.get().restoreOnResume;
  return resumes ? { kind: 'work', workId } : { kind: 'work', workId, startAt: start };
}
