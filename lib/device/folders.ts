import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import { LIMITS } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/files/pickedFile';
import { readWholeFile } from '@/lib/files/wholeFile';
import { folderSourceOf } from './folderEntries';
import { isHiddenPath } from './hiddenPaths';
import { hasCode } from './nativeError';

/** Only Android's grant of a folder outlasts the run. */
export const CAN_LINK_FOLDER = Platform.OS === 'android';

/** Android's and iOS's codes. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Every file under a folder that was picked, named by its path from there. */
export async function filesInFolder(root: string, pacer?: Pacer): Promise<PickedFile[]> {
  const source = folderSourceOf(root);
  const files: PickedFile[] = [];
  const folders = [{ uri: root, path: '' }];
  for (const folder of folders) {
    for (const { uri, name, size, isFolder } of await source.list(folder.uri)) {
      if (isHiddenPath(name)) continue;
      const path = folder.path + name;
      if (isFolder) folders.push({ uri, path: `${path}/` });
      else files.push({ name: path, size, read: () => readWholeFile(new File(uri), size) });
    }
    if (Math.max(files.length, folders.length) > LIMITS.entries) throw new Refusal('tooManyEntries');
    await pacer?.breathe();
  }
  return files;
}

/** The URI to give `filesInFolder`. Null when the reader cancels. */
export async function pickFolderUri(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (hasCode(error, ...CANCELLED)) return null;
    throw error;
  }
}
