import type { Pacer } from '../pacing';
import type { RangeReader } from './sourceFile';

export interface PictureSize {
  width: number;
  height: number;
}

export interface PictureFile {
  /** Its path in the set, which tells it from the work's other pictures. */
  name: string;
  /** Reads the header alone. Null when it is no picture, cannot be read, or is over the limit. */
  measure(): Promise<PictureSize | null>;
  read(pacer: Pacer): Promise<Uint8Array>;
}

/** One text file of a work. A sequence has several. */
export interface TextPart {
  /** Its path in the set. */
  name: string;
  /** Its length in bytes. */
  size: number;
  /**
   * The position of its first character. Each part takes `size + 1` positions, which no decoding can
   * exceed, so a position is known without reading the parts before it and outlives an unreadable one.
   */
  charStart: number;
  /** The verified bytes. Rejects with a `Refusal`. */
  read(pacer: Pacer): Promise<Uint8Array>;
  /** Present where a range can be read without the rest. */
  readRange?: RangeReader;
  /** The picture that a path written in this text points to. */
  findPicture(path: string): PictureFile | null;
}
