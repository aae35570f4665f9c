import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import { choicesIn, type FileSet } from './fileSet';
import { MAX_FILE_BYTES, MAX_TEXT_BYTES, WARNING_BYTES } from './limits';
import { asParts } from './parts';
import { isTextName } from './paths';
import { sequenceAround, type SequenceMode } from './sequence';
import type { ProgressListener, SetEntry, SourceFile } from './sourceFile';
import type { TextPart } from './textPart';
import { archiveSet, isArchive } from './zip/archive';

/** A set from which the reader has yet to choose. */
export interface OpenedContents<F extends SourceFile> {
  kind: 'contents';
  set: FileSet<F>;
  choices: SetEntry<F>[];
}

export interface OpenedText<F extends SourceFile> {
  kind: 'text';
  set: FileSet<F>;
  /** The work's texts in order, and the part for each. */
  members: SetEntry<F>[];
  parts: TextPart[];
  /** Which of them was opened. It is the only one that has been read. */
  openedIndex: number;
  /** Whether the file or its text is big enough for a warning. */
  large: boolean;
}

export type Opened<F extends SourceFile> = OpenedContents<F> | OpenedText<F>;

export interface OpeningOptions {
  sequenceMode: SequenceMode;
  pacer: Pacer;
  onProgress?: ProgressListener;
}

function textBytesWithinLimit(members: readonly SetEntry[]): number {
  const total = members.reduce((sum, member) => sum + member.size, 0);
  if (total > MAX_TEXT_BYTES) throw new Refusal('textTooLarge');
  return total;
}

async function openText<F extends SourceFile>(
  set: FileSet<F>,
  entry: SetEntry<F>,
  { sequenceMode, pacer, onProgress }: OpeningOptions,
): Promise<OpenedText<F>> {
  const members = sequenceAround(entry, set.entries, sequenceMode);
  const large = Math.max(textBytesWithinLimit(members), entry.file.size) > WARNING_BYTES;
  const bytes = await entry.read(pacer, onProgress);
  // A loose file holds its own bytes for as long as they are needed. An entry would be inflated again.
  const inHand = { name: entry.name, size: bytes.length, read: set.archive ? async () => bytes : entry.read };
  const parts = asParts(
    members.map((member) => (member === entry ? inHand : member)),
    set.findPicture,
  );
  return { kind: 'text', set, members, parts, openedIndex: members.indexOf(entry), large };
}

/** Opens one of a set's choices: a text with its sequence, or an archive among loose files. */
export async function openChoice<F extends SourceFile>(
  set: FileSet<F>,
  entry: SetEntry<F>,
  options: OpeningOptions,
): Promise<Opened<F>> {
  if (set.archive) return openText(set, entry, options);
  // Judged by name here, because even a look at the first bytes may have to load the whole file.
  if (isTextName(entry.name)) textBytesWithinLimit([entry]);
  if (entry.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
  if (await isArchive(entry.file)) return openSet(await archiveSet(entry.file, options.pacer), options);
  return openText(set, entry, options);
}

/** Opens a set's only choice, or lists its choices when it has several. */
export async function openSet<F extends SourceFile>(
  set: FileSet<F>,
  options: OpeningOptions,
): Promise<Opened<F>> {
  const choices = choicesIn(set);
  if (choices.length === 0) throw new Refusal('noTextInSet');
  return choices.length === 1 ? openChoice(set, choices[0], options) : { kind: 'contents', set, choices };
}
