import type { PickedFile } from '@/lib/library/pickedFile';

export function fromBrowserFile(file: File, name: string): PickedFile {
  return { name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
