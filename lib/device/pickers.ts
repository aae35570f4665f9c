import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '@/lib/files/pickedFile';
import { fromPickedAsset } from './pickedAssets';

/** Providers label files inconsistently, so these are wide, and the import judges by the bytes. */
const MEDIA_TYPES = {
  books: [
    'text/plain',
    'application/zip',
    'application/x-zip-compressed',
    'application/octet-stream',
    'image/*',
  ],
  font: ['*/*'],
  picture: ['image/jpeg', 'image/png', 'image/gif', 'image/webp'],
};

async function pick(kind: keyof typeof MEDIA_TYPES): Promise<PickedFile[] | null> {
  const { assets } = await getDocumentAsync({
    type: MEDIA_TYPES[kind],
    multiple: kind === 'books',
    copyToCacheDirectory: true,
    base64: false,
  });
  return assets?.length ? assets.map(fromPickedAsset) : null;
}

/** Texts and archives, with any pictures picked beside them. Null when the reader cancels. */
export function pickBookFiles(): Promise<PickedFile[] | null> {
  return pick('books');
}

/** Null when the reader cancels. */
export async function pickFontFile(): Promise<PickedFile | null> {
  return (await pick('font'))?.[0] ?? null;
}

/** Null when the reader cancels. Rejects when the system refuses access. */
export async function pickPicture(): Promise<PickedFile | null> {
  return (await pick('picture'))?.[0] ?? null;
}
