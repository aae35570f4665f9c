import pLimit from 'p-limit';
import { z } from 'zod';
import type { Pacer } from '@/engine/pacing';
import { Refusal } from '@/engine/refusal';
import { totalSize, type ProgressListener } from '@/engine/source/sourceFile';
import { FILE_KEY } from '@/lib/files/disk';
import { asNotStored } from '@/lib/files/fileStore';
import { keyForContent } from '@/lib/files/keys';
import { forEachFile } from '../forEachFile';
import { progressCounter } from '../progressCounter';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import { adoptBundles } from './adopt';
import type { Bundle } from './bundle';
import { filesNamedIn, type Manifest } from './manifest';

const folderSchema = z.enum(['books', 'fonts', 'backgrounds']);

/** A backup whose records have been read and checked. */
interface OpenBackup {
  manifest: Manifest;
  bundles: readonly Bundle[];
  read(name: string): Promise<Uint8Array>;
}

/** Stores the files and then the records. Resolves to whether the records were stored, or rejects with nothing changed. */
export function mergeBackup(
  stores: Stores,
  sets: Sets,
  { manifest, bundles, read }: OpenBackup,
  pacer: Pacer,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const { files, fonts, settings } = stores;
  const missing = new Set(manifest.missing);
  const wanted = filesNamedIn(manifest, bundles).filter(({ key }) => !missing.has(key));
  const count = progressCounter(totalSize(wanted), onProgress);
  const reading = pLimit(1);
  const added: string[] = [];

  async function store({ key, name, size }: (typeof wanted)[number]): Promise<void> {
    const folder = folderSchema.parse(FILE_KEY.exec(key)?.[1]);
    async function load(): Promise<Uint8Array> {
      const bytes = await reading(read, name);
      // A key is made from the bytes, so another key means that the file or its record is damaged.
      if ((await keyForContent(folder, bytes, pacer)) !== key) throw new Refusal('unreadable', 'damagedFile');
      added.push(key);
      return bytes;
    }
    await files.ensure(key, load, pacer).catch(asNotStored);
    count(size);
  }

  return files.guarding(async () => {
    const isStored = await forEachFile(wanted, pacer, store)
      .then(() => adoptBundles(stores, sets, bundles, pacer))
      .catch(async (error) => {
        for (const key of added) await files.discard(key);
        throw error;
      });
    return isStored && (await fonts.adopt(manifest.fonts)) && settings.adopt(manifest.settings);
  });
}
