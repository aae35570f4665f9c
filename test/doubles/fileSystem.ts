import { Platform } from 'react-native';
import type { Device } from './device';

function pathsBelow(device: Device, folderUri: string): string[] {
  const prefix = folderUri.replace(/\/?$/, '/');
  return [...device.files.keys()]
    .filter((uri) => uri.startsWith(prefix))
    .map((uri) => uri.slice(prefix.length));
}

/** The part of expo-file-system/legacy that the app uses. */
export function legacyFileSystemOn(device: Device) {
  return {
    async readDirectoryAsync(uri: string): Promise<string[]> {
      const paths = pathsBelow(device, uri);
      if (paths.length === 0 || device.unreadable.has(uri)) throw new Error(`Uri '${uri}' could not be read`);
      return [...new Set(paths.map((path) => decodeURIComponent(path.split('/')[0])))];
    },
  };
}

/** The part of expo-file-system that the app uses, failing where its Android source does. */
export function fileSystemOn(device: Device) {
  function contentOf(uri: string): Uint8Array {
    const content = device.files.get(uri);
    if (!content) throw new Error(`${uri}: open failed: ENOENT`);
    return content;
  }

  function read(uri: string, start: number, end: number): Uint8Array {
    if (device.unreadable.has(uri)) throw new Error(`${uri}: read failed: EIO`);
    const bytes = contentOf(uri).slice(start, end);
    device.bytesRead += bytes.length;
    return bytes;
  }

  /** A write that fails is torn: half of it stays. */
  function append(uri: string, bytes: Uint8Array): void {
    const isAccepted = device.accepts(uri);
    const written = isAccepted ? bytes : bytes.subarray(0, bytes.length >> 1);
    device.files.set(uri, new Uint8Array(Buffer.concat([contentOf(uri), written])));
    if (!isAccepted) throw new Error('write failed: ENOSPC');
  }

  function keptUntilIdle(bytes: Uint8Array): Uint8Array {
    if (Platform.OS !== 'ios') return bytes;
    device.unfreedBytes += bytes.length;
    setTimeout(() => (device.unfreedBytes = 0));
    return bytes;
  }

  class Location {
    uri: string;

    constructor(...steps: (string | Location)[]) {
      device.pathsParsed++;
      this.uri = steps
        .map((step) => (typeof step === 'string' ? step : step.uri).replace(/\/$/, ''))
        .join('/');
      if (/[[\]|]/.test(this.uri)) throw new Error(`Illegal character in path: ${this.uri}`);
    }

    get name(): string {
      return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
    }
  }

  class Handle {
    offset = 0;

    constructor(private readonly uri: string) {
      contentOf(uri);
    }

    readBytes(length: number): Uint8Array {
      return keptUntilIdle(read(this.uri, this.offset, (this.offset += length)));
    }

    writeBytes(bytes: Uint8Array): void {
      // Nothing holds on to a document's descriptor, so a garbage collection closes it.
      if (this.uri.startsWith('content:')) throw new Error('write failed: EBADF');
      append(this.uri, keptUntilIdle(bytes));
    }

    close(): void {}
  }

  class File extends Location {
    get exists(): boolean {
      return device.files.has(this.uri);
    }

    get size(): number | null {
      if (this.uri.startsWith('content:')) device.blockingQueries++;
      // A provider may leave the size out.
      if (this.uri.includes('/unsized/')) return 0;
      return device.files.get(this.uri)?.length ?? null;
    }

    async bytes(): Promise<Uint8Array> {
      return read(this.uri, 0, Infinity);
    }

    create({ overwrite = false } = {}): void {
      if (this.exists && !overwrite) throw new Error('Unable to create file: it already exists');
      if (!device.accepts(this.uri)) throw new Error('Unable to create file');
      device.files.set(this.uri, new Uint8Array());
    }

    async copy(to: File, { overwrite = false } = {}): Promise<void> {
      if (to.exists && !overwrite) throw new Error('Destination already exists');
      if (!device.accepts(to.uri)) throw new Error('write failed: ENOSPC');
      // The copy goes through a channel, and a pipe's channel has no length.
      device.files.set(to.uri, read(this.uri, 0, this.uri.includes('/pipe/') ? 0 : Infinity));
    }

    write(bytes: Uint8Array, options: { append?: boolean } = {}): void {
      if (Platform.OS === 'ios' && options.append)
        throw new Error('This append crashes the app on a full disk');
      // It is up to the app that provides a folder what the append mode means.
      if (!options.append || this.uri.includes('/overwriting/')) device.files.set(this.uri, new Uint8Array());
      append(this.uri, bytes);
    }

    /** It reports every failure as a cancellation. */
    static pickFileAsync = jest.fn(async () => ({ canceled: true, result: null }));

    open(): Handle {
      if (this.uri.startsWith('content:') && !/\/(?:document|tree)\//.test(this.uri))
        throw new Error(`File handle is not supported for ${this.uri}`);
      return new Handle(this.uri);
    }

    delete(): void {
      contentOf(this.uri);
      if (!device.accepts(this.uri)) throw new Error(`failed to delete '${this.uri}'`);
      device.files.delete(this.uri);
    }
  }

  class Directory extends Location {
    private get pathsBelow(): string[] {
      return pathsBelow(device, this.uri);
    }

    get exists(): boolean {
      return this.pathsBelow.length > 0;
    }

    list(): (File | Directory)[] {
      if (device.unreadable.has(this.uri)) throw new Error('Permission Denial');
      const children = new Set(this.pathsBelow.map((path) => path.replace(/\/.*/, '/')));
      return [...children].map((child) =>
        child.endsWith('/') ? new Directory(this, child) : new File(this, child),
      );
    }

    delete(): void {
      if (!this.exists) throw new Error(`uri '${this.uri}' does not exist`);
      for (const path of this.pathsBelow) device.files.delete(`${this.uri}/${path}`);
    }

    createFile(name: string): File {
      const file = new File(this, name);
      file.create();
      return file;
    }

    static pickDirectoryAsync = jest.fn(() =>
      Promise.reject(Object.assign(new Error('The picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' })),
    );
  }

  // modules/document-folders. As with Android's Downloads, a URI ends in an id and not in the name.
  const nameOf = ({ name }: Location) => name.replace(/^msf:/, '');
  (globalThis.expo.modules ??= {}).DocumentFolders = {
    describe: async (uri: string) => ({ name: nameOf(new Directory(uri)) }),
    list: async (uri: string) =>
      new Directory(uri).list().map((item) => ({
        uri: item.uri,
        name: nameOf(item),
        isFolder: item instanceof Directory,
        size: device.files.get(item.uri)?.length ?? 0,
      })),
  };

  return {
    File,
    Directory,
    FileMode: { ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' },
    Paths: { document: new Directory('file:///app/files'), cache: new Directory('file:///app/cache') },
  };
}
