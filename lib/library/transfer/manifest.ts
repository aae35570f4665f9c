import { strFromU8 } from 'fflate';
import { z } from 'zod';
import { PICTURE_EXTENSIONS } from '@/engine/source/paths';
import { FILE_KEY } from '@/lib/files/disk';
import { sizeInKey } from '@/lib/files/keys';
import { fontSchema } from '@/lib/fonts/fonts';
import { settingsSchema } from '@/lib/settings/schema';
import type { Bundle } from './bundle';

export const APP = 'vertical-text-book-reader';
export const MANIFEST = 'backup.json';
const KNOWN_EXTENSION = new RegExp(`\\.(?:txt|zip|${PICTURE_EXTENSIONS})$`, 'i');
/** Where the name of a ZIP's first entry starts. */
const FIRST_NAME_AT = 30;

/** The manifest is written first, so a backup can be told from a book without being unpacked. */
export const isBackup = (bytes: Uint8Array): boolean =>
  strFromU8(bytes.subarray(FIRST_NAME_AT, 100), true).startsWith(`${MANIFEST}{"app":"${APP}"`);

export const labelSchema = z.object({ app: z.literal(APP), version: z.number() });
export const manifestSchema = labelSchema.extend({
  settings: settingsSchema,
  fonts: z.array(fontSchema).readonly(),
  /** The names of the files that hold the works and sets. */
  records: z.array(z.string()),
  /** The keys of files that records name, but that were already gone when the backup was made. */
  missing: z.array(z.string().regex(FILE_KEY)),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** Each file that a backup's records name, with its name there. Books get an extension, for other programs. */
export function filesNamedIn(
  { settings, fonts }: Pick<Manifest, 'settings' | 'fonts'>,
  bundles: readonly Bundle[],
): { key: string; name: string; size: number }[] {
  const keys = [...fonts.map(({ path }) => path), settings.bgImageUri ?? []].flat();
  const names = new Map(keys.map((key) => [key, key]));
  for (const { name, key, entry } of bundles.flatMap(({ files }) => files)) {
    const extension = entry === null ? (KNOWN_EXTENSION.exec(name)?.[0].toLowerCase() ?? '') : '.zip';
    if (key !== null) names.set(key, key + extension);
  }
  return Array.from(names, ([key, name]) => ({ key, name, size: sizeInKey(key) }));
}
