import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from '@/lib/library/pickedFile';
import { fromBrowserFile } from './browserFile';

export function adoptPick(_kind: string, assets: DocumentPickerAsset[]): PickedFile[] {
  // The picker makes an object URL for each file, which would hold it until the tab closes.
  assets.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return assets.map(({ file, name }) => fromBrowserFile(file!, name));
}
