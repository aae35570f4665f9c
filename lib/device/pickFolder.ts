import type { PickedFile } from '@/lib/library/pickedFile';
import { folderSourceOf } from './folderEntries';
import { filesInFolder, pickFolderUri } from './folders';

/** Null when the reader cancels. Rejects with a `Refusal` when the folder holds too many entries. */
export async function pickNamedFolder(): Promise<{ name: string; files: PickedFile[] } | null> {
  const uri = await pickFolderUri();
  if (uri === null) return null;
  const { name } = await folderSourceOf(uri).describe(uri);
  return { name, files: await filesInFolder(uri) };
}
