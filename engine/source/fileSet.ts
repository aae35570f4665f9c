import { Refusal } from '../refusal';
import { LIMITS } from './limits';
import { inNaturalOrder } from './naturalOrder';
import { distinctNamer, isArchiveName, isDesktopMetadata, isTextName, tidyName } from './paths';
import { pictureFinder, type PictureFinder } from './pictures';
import { sequencesAmong, type SequenceMode } from './sequence';
import type { SetEntry, SourceFile } from './sourceFile';

/** One pick, one folder or one archive. Sequences and pictures are looked for inside it, and nowhere else. */
export interface FileSet<F extends SourceFile = SourceFile> {
  /** The folder's name, or the archive's without `.zip`. Null for a pick of files. */
  name: string | null;
  /** Null for plain files. */
  archive: F | null;
  entries: readonly SetEntry<F>[];
  findPicture: PictureFinder;
}

export function fileEntry<F extends SourceFile>(file: F, name = tidyName(file.name)): SetEntry<F> {
  return {
    name,
    // A picker may report a wrong size, which is corrected once the file has been read.
    get size() {
      return file.size;
    },
    file,
    crc: null,
    read: () => file.read(0, Infinity),
    rangeReader: () => (start, end) => file.read(start, end),
  };
}

export function setOfFiles<F extends SourceFile>(
  files: readonly F[],
  name: string | null = null,
): FileSet<F> {
  const distinct = distinctNamer();
  const entries = files
    .filter((file) => files.length === 1 || !isDesktopMetadata(file.name))
    .map((file) => fileEntry(file, distinct(tidyName(file.name))));
  if (entries.length > LIMITS.entries) throw new Refusal('tooManyEntries');
  return { name, archive: null, entries, findPicture: pictureFinder(() => entries) };
}

/** What a reader can open in a set, in natural order. A file picked alone is tried whatever its name. */
export function choicesIn<F extends SourceFile>({ archive, entries }: FileSet<F>): SetEntry<F>[] {
  if (!archive && entries.length === 1) return [...entries];
  return inNaturalOrder(entries.filter(({ name }) => isTextName(name) || (!archive && isArchiveName(name))));
}

/** A set's choices, with the members of each sequence gathered in reading order where the first is listed. */
export function worksIn<F extends SourceFile>(set: FileSet<F>, mode: SequenceMode): SetEntry<F>[][] {
  const sequenceOf = new Map<SetEntry<F>, SetEntry<F>[]>();
  for (const members of sequencesAmong(set.entries, mode)) {
    for (const member of members) sequenceOf.set(member, members);
  }
  return [...new Set(choicesIn(set).map((choice) => sequenceOf.get(choice) ?? [choice]))];
}
