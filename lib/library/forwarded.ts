import type { Library } from './library';

export const forwarded = {} as { library: Library };
