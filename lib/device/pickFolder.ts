import type { Pacer } from '@/engine/pacing';
import type { PickedFile } from '@/lib/files/pickedFile';
import { folderSourceOf } from './folderEntries';
import { filesInFolder, pickFolderUri } from './folders';

export interface PickedFolder {
  name: string;
  /** A step of its own, because it may take long. Rejects with a `Refusal` when there are too many entries. */
  listFiles(pacer: Pacer): Promise<PickedFile[]>;
}

/** Null when the reader cancels. */
export async function pickFolder(): Promise<PickedFolder | null> {
  const uri = await pickFolderUri();
  if (uri === null) return null;
  const { name } = await folderSourceOf(uri).describe(uri);
  return { name, listFiles: (pacer) => filesInFolder(uri, pacer) };
}
