import type { Pacer } from '../../pacing';
import type { FileSet } from '../fileSet';
import { baseNameOf, isArchiveName, isTextName, tidyName } from '../paths';
import { pictureFinder } from '../pictures';
import { startsWithBytes, type SetEntry, type SourceFile } from '../sourceFile';
import { readDirectory, type DirectoryRecord } from './directory';
import { entryReader, extractEntry } from './extract';
import { archiveRefusal } from './faults';

/** An archive starts with an entry, with its end record if it has none, or with the mark of a split one. */
const SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', 'PK\x07\x08'];
const OTHER_ARCHIVE = /\.(?:7z|rar|lzh|lha|tar|tgz|gz)$/i;
/** Every EPUB has this entry. */
const EPUB_CONTAINER = /(?:^|\/)META-INF\/container\.xml$/i;

/** A file that is only named like an archive counts too: it is a self-extractor, or else damaged. */
export async function isArchive(file: SourceFile): Promise<boolean> {
  const start = await file.read(0, 4);
  if (start.length === 0) return false;
  return SIGNATURES.some((mark) => startsWithBytes(start, mark)) || isArchiveName(file.name);
}

function refuseUnlessReadable(records: DirectoryRecord[], isWhole: boolean): void {
  const texts = records.filter(({ name }) => isTextName(name));
  if (texts.some((text) => !text.fault)) return;
  if (texts.length > 0 || !isWhole) throw archiveRefusal(texts[0]?.fault ?? 'damaged');
  if (records.some(({ name }) => EPUB_CONTAINER.test(name))) throw archiveRefusal('epub');
  const isNested = records.some(({ name }) => isArchiveName(name) || OTHER_ARCHIVE.test(name));
  throw archiveRefusal(isNested ? 'nestedArchive' : undefined);
}

/** Lists an archive without inflating anything. Refuses one that holds no text worth trying. */
export async function archiveSet<F extends SourceFile>(file: F, pacer: Pacer): Promise<FileSet<F>> {
  const { records, isWhole } = await readDirectory(file, pacer);
  refuseUnlessReadable(records, isWhole);
  const entries = records.map((record): SetEntry<F> => ({
    name: record.name,
    size: record.size,
    file,
    crc: record.crc,
    read: (entryPacer) => extractEntry(file, record, entryPacer),
    rangeReader: () => entryReader(file, record),
  }));
  const name = baseNameOf(tidyName(file.name)).replace(/\.zip$/i, '') || null;
  return { name, archive: file, entries, findPicture: pictureFinder(() => entries) };
}
