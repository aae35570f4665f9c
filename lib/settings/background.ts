import { forwarded } from '@/lib/library/forwarded';
import type { PickedFile } from '@/lib/library/pickedFile';
export const storeBackground = (f: PickedFile) => forwarded.library.backgrounds.add(f);
export const readBackgroundBytes = (uri: string) => forwarded.library.backgrounds.read(uri);
