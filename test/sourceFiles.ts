import { zipSync, type ZipOptions } from 'fflate';
import { Pacer } from '../engine/pacing';
import { setOfFiles } from '../engine/source/fileSet';
import { openChoice, openSet } from '../engine/source/openSet';
import type { SequenceMode } from '../engine/source/sequence';
import type { SourceFile } from '../engine/source/sourceFile';
import type { TextPart } from '../engine/source/textPart';

type Content = string | Uint8Array;

export const bytesOf = (content: Content) =>
  typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
export const textOf = async (part: TextPart) => Buffer.from(await part.read(new Pacer())).toString();

export function zipOf(entries: Record<string, Content>, options: ZipOptions = {}): Uint8Array {
  const contents = Object.entries(entries).map(([name, content]) => [name, bytesOf(content)]);
  return zipSync(Object.fromEntries(contents), { mtime: new Date(2020, 0, 1), ...options });
}

/** Enough of a PNG to be measured. */
export function pngHeader(width: number, height: number): Uint8Array {
  const header = Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDRwwwwhhhh', 'latin1');
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return new Uint8Array(header);
}

/** Bytes that do not compress, and are the same in every run. */
export function noise(length: number): Uint8Array {
  let state = 1;
  return new Uint8Array(length).map(() => (state = (Math.imul(state, 1103515245) + 12345) >>> 0) >>> 24);
}

export function fileOf(name: string, content: Content): SourceFile & { bytesRead: number } {
  const bytes = bytesOf(content);
  return {
    name,
    size: bytes.length,
    bytesRead: 0,
    async read(start, end) {
      const range = bytes.subarray(start, end);
      this.bytesRead += range.length;
      return range;
    },
  };
}

/** Opens a pick as the app does, and then `choice` from its contents if one is given. */
export async function openPick(files: SourceFile[], choice?: string, sequenceMode: SequenceMode = 'both') {
  const options = { sequenceMode, pacer: new Pacer() };
  const opened = await openSet(setOfFiles(files), options);
  if (choice === undefined || opened.kind === 'text') return opened;
  return openChoice(
    opened.set,
    opened.choices.find(({ name }) => name === choice)!,
    options,
  );
}

export const openZip = (bytes: Uint8Array, choice?: string) => openPick([fileOf('book.zip', bytes)], choice);
