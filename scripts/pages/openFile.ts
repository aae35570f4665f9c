import { readdirSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { basename, dirname, join, resolve } from 'node:path';
import { Pacer } from '../../engine/pacing';
import { Refusal } from '../../engine/refusal';
import { choicesIn, fileEntry, type FileSet } from '../../engine/source/fileSet';
import { LIMITS } from '../../engine/source/limits';
import { openChoice, type Opened } from '../../engine/source/openSet';
import { tidyName } from '../../engine/source/paths';
import { pictureFinder } from '../../engine/source/pictures';
import type { SequenceMode } from '../../engine/source/sequence';
import type { SourceFile } from '../../engine/source/sourceFile';
import type { TextPart } from '../../engine/source/textPart';

/** It has no `parts` when an archive holds several texts and none was named. */
type OpenedFile = Opened<SourceFile> & { parts?: TextPart[] };

function orElse<T>(attempt: () => T, fallback: T): T {
  try {
    return attempt();
  } catch {
    return fallback;
  }
}

async function readRange(path: string, start: number, end: number): Promise<Uint8Array> {
  const handle = await open(path);
  try {
    const { size } = await handle.stat();
    const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
    const { bytesRead } = await handle.read(bytes, 0, bytes.length, start);
    return bytes.subarray(0, bytesRead);
  } finally {
    await handle.close();
  }
}

/** Touches the disk only when asked, since a folder may hold all of Aozora Bunko. */
function fileOnDisk(root: string, name: string): SourceFile {
  return {
    name,
    get size() {
      return orElse(() => statSync(join(root, name)).size, 0);
    },
    read: (start, end) =>
      readRange(join(root, name), start, end).catch(() => Promise.reject(new Refusal('unreadable'))),
  };
}

function entriesIn(root: string, { deep }: { deep: boolean }) {
  const names: string[] = [];
  const folders = [''];
  for (const folder of folders) {
    for (const item of orElse(() => readdirSync(join(root, folder), { withFileTypes: true }), [])) {
      if (item.isDirectory()) folders.push(`${folder}${item.name}/`);
      else names.push(folder + item.name);
    }
    if (!deep || names.length + folders.length > LIMITS.entries) break;
  }
  return names.map((name) => fileEntry(fileOnDisk(root, name)));
}

const folderSets = new Map<string, FileSet>();

/** Only one folder's texts ever join, so the folders below it are listed only to find a picture. */
function folderSet(root: string): FileSet {
  const set = folderSets.get(root) ?? {
    name: basename(root) || null,
    archive: null,
    entries: entriesIn(root, { deep: false }),
    findPicture: pictureFinder(() => entriesIn(root, { deep: true })),
  };
  folderSets.set(root, set);
  return set;
}

/** Opens a file as the app opens it from a picked folder. Rejects with a `Refusal`. */
export async function openFile(
  path: string,
  { entry, sequenceMode }: { entry?: string; sequenceMode: SequenceMode },
): Promise<OpenedFile> {
  const options = { sequenceMode, pacer: new Pacer() };
  const folder = folderSet(dirname(resolve(path)));
  const name = basename(path);
  const file = folder.entries.find((sibling) => sibling.file.name === name);
  if (!file) throw new Refusal('unreadable');

  const result = await openChoice(folder, file, options);
  if (entry === undefined || !result.set.archive) return result;
  const chosen = choicesIn(result.set).find((choice) => choice.name === tidyName(entry));
  if (!chosen) throw new Refusal('noTextInArchive');
  if (result.kind === 'text') return result;
  const opened = await openChoice(result.set, chosen, options);
  return { ...opened, warning: opened.warning ?? result.warning };
}
