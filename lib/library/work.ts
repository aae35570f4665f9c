export type { Work } from './records';
