import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { once } from '@/engine/once';
import type { PickedFile } from '@/lib/files/pickedFile';
import { handedCopies, readWholeFile } from '@/lib/files/wholeFile';

/** The picker hands over a copy in the cache, whose own name is generated. */
export function fromPickedAsset({ uri, name }: DocumentPickerAsset): PickedFile {
  // Making thousands of `File`s at once would freeze the app for seconds.
  const copy = once(() => new File(uri));
  return {
    name,
    get size() {
      return copy().size ?? 0;
    },
    read: () => readWholeFile(copy()),
  };
}

/** For the start of the process. Later on, a copy may belong to a pick that is still being stored. */
export function deletePickedCopies(): void {
  try {
    handedCopies().delete();
  } catch {
    // There were none, or the system clears the cache in the end.
  }
}
