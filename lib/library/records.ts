import { z } from 'zod';
import { compareStrings } from '@/engine/source/naturalOrder';
import { SETTING_CHOICES } from '@/lib/settings/schema';
import { countSchema } from '@/lib/storage/countSchema';

export const encodingSchema = z.enum(['sjis', 'utf8', 'utf16']);

const headSchema = z.object({
  title: z.string(),
  subtitle: z.string().nullable(),
  author: z.string().nullable(),
});

/** A text, an archive or a picture of a work or a set. */
export const storedFileSchema = z.object({
  /** Its path in the set that it came in. */
  name: z.string(),
  size: countSchema,
  /** Its key in the file store, or that of the archive that holds it. Null until it has been stored. */
  key: z.string().nullable(),
  /** Its name in that archive. Null for a plain file. */
  entry: z.string().nullable(),
  /** In a set: absent until the head has been read, and null if the file has none. */
  head: headSchema.nullable().optional(),
  /** In a set: the work that it was last opened as. */
  workId: z.string().optional(),
  /** In a set: whether it is in one sequence with the file before it. */
  joinsPrevious: z.boolean().optional(),
});

const placeSchema = z.object({
  lastCharOffset: countSchema,
  /** Null until a page number has been known. */
  lastPage: countSchema.nullable(),
  totalPages: countSchema.nullable(),
  /** Where the reader last turned a page before a jump. */
  wayBack: z.object({ charOffset: countSchema, turnsSince: countSchema }).nullable(),
});

/** All that a page turn changes in a work. */
export const progressSchema = placeSchema.extend({
  id: z.uuid(),
  status: z.enum(['unread', 'reading', 'finished']),
  lastOpenedAt: z.iso.datetime(),
  /** When the reader last moved, which decides between this place and a backup's. */
  movedAt: z.iso.datetime().nullable(),
  /** Rises with every change, and so tells which of two stored places is the newer. */
  revision: countSchema,
  /** Rises when the work's files or its encoding change. An open Reader then loads it again. */
  edition: countSchema,
});

const itemFields = {
  id: z.uuid(),
  title: z.string(),
  /** The title before the reader renamed it. Null if they have not. */
  originalTitle: z.string().nullable(),
  /** What the Library shows: the file's name, after the archive's when it is in one. */
  fileName: z.string(),
  /** The name of the folder or archive that it came as, after which a sequence may be titled. */
  setName: z.string().nullable(),
  lastOpenedAt: z.iso.datetime(),
  /** False after "Remove from list". */
  listed: z.boolean(),
  /** The keys of the documents that list its files. */
  fileLists: z.array(z.string()),
  /** How many of its files are not in storage. */
  missingFiles: countSchema,
  /** Whether titles have yet to be read from its files. */
  hasUnreadHeads: z.boolean(),
};

const workSchema = z.object({
  ...progressSchema.shape,
  ...headSchema.shape,
  ...itemFields,
  kind: z.literal('work'),
  /** The setting under which it is read, and what that gave for its first text. */
  encodingMode: z.enum(SETTING_CHOICES.encodingMode),
  encoding: encodingSchema,
  /** Where the reader was when they left each other encoding. */
  otherPlaces: z.partialRecord(encodingSchema, placeSchema),
  /** Its first text. A work that has no other file has no lists. */
  source: storedFileSchema,
  /** Its lists hold this many texts in reading order, and then its pictures. */
  textCount: countSchema,
  /** The file name of its last text, by which a next chapter is recognised. */
  lastTextName: z.string(),
  /** The set in whose contents it was last chosen. */
  setId: z.string().nullable(),
  /** The keys of the documents with its bookmarks and highlights. It has more than one only if one is unreadable. */
  marks: z.array(z.string()),
});

const setSchema = z.object({
  ...itemFields,
  kind: z.literal('set'),
  isArchive: z.boolean(),
  workCount: countSchema,
  /** False when the reader has asked for its sequences to be read file by file. */
  isJoined: z.boolean(),
  /** The sequence setting that its lists are ordered and joined for. */
  arrangedFor: z.enum(SETTING_CHOICES.sequenceMode).nullable(),
});

export const itemSchema = z.discriminatedUnion('kind', [workSchema, setSchema]);

export type Head = z.infer<typeof headSchema>;
export type StoredFile = z.infer<typeof storedFileSchema>;
export type Place = z.infer<typeof placeSchema>;
export type Progress = z.infer<typeof progressSchema>;
export type WayBack = NonNullable<Place['wayBack']>;
export type ReadingStatus = Progress['status'];
export type Work = z.infer<typeof workSchema>;
export type BookSet = z.infer<typeof setSchema>;
export type Item = Work | BookSet;

export const isWork = (item: Item): item is Work => item.kind === 'work';
export const isSet = (item: Item): item is BookSet => item.kind === 'set';

export const latestFirst = (a: Item, b: Item): number => compareStrings(b.lastOpenedAt, a.lastOpenedAt);

export function placeOf({ lastCharOffset, lastPage, totalPages, wayBack }: Place): Place {
  return { lastCharOffset, lastPage, totalPages, wayBack };
}

/** The fields that give an item the title read from its text, without undoing a rename. */
export function withOwnTitle(
  { title, originalTitle }: Item,
  own: string,
): Pick<Item, 'title' | 'originalTitle'> {
  return originalTitle === null ? { title: own, originalTitle } : { title, originalTitle: own };
}

/** From the clock, because a counter would repeat after a failed write and pick up that edition's cached pages. */
export const nextEdition = ({ edition }: Work): number => Math.max(edition + 1, Date.now());

/** What every work starts with. */
export const NEW_WORK = {
  kind: 'work',
  originalTitle: null,
  listed: true,
  fileLists: [],
  missingFiles: 0,
  hasUnreadHeads: false,
  lastCharOffset: 0,
  lastPage: null,
  totalPages: null,
  wayBack: null,
  status: 'unread',
  movedAt: null,
  revision: 0,
  edition: 0,
  otherPlaces: {},
  setName: null,
  setId: null,
  marks: [],
} satisfies Partial<Work>;
