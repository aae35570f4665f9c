// Plays the reader's part in the system's file picker.
import { device } from './deviceStorage';
import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';
import type { DocumentPickerResult } from 'expo-document-picker';

const answer = jest.fn<Promise<DocumentPickerResult>, []>();
let isOpen = false;
jest.doMock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (isOpen)
      throw new Error('Different document picking in progress. Await other document picking first.');
    isOpen = true;
    return answer().finally(() => (isOpen = false));
  },
}));

/** The picker copies each file into the cache, under a generated name. */
export function offerToPicker(files: Record<string, Uint8Array>): void {
  answer.mockImplementationOnce(async () => ({
    canceled: false,
    assets: Object.entries(files).map(([name, bytes]) => {
      const uri = `file:///app/cache/DocumentPicker/${randomUUID()}${extname(name)}`;
      device.files.set(uri, bytes);
      return { name, uri, size: bytes.length, lastModified: 0 };
    }),
  }));
}

export function cancelNextPick(): void {
  answer.mockResolvedValueOnce({ canceled: true, assets: null });
}

export function failNextPick(): void {
  answer.mockRejectedValueOnce(new Error('Failed to read the selected document.'));
}
