import { Pacer } from '../pacing';
import { MAX_FILE_BYTES } from './limits';
import { resolveFrom } from './paths';
import { measurePicture } from './pictureSize';
import type { SetEntry } from './sourceFile';
import type { PictureFile, PictureSize } from './textPart';

export type PictureFinder = (textName: string, path: string) => PictureFile | null;

function asPicture(entry: SetEntry): PictureFile {
  let size: Promise<PictureSize | null> | undefined;
  const measure = async (): Promise<PictureSize | null> => {
    if (entry.size > MAX_FILE_BYTES) return null;
    const read = entry.rangeReader();
    return measurePicture((length) => read(0, length, new Pacer()));
  };
  return {
    name: entry.name,
    measure: () => (size ??= measure().catch(() => null)),
    read: (pacer) => entry.read(pacer),
  };
}

function indexByName(entries: readonly SetEntry[]) {
  const exact = new Map<string, PictureFile>();
  const caseless = new Map<string, PictureFile>();
  for (const picture of entries.map(asPicture)) {
    exact.set(picture.name, picture);
    caseless.set(picture.name.toLowerCase(), picture);
  }
  return (name: string) => exact.get(name) ?? caseless.get(name.toLowerCase()) ?? null;
}

/** Most texts have no pictures, so the entries are listed only when the first one is asked for. */
export function pictureFinder(listEntries: () => readonly SetEntry[]): PictureFinder {
  let lookUp: ReturnType<typeof indexByName> | undefined;
  return (textName, path) => {
    const name = resolveFrom(textName, path);
    return name === null ? null : (lookUp ??= indexByName(listEntries()))(name);
  };
}
