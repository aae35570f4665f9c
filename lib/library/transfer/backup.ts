import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { Cancelled, type Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import type { ProgressListener, SourceFile } from '@/engine/source/sourceFile';
import { batchesOf } from '@/lib/batches';
import { FORMAT_VERSION } from '@/lib/storage/storedRecord';
import { threadPacer } from '@/lib/threadPacer';
import { forEachFile } from '../forEachFile';
import { isWork } from '../records';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import { bundleOf, bundleSchema, type Bundle } from './bundle';
import { APP, filesNamedIn, labelSchema, MANIFEST, manifestSchema, type Manifest } from './manifest';
import { mergeBackup } from './mergeBackup';

const BUNDLES_IN_FILE = 200;

/** A file found in a backup. */
export interface BackupEntry {
  name: string;
  /** All of it, with its checksum verified. Rejects with a `Refusal`. */
  read(pacer: Pacer): Promise<Uint8Array>;
}

export type RestoreResult =
  | { kind: 'restored'; works: number }
  | { kind: 'refused'; cause: 'foreign' | 'newer' | 'damaged' | 'notStored' };

function jsonEntry(name: string, value: unknown): SourceFile {
  const bytes = strToU8(JSON.stringify(value));
  return { name, size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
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

  async entries(pacer: Pacer = threadPacer()): Promise<SourceFile[]> {
    const { catalogue, background, files, settings, fonts } = this.stores;
    await background.idle();
    await catalogue.loadAll();
    const items = catalogue.all().filter(({ id }) => !catalogue.isDraft(id));
    const bundles: Bundle[] = [];
    const records: SourceFile[] = [];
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
    const named = filesNamedIn(contents, bundles);
    const missing = new Set<string>();
    await forEachFile(named, pacer, async ({ key }) => void ((await files.isGone(key)) && missing.add(key)));
    const stored = named
      .filter(({ key }) => !missing.has(key))
      .map(({ key, name, size }): SourceFile => ({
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

  /**
   * Merges a backup into the library. A foreign, newer, damaged or cancelled one changes nothing. If its records
   * cannot be written, they stay in memory.
   */
  async restore(
    entries: readonly BackupEntry[],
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
      await this.stores.background.idle();
      const isStored = await mergeBackup(
        this.stores,
        this.sets,
        { manifest, bundles, read },
        pacer,
        onProgress,
      );
      return isStored
        ? { kind: 'restored', works: countWorks(bundles) }
        : { kind: 'refused', cause: 'notStored' };
    } catch (error) {
      // A read that fails says nothing about the backup, and may succeed next time.
      const isFailedRead = error instanceof Refusal && error.reason === 'unreadable' && !error.detail;
      if (error instanceof Cancelled || isFailedRead) throw error;
      return {
        kind: 'refused',
        cause: error instanceof Refusal && error.reason === 'notStored' ? 'notStored' : 'damaged',
      };
    }
  }
}
