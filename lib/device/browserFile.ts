import type { PickedFile } from '@/lib/files/pickedFile';

export function fromBrowserFile(file: File, name: string): PickedFile {
  return {
    name,
    // In a picked folder each size is a blocking call to the browser's process, so it is asked for only when wanted.
    get size() {
      return file.size;
    },
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
