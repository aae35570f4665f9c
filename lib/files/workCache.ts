import { forwarded } from '@/lib/library/forwarded';
export const writeWorkCache = (id: string, text: string) => forwarded.library.works.savePageIndex(id, text);
