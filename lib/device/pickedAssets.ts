import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { PickedFile } from '@/lib/library/pickedFile';
import { fromPhoneFile } from './phoneFile';

/** Kept by kind, because a font may be picked while the books of the last pick are still being read. */
const copiesInUse = new Map<string, string[]>();

function deleteStaleCopies(): void {
  const inUse = new Set([...copiesInUse.values()].flat());
  try {
    for (const copy of new Directory(Paths.cache, 'DocumentPicker').list()) {
      if (!inUse.has(copy.name)) copy.delete();
    }
  } catch {
    // The system clears the cache in the end, and the pick itself has succeeded.
  }
}

/** Takes over the copies that the picker left in the cache, and deletes those of the pick before. */
export function adoptPick(kind: string, assets: DocumentPickerAsset[]): PickedFile[] {
  const copies = assets.map(({ uri }) => new File(uri));
  copiesInUse.set(
    kind,
    copies.map(({ name }) => name),
  );
  deleteStaleCopies();
  // A copy's own name is generated.
  return copies.map((copy, index) => fromPhoneFile(copy, assets[index].name));
}
