import { forwarded } from '@/lib/library/forwarded';
import { isWork } from './records';
import type { ReachedPlace } from './storedWorks';
export { useWork } from './context';
export const allWorks = () => forwarded.library.shelf.recent().filter(isWork);
export const findWork = (id: string) => forwarded.library.works.find(id);
export const markOpened = (id: string, _found?: unknown) => forwarded.library.works.markOpened(id);
export const removeFromList = (id: string) => forwarded.library.shelf.removeFromList(id);
export const recordPlace = (id: string, p: ReachedPlace) => forwarded.library.works.recordPlace(id, p);
export const worksRecord = {
  get state() {
    return forwarded.library.shelf;
  },
};
