import type { Pacer } from '@/engine/pacing';

/** The system may empty `cache` at any time. */
export const FOLDERS = ['books', 'fonts', 'backgrounds', 'records', 'cache'] as const;
export type Folder = (typeof FOLDERS)[number];

/** A file's key: its folder, and a name that the app made. */
export const FILE_KEY = new RegExp(`^(${FOLDERS.join('|')})/([\\da-f-]+)$`);

/** Holds files by key. */
export interface Disk {
  /** Null when there is no such file. */
  sizeOf(key: string): Promise<number | null>;
  /** Stops at the end of the file if that comes before `end`. */
  read(key: string, start?: number, end?: number): Promise<Uint8Array>;
  /** An interrupted write may leave a file that is too short. */
  write(key: string, bytes: Uint8Array, pacer: Pacer): Promise<void>;
  remove(key: string): Promise<void>;
  keysIn(folder: Folder): Promise<string[]>;
}

/** Takes a file's next bytes, and may keep them. */
export type ByteSink = (bytes: Uint8Array) => Promise<void>;
