import type { Pacer } from '../pacing';

/** Hears how much of a long step is done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Gives the bytes from `start` up to `end`, or to the end of the file if that is nearer. Rejects with a `Refusal`. */
export type RangeReader = (start: number, end: number, pacer: Pacer) => Promise<Uint8Array>;

/** A file on disk or in memory, read by ranges. */
export interface SourceFile {
  /** Its path in the set, separated by '/'. */
  readonly name: string;
  readonly size: number;
  /** The bytes from `start` up to `end`, or to the end of the file if that is nearer. Rejects with a `Refusal`. */
  read(start: number, end: number): Promise<Uint8Array>;
}

/** One member of a set: a plain file, or an entry of an archive. */
export interface SetEntry<F extends SourceFile = SourceFile> {
  readonly name: string;
  readonly size: number;
  /** The file itself, or the archive that holds the entry. */
  readonly file: F;
  /** The CRC-32 that an archive states for the entry. Null for a plain file. */
  readonly crc: number | null;
  /** All of it, verified. Rejects with a `Refusal`. */
  read(pacer: Pacer): Promise<Uint8Array>;
  /** A reader that inflates only as far as it is asked. Only a range that reaches the end is verified. */
  rangeReader(): RangeReader;
}

export const totalSize = (files: readonly { size: number }[]): number =>
  files.reduce((sum, { size }) => sum + size, 0);

export function viewOfBytes(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function startsWithBytes(bytes: Uint8Array, mark: string): boolean {
  return Array.from(mark).every((character, i) => bytes[i] === character.charCodeAt(0));
}
