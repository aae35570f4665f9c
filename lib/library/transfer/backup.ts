import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { Cancelled, type Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { ProgressListener } from '@/engine/source/sourceFile';
import { batchesOf } from '@/lib/batches';
import { FILE_KEY } from '@/lib/files/disk';
import { asNotStored } from '@/lib/files/fileStore';
import { keyForContent, sizeInKey } from '@/lib/files/keys';
import { fontSchema } from '@/lib/fonts/fonts';
import { settingsSchema } from '@/lib/settings/schema';
import { FORMAT_VERSION } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';
import { forEachFile } from '../importing/copying';
import { progressCounter } from '../progressCounter';
import { isWork } from '../records';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import { adoptBundles } from './adopt';
import { bundleOf, bundleSchema, type Bundle } from './bundle';

const APP = 'vertical-text-book-reader';
const MANIFEST = 'backup.json';
const BUNDLES_IN_FILE = 200;
const KNOWN_EXTENSION = /\.(?:txt|zip|png|jpe?g|gif)$/i;

const labelSchema = z.object({ app: z.literal(APP), version: z.number() });
const manifestSchema = labelSchema.extend({
  settings: settingsSchema,
  fonts: z.array(fontSchema).readonly(),
  /** The names of the files that hold the works and sets. */
  records: z.array(z.string()),
  /** The keys of files that records name, but that were already gone when the backup was made. */
  missing: z.array(z.string()),
});

type Manifest = z.infer<typeof manifestSchema>;

/** A file to put in a backup. */
export interface BackupEntry {
  name: string;
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

/** A file found in a backup. */
export interface RestoredEntry {
  name: string;
  size: number;
  read(pacer: Pacer): Promise<Uint8Array>;
}

export type RestoreResult =
  | { kind: 'restored'; works: number }
  | { kind: 'refused'; cause: 'foreign' | 'newer' | 'damaged' | 'notStored' };

function jsonEntry(name: string, value: unknown): BackupEntry {
  const bytes = strToU8(JSON.stringify(value));
  return { name, size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** The name in a backup of each file that its records name, by key. Books get an extension, for other programs. */
function fileNamesIn(
  { settings, fonts }: Pick<Manifest, 'settings' | 'fonts'>,
  bundles: readonly Bundle[],
): Map<string, string> {
  const names = new Map(
    [...fonts.map(({ path }) => path), settings.bgImageUri ?? []].flat().map((key) => [key, key]),
  );
  for (const { name, key, entry } of bundles.flatMap(({ files }) => files)) {
    const extension = entry === null ? (KNOWN_EXTENSION.exec(name)?.[0].toLowerCase() ?? '') : '.zip';
    if (key !== null) names.set(key, key + extension);
  }
  return names;
}

/** A work that was opened from a set is counted with that set. */
function countWorks(bundles: readonly Bundle[]): number {
  const ids = new Set<string | null>(bundles.map(({ item }) => item.id));
  return bundles.reduce(
    (sum, { item }) => sum + (isWork(item) ? Number(!ids.has(item.setId)) : item.workCount),
    0,
  );
}

/** What goes into a backup, and how one is merged back. The ZIP round it is made in `lib/backup`. */
export class Backup {
  constructor(
    private readonly stores: Stores,
    private readonly sets: Sets,
  ) {}

  async entries(pacer: Pacer = threadPacer()): Promise<BackupEntry[]> {
    const { catalogue, background, files, settings, fonts } = this.stores;
    await background.idle();
    await catalogue.loadAll();
    const items = catalogue.all().filter(({ id }) => !catalogue.isDraft(id));
    const bundles: Bundle[] = [];
    const records: BackupEntry[] = [];
    for (const batch of batchesOf(items, BUNDLES_IN_FILE)) {
      const read = (await Promise.all(batch.map((item) => bundleOf(this.stores, item)))).filter(
        (bundle) => bundle !== null,
      );
      records.push(jsonEntry(`records/${records.length + 1}.json`, read));
      bundles.push(...read);
      await pacer.breathe();
    }
    const contents = {
      app: APP,
      version: FORMAT_VERSION,
      settings: settings.get(),
      fonts: fonts.state.get(),
      records: records.map(({ name }) => name),
    } as const;
    const named = Array.from(fileNamesIn(contents, bundles), ([key, name]) => ({
      key,
      name,
      size: sizeInKey(key),
    }));
    const missing = new Set<string>();
    await forEachFile(named, pacer, async ({ key }) => void ((await files.has(key)) || missing.add(key)));
    const stored = named
      .filter(({ key }) => !missing.has(key))
      .map(({ key, name, size }): BackupEntry => ({
        name,
        size,
        read: (start, end) => files.read(key, start, end),
      }));
    return [
      jsonEntry(MANIFEST, { ...contents, missing: [...missing] } satisfies Manifest),
      ...records,
      ...stored,
    ];
  }

  /** Merges a backup into the library. One that is refused, or cancelled, changes nothing. */
  async restore(
    entries: readonly RestoredEntry[],
    { onProgress, pacer = threadPacer() }: { onProgress?: ProgressListener; pacer?: Pacer } = {},
  ): Promise<RestoreResult> {
    const byName = new Map(entries.map((entry) => [entry.name, entry]));
    const read = (name: string): Promise<Uint8Array> =>
      byName.get(name)?.read(pacer) ?? Promise.reject(new Refusal('vanished'));
    const readJson = async (name: string): Promise<unknown> => JSON.parse(strFromU8(await read(name)));
    if (!byName.has(MANIFEST)) return { kind: 'refused', cause: 'foreign' };
    try {
      const data = await readJson(MANIFEST);
      const label = labelSchema.safeParse(data).data;
      if (!label) return { kind: 'refused', cause: 'foreign' };
      if (label.version > FORMAT_VERSION) return { kind: 'refused', cause: 'newer' };
      const manifest = manifestSchema.parse(data);
      const bundles: Bundle[] = [];
      for (const name of manifest.records) {
        bundles.push(...z.array(bundleSchema).parse(await readJson(name)));
        await pacer.breathe();
      }
      const isStored = await this.merge(manifest, bundles, read, pacer, onProgress);
      return isStored
        ? { kind: 'restored', works: countWorks(bundles) }
        : { kind: 'refused', cause: 'notStored' };
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      return {
        kind: 'refused',
        cause: error instanceof Refusal && error.reason === 'notStored' ? 'notStored' : 'damaged',
      };
    }
  }

  private async merge(
    manifest: Manifest,
    bundles: readonly Bundle[],
    read: (name: string) => Promise<Uint8Array>,
    pacer: Pacer,
    onProgress?: ProgressListener,
  ): Promise<boolean> {
    const { files, fonts, settings, background } = this.stores;
    const names = fileNamesIn(manifest, bundles);
    for (const key of manifest.missing) names.delete(key);
    const count = progressCounter(
      [...names.keys()].reduce((sum, key) => sum + sizeInKey(key), 0),
      onProgress,
    );
    await background.idle();
    return files.guarding(async () => {
      const added: string[] = [];
      let isStored: boolean;
      try {
        for (const [key, name] of names) {
          if (!(await files.has(key))) {
            // A file gets the key of its bytes, so a wrong key shows that the file or its record is damaged.
            const folder = z.enum(['books', 'fonts', 'backgrounds']).parse(FILE_KEY.exec(key)?.[1]);
            const bytes = await read(name);
            if ((await keyForContent(folder, bytes, pacer)) !== key) throw new Refusal('unreadable');
            added.push(key);
            await files.ensure(key, async () => bytes, pacer).catch(asNotStored);
          }
          count(sizeInKey(key));
          await pacer.breathe();
        }
        isStored = await adoptBundles(this.stores, this.sets, bundles, pacer);
      } catch (error) {
        for (const key of added) await files.discard(key);
        throw error;
      }
      return isStored && (await fonts.adopt(manifest.fonts)) && settings.adopt(manifest.settings);
    });
  }
}
