import type { File } from 'expo-file-system';
import { readWholeFile } from '@/lib/files/wholeFile';
import type { PickedFile } from '@/lib/library/pickedFile';

export function fromPhoneFile(file: File, name: string): PickedFile {
  let size: number | undefined;
  return {
    name,
    // Asked only when wanted: in an Android folder each answer is a call into another app.
    get size() {
      return (size ??= file.size ?? 0);
    },
    read: () => readWholeFile(file),
  };
}
