import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Pacer } from '@/engine/pacing';
import type { Folder } from './disk';

/** Hashing blocks the thread on a phone, so a long file is hashed in pieces, and then their digests are. */
const PIECE_BYTES = 2 * 1024 * 1024;
const DIGEST_BYTES = 32;

async function sha256(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>));
}

/** A key made of a file's length and hash, so the same bytes are stored once and no name reaches the disk. */
export async function keyForContent(folder: Folder, bytes: Uint8Array, pacer: Pacer): Promise<string> {
  const pieces = Math.ceil(bytes.length / PIECE_BYTES);
  // One byte more, because an empty array has no address to give to native code.
  const digests = new Uint8Array(pieces * DIGEST_BYTES + 1);
  for (let i = 0; i < pieces; i++) {
    digests.set(await sha256(bytes.subarray(i * PIECE_BYTES, (i + 1) * PIECE_BYTES)), i * DIGEST_BYTES);
    await pacer.breathe();
  }
  const hash = (await sha256(digests)).subarray(0, DIGEST_BYTES / 2);
  return `${folder}/${bytes.length}-${Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}

/** The length of the file that a key from `keyForContent` stands for. */
export function sizeInKey(key: string): number {
  return parseInt(key.slice(key.indexOf('/') + 1), 10);
}
