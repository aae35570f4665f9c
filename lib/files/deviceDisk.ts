import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { FILE_KEY, FOLDERS, type Disk, type Folder } from './disk';
import { readRange, readWholeFile } from './wholeFile';

/** Writing blocks the thread, so a long file is written piece by piece. */
const PIECE_BYTES = 1024 * 1024;

function directoryOf(folder: Folder): Directory {
  return folder === 'cache' ? new Directory(Paths.cache, 'works') : new Directory(Paths.document, folder);
}

export function deviceDisk(): Disk {
  // Each new `Directory` or `File` parses a URL in JavaScript, which takes half a millisecond on a phone.
  const directories = Object.fromEntries(FOLDERS.map((folder) => [folder, directoryOf(folder)]));

  /** Keys come back from stored records, so they are checked before they become paths. */
  function fileOf(key: string): File {
    const match = FILE_KEY.exec(key);
    if (!match) throw new Error(`Not a key of the file store: ${key}`);
    return new File(directories[match[1]], match[2]);
  }

  return {
    async sizeOf(key) {
      const file = fileOf(key);
      return file.exists ? file.size : null;
    },

    async read(key, start = 0, end = Infinity) {
      const file = fileOf(key);
      return start === 0 && end >= file.size ? readWholeFile(file) : readRange(file, start, end);
    },

    async write(key, bytes, pacer) {
      const file = fileOf(key);
      file.create({ intermediates: true, overwrite: true });
      // On iOS only a handle reports a full disk as an error: `file.write` appends with a call that raises.
      const handle = file.open(FileMode.WriteOnly);
      try {
        for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
          // A copy, so that native code is never handed a view into a longer buffer.
          handle.writeBytes(bytes.slice(at, at + PIECE_BYTES));
          await pacer.breathe();
        }
      } finally {
        handle.close();
      }
    },

    async remove(key) {
      const file = fileOf(key);
      if (file.exists) file.delete();
    },

    async keysIn(folder) {
      const { exists, uri } = directories[folder];
      // `Directory.list()` would block while it makes a `File` of each of thousands of books.
      const names = exists ? await readDirectoryAsync(uri) : [];
      return names.map((name) => `${folder}/${name}`).filter((key) => FILE_KEY.test(key));
    },
  };
}
