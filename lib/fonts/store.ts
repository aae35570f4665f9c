import { forwarded } from '@/lib/library/forwarded';
import type { PickedFile } from '@/lib/library/pickedFile';
export { useFontFiles } from '@/lib/library/context';
export type { FontFile } from './fonts';
export const importFont = (f: PickedFile) => forwarded.library.fonts.add(f);
export const deleteFont = (id: string) => forwarded.library.fonts.remove(id);
export const readFontBytes = (id: string) => forwarded.library.fonts.read(id);
