import { forwarded } from '@/lib/library/forwarded';
export const requestSources = (_id: string) => {};
export const takeSources = (id: string) =>
  Promise.all([forwarded.library.works.parts(id), forwarded.library.works.readPageIndex(id)]);
