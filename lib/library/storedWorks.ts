export type { ReachedPlace } from './works';
