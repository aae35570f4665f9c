import { forwarded } from '@/lib/library/forwarded';
import { pickFolderUri } from '@/lib/device/folders';
import { useObserved } from '@/lib/observable';
export const useHasFontFolder = () => useObserved(forwarded.library.fontFolder.isLinked);
export const rescanFonts = () => forwarded.library.fontFolder.rescan();
export const linkFontFolder = () =>
  pickFolderUri().then((uri) => (uri ? forwarded.library.fontFolder.link(uri) : undefined));
