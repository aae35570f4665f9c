import type { Pacer } from '../pacing';
import { Refusal } from '../refusal';
import { choicesIn, type FileSet } from './fileSet';
import { MAX_FILE_BYTES, textBytesWithinLimit, WARNING_BYTES } from './limits';
import { asParts, type Member } from './parts';
import { folderOf, isTextName } from './paths';
import { sequencesAmong, type SequenceMode } from './sequence';
import type { SetEntry, SourceFile } from './sourceFile';
import type { TextPart } from './textPart';
import { archiveSet, isArchive } from './zip/archive';

/** An entry up to this size has its CRC checked before it is shown. A longer one is shown while it inflates. */
const STREAMED_BYTES = 64 * 1024;

/** A key under `note` in the strings: much text to count, or a large archive to store. */
type SizeWarning = 'large' | 'largeArchive';

/** A set from which the reader has yet to choose. */
export interface OpenedContents<F extends SourceFile> {
  kind: 'contents';
  set: FileSet<F>;
  choices: SetEntry<F>[];
  warning: SizeWarning | null;
}

export interface OpenedText<F extends SourceFile> {
  kind: 'text';
  set: FileSet<F>;
  /** The work's texts in order, and the part for each. */
  members: SetEntry<F>[];
  parts: TextPart[];
  /** Which of them was opened. */
  openedIndex: number;
  warning: SizeWarning | null;
  /**
   * A long entry of an archive can be read before all of it is inflated. This inflates the rest, and rejects with
   * a `Refusal` if its size or CRC is wrong. Record the work only afterwards.
   */
  verify(pacer: Pacer): Promise<void>;
}

export type Opened<F extends SourceFile> = OpenedContents<F> | OpenedText<F>;

interface OpenOptions {
  sequenceMode: SequenceMode;
  pacer: Pacer;
}

/** The opened text, read in such a way that no byte of it is inflated twice. */
async function openedMember(set: FileSet, entry: SetEntry, pacer: Pacer): Promise<Member> {
  const { name, size } = entry;
  // Reading a plain file shows that it can be read, and tells its true size.
  if (!set.archive) return { name, size: (await entry.read(pacer)).length, read: entry.read };
  const readRange = entry.rangeReader();
  // The first byte is enough to refuse a long entry that is encrypted or has no sound header.
  await readRange(0, size > STREAMED_BYTES ? 1 : size, pacer);
  return { name, size, readRange, read: (readPacer) => readRange(0, size, readPacer) };
}

async function openText<F extends SourceFile>(
  set: FileSet<F>,
  entry: SetEntry<F>,
  { sequenceMode, pacer }: OpenOptions,
): Promise<OpenedText<F>> {
  const folder = folderOf(entry.name);
  const siblings = set.entries.filter(({ name }) => name.startsWith(folder));
  const members = sequencesAmong(siblings, sequenceMode).find((group) => group.includes(entry)) ?? [entry];
  const isLarge = textBytesWithinLimit(members) > WARNING_BYTES;
  const opened = await openedMember(set, entry, pacer);
  return {
    kind: 'text',
    set,
    members,
    parts: asParts(
      members.map((member) => (member === entry ? opened : member)),
      set.findPicture,
    ),
    openedIndex: members.indexOf(entry),
    warning: isLarge ? 'large' : null,
    async verify(verifyPacer) {
      if (set.archive) await opened.read(verifyPacer);
    },
  };
}

/** Opens one of a set's choices: a text with its sequence, or an archive among plain files. */
export async function openChoice<F extends SourceFile>(
  set: FileSet<F>,
  entry: SetEntry<F>,
  options: OpenOptions,
): Promise<Opened<F>> {
  if (set.archive) return openText(set, entry, options);
  // Judged by name here, because even a look at the first bytes may have to load the whole file.
  if (isTextName(entry.name)) textBytesWithinLimit([entry]);
  if (entry.size > MAX_FILE_BYTES) throw new Refusal('fileTooLarge');
  if (!(await isArchive(entry.file))) return openText(set, entry, options);
  const opened = await openSet(await archiveSet(entry.file, options.pacer), options);
  return { ...opened, warning: opened.warning ?? (entry.size > WARNING_BYTES ? 'largeArchive' : null) };
}

/** Opens a set's only choice, or lists its choices when it has several. */
export async function openSet<F extends SourceFile>(
  set: FileSet<F>,
  options: OpenOptions,
): Promise<Opened<F>> {
  const choices = choicesIn(set);
  if (choices.length === 0) throw new Refusal('noTextInSet');
  if (choices.length === 1) return openChoice(set, choices[0], options);
  return { kind: 'contents', set, choices, warning: null };
}
