import type { Pacer } from '@/engine/pacing';
import { isPictureName, mentionedPictures } from '@/engine/source/mentionedPictures';
import type { OpenedText } from '@/engine/source/opening';
import { baseNameOf, folderOf } from '@/engine/source/paths';
import type { IncomingCopy } from './incomingCopy';
import { unlessRefused, type KnownWork } from './knownWork';
import type { Work } from './work';
import { storeWorkFiles, type StoredMember, type WorkFiles } from './workFiles';

type Incoming = OpenedText<IncomingCopy>;
export type WorkSource = Pick<Work, 'fileName' | 'sourceUri' | 'zipEntry' | 'textSize' | 'sequenceGroup'>;

/** The fields of a work that describe its first text. */
export function sourceOf({ set }: Incoming, first: StoredMember): Omit<WorkSource, 'sequenceGroup'> {
  return {
    fileName: set.archive ? `${baseNameOf(set.archive.name)}/${first.name}` : baseNameOf(first.name),
    sourceUri: first.uri ?? '',
    zipEntry: set.archive ? first.name : null,
    textSize: first.size,
  };
}

async function keepMembers({ set, members, parts }: Incoming, known: KnownWork | null, pacer: Pacer) {
  const archiveUri = await set.archive?.keep(pacer);
  const earlier = new Map(known?.counterparts.map((index, i) => [index, known.files.members[i].uri]));
  const kept: StoredMember[] = [];
  for (const [index, { file }] of members.entries()) {
    const uri = archiveUri ?? (await unlessRefused(file.keep(pacer))) ?? earlier.get(index) ?? null;
    kept.push({ name: parts[index].name, size: parts[index].size, uri });
  }
  return kept;
}

/** The pictures that came with the work before, moved to where its texts are in the new set. */
function earlierPictures({ files }: KnownWork, folder: string): WorkFiles['pictures'] {
  const before = folderOf(files.members[0].name);
  return files.pictures.map(({ name, uri }) => ({
    name: name.startsWith(before) ? folder + name.slice(before.length) : name,
    uri,
  }));
}

async function keepPictures({ set, members }: Incoming, known: KnownWork | null, pacer: Pacer) {
  const earlier = known ? earlierPictures(known, folderOf(members[0].name)) : [];
  const kept = new Map(earlier.map(({ name, uri }) => [name, uri]));
  const unmentioned = new Set(set.archive ? [] : set.entries.filter(({ name }) => isPictureName(name)));
  for (const member of members) {
    if (unmentioned.size === 0) break;
    const text = await unlessRefused(member.read(pacer));
    for (const picture of text ? await mentionedPictures(text, [...unmentioned], pacer) : []) {
      unmentioned.delete(picture);
      const uri = await unlessRefused(picture.file.keep(pacer));
      if (uri) kept.set(picture.name, uri);
    }
  }
  return Array.from(kept, ([name, uri]) => ({ name, uri }));
}

/** Copies everything that a work needs into storage. Its record may name the result only afterwards. */
export async function keepSources(
  incoming: Incoming,
  known: KnownWork | null,
  pacer: Pacer,
): Promise<WorkSource> {
  const members = await keepMembers(incoming, known, pacer);
  const pictures = await keepPictures(incoming, known, pacer);
  const first = members.find(({ uri }) => uri !== null) ?? members[0];
  return { ...sourceOf(incoming, first), sequenceGroup: await storeWorkFiles({ members, pictures }, pacer) };
}
