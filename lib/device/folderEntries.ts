import { requireNativeModule } from 'expo';
import { Directory, File } from 'expo-file-system';
import { yieldThread } from '@/lib/threadPacer';

interface FolderEntry {
  uri: string;
  name: string;
  isFolder: boolean;
  /** In bytes. 0 where it is not known. */
  size: number;
}

interface FolderSource {
  describe(uri: string): Promise<Pick<FolderEntry, 'name'>>;
  list(uri: string): Promise<FolderEntry[]>;
}

const PLAIN_FOLDERS: FolderSource = {
  describe: async (uri) => new Directory(uri),
  async list(uri) {
    // Listing blocks, so the interface gets a turn between folders.
    await yieldThread();
    return new Directory(uri).list().map((item) => {
      const isFile = item instanceof File;
      return { uri: item.uri, name: item.name, isFolder: !isFile, size: isFile ? (item.size ?? 0) : 0 };
    });
  },
};

/**
 * Android's `content:` URIs may hold ids in place of names. expo-file-system gives the names only through `info()`,
 * which blocks while it walks the whole subtree, so modules/document-folders lists those folders instead.
 */
export function folderSourceOf(uri: string): FolderSource {
  return uri.startsWith('content:') ? requireNativeModule<FolderSource>('DocumentFolders') : PLAIN_FOLDERS;
}
