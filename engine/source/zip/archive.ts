import type { Pacer } from '../../pacing';
import type { FileSet } from '../fileSet';
import { isArchiveName, isTextName } from '../paths';
import { pictureFinder } from '../pictures';
import { startsWithBytes, type SetEntry, type SourceFile } from '../sourceFile';
import { readDirectory, type DirectoryRecord } from './directory';
import { extractEntry, extractStart } from './extract';
import { archiveRefusal } from './faults';

/** An archive opens with an entry, with its end record if it has none, or with the mark of a split one. */
const OPENINGS = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'];
const OTHER_ARCHIVE = /\.(?:7z|rar|lzh|lha|tar|tgz|gz)$/i;

/** A file that is only named like an archive counts too: it is a self-extractor, or else damaged. */
export async function isArchive(file: SourceFile): Promise<boolean> {
  const opening = await file.read(0, 4);
  if (opening.length === 0) return false;
  return OPENINGS.some((mark) => startsWithBytes(opening, mark)) || isArchiveName(file.name);
}

function refuseUnlessReadable(records: DirectoryRecord[], isWhole: boolean): void {
  const texts = records.filter(({ name }) => isTextName(name));
  if (texts.some((text) => !text.fault)) return;
  const isNested = records.some(({ name }) => isArchiveName(name) || OTHER_ARCHIVE.test(name));
  throw archiveRefusal(texts[0]?.fault ?? (!isWhole ? 'damaged' : isNested ? 'nestedArchive' : undefined));
}

/** Lists an archive without inflating anything. Refuses one that holds no text worth trying. */
export async function archiveSet<F extends SourceFile>(file: F, pacer: Pacer): Promise<FileSet<F>> {
  const { records, isWhole } = await readDirectory(file, pacer);
  refuseUnlessReadable(records, isWhole);
  const entries = records.map((record): SetEntry<F> => ({
    name: record.name,
    size: record.size,
    file,
    read: (entryPacer, onProgress) => extractEntry(file, record, entryPacer, onProgress),
    readStart: (length) => extractStart(file, record, length),
  }));
  return { archive: file, entries, findPicture: pictureFinder(() => entries) };
}
