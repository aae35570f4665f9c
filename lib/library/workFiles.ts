import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import type { Pacer } from '@/engine/pacing';
import { readStored, storeBytes } from '@/lib/files/store';
import type { Work } from './work';

/** A file and not a record, since a long sequence would not fit AsyncStorage. It never changes once written. */
const workFilesSchema = z.object({
  version: z.literal(1),
  /** In reading order. In an archive `uri` is the archive's. It is null for a file that could not be read. */
  members: z.array(z.object({ name: z.string(), size: z.number(), uri: z.string().nullable() })).min(1),
  /** Loose pictures only: an archive holds its own. */
  pictures: z.array(z.object({ name: z.string(), uri: z.string() })),
});

export type WorkFiles = Omit<z.infer<typeof workFilesSchema>, 'version'>;
export type StoredMember = WorkFiles['members'][number];

/** What the record itself knows: the first text. */
export function filesInRecord({ zipEntry, fileName, textSize, sourceUri }: Work): WorkFiles {
  return { members: [{ name: zipEntry ?? fileName, size: textSize, uri: sourceUri }], pictures: [] };
}

/** Rejects when the work's list of files is gone or cannot be read. */
export async function readWorkFiles(work: Work): Promise<WorkFiles> {
  if (work.sequenceGroup === null) return filesInRecord(work);
  return workFilesSchema.parse(JSON.parse(strFromU8(await readStored(work.sequenceGroup))));
}

/** Resolves to the work's `sequenceGroup`. */
export async function storeWorkFiles({ members, pictures }: WorkFiles, pacer: Pacer): Promise<string | null> {
  if (members.length === 1 && pictures.length === 0) return null;
  return storeBytes('books', strToU8(JSON.stringify({ version: 1, members, pictures })), pacer);
}
