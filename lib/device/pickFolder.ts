import type { PickedFile } from '@/lib/library/pickedFile';
import { filesInFolder, pickFolderUri } from './folders';

/** Null when the reader cancels. Rejects with a `Refusal` when the folder holds too many entries. */
export async function pickFolder(): Promise<PickedFile[] | null> {
  const uri = await pickFolderUri();
  return uri === null ? null : filesInFolder(uri);
}
