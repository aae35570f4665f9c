import { describeEntry, describeWork } from '@/engine/book/describeText';
import type { Pacer } from '@/engine/pacing';
import { worksIn } from '@/engine/source/fileSet';
import { asParts } from '@/engine/source/parts';
import { isArchiveName } from '@/engine/source/paths';
import { archiveSet } from '@/engine/source/zip/archive';
import type { Settings } from '@/lib/settings/schema';
import { unlessRefused, type BookEntry } from '../bookFile';
import type { Head } from '../records';

/** An archive that holds one work has that work's head. */
async function describeArchive({ file }: BookEntry, settings: Settings, pacer: Pacer): Promise<Head | null> {
  const set = await archiveSet(file, pacer);
  const works = worksIn(set, settings.sequenceMode);
  if (works.length !== 1) return null;
  const members = works[0].map((entry) => ({ ...entry, readRange: entry.rangeReader() }));
  return describeWork(asParts(members, set.findPicture), set.name, settings.encodingMode, pacer);
}

/** What the contents list shows of a file. Null when it has no head, or cannot be read. */
export async function readEntryHead(
  entry: BookEntry,
  settings: Settings,
  pacer: Pacer,
): Promise<Head | null> {
  const head = await unlessRefused(
    isArchiveName(entry.name)
      ? describeArchive(entry, settings, pacer)
      : describeEntry(entry, settings.encodingMode, pacer),
  );
  return head && { title: head.title, subtitle: head.subtitle, author: head.author };
}
