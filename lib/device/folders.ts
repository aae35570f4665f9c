import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { Refusal } from '@/engine/refusal';
import { LIMITS } from '@/engine/source/limits';
import type { PickedFile } from '@/lib/library/pickedFile';
import { fromPhoneFile } from './phoneFile';

/** Only Android's grant of a folder outlasts the run. */
export const CAN_LINK_FOLDER = Platform.OS === 'android';

/** Android's and iOS's codes. */
const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** Every Android provider but the phone's own storage may put an id in a URI where the name would be. */
const URI_WITHOUT_NAME = /^content:\/\/(?!com\.android\.externalstorage\.documents\/)/;

function namesIn(folder: Directory, items: (Directory | File)[]): string[] {
  const displayed = URI_WITHOUT_NAME.test(folder.uri) ? folder.info().files : undefined;
  return displayed?.length === items.length ? displayed : items.map(({ name }) => name);
}

/** Every file under a folder that was picked, named by its path from there. */
export async function filesInFolder(uri: string): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  const folders = [{ folder: new Directory(uri), path: '' }];
  for (const { folder, path } of folders) {
    const items = folder.list();
    namesIn(folder, items).forEach((name, index) => {
      const item = items[index];
      if (item instanceof File) files.push(fromPhoneFile(item, path + name));
      else folders.push({ folder: item, path: `${path}${name}/` });
    });
    if (Math.max(files.length, folders.length) > LIMITS.entries) throw new Refusal('tooManyEntries');
    // Listing blocks, so the interface gets a turn between folders.
    await new Promise((resume) => setTimeout(resume));
  }
  return files;
}

/** The URI to give `filesInFolder`. Null when the reader cancels. */
export async function pickFolderUri(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return null;
    throw error;
  }
}
