import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from '@/lib/files/pickedFile';
import { fromBrowserFile } from './browserFile';

export function fromPickedAsset({ uri, file, name }: DocumentPickerAsset): PickedFile {
  // The picker makes an object URL for each file, which would hold it until the tab closes.
  URL.revokeObjectURL(uri);
  return fromBrowserFile(file!, name);
}

/** A browser's picker makes no copies. */
export function deletePickedCopies(): void {}
