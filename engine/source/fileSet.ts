import { Refusal } from '../refusal';
import { LIMITS } from './limits';
import { inNaturalOrder } from './naturalOrder';
import { distinctNamer, isArchiveName, isDesktopMetadata, isTextName, tidyName } from './paths';
import { pictureFinder, type PictureFinder } from './pictures';
import type { SetEntry, SourceFile } from './sourceFile';

/** One pick, one folder or one archive. Sequences and pictures are looked for inside it, and nowhere else. */
export interface FileSet<F extends SourceFile = SourceFile> {
  /** Null for loose files. */
  archive: F | null;
  entries: readonly SetEntry<F>[];
  findPicture: PictureFinder;
}

export function looseEntry<F extends SourceFile>(file: F, name = tidyName(file.name)): SetEntry<F> {
  return {
    name,
    // A picker's figure is corrected once the file has been read.
    get size() {
      return file.size;
    },
    file,
    read: () => file.read(0, Infinity),
    readStart: (length) => file.read(0, length),
  };
}

export function looseSet<F extends SourceFile>(files: readonly F[]): FileSet<F> {
  const distinct = distinctNamer();
  const entries = files
    .filter((file) => files.length === 1 || !isDesktopMetadata(file.name))
    .map((file) => looseEntry(file, distinct(tidyName(file.name))));
  if (entries.length > LIMITS.entries) throw new Refusal('tooManyEntries');
  return { archive: null, entries, findPicture: pictureFinder(() => entries) };
}

/** What a reader can open in a set, in natural order. A file picked alone is tried whatever its name. */
export function choicesIn<F extends SourceFile>({ archive, entries }: FileSet<F>): SetEntry<F>[] {
  if (!archive && entries.length === 1) return [...entries];
  return inNaturalOrder(entries.filter(({ name }) => isTextName(name) || (!archive && isArchiveName(name))));
}
