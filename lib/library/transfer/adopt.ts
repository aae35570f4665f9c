import type { Pacer } from '@/engine/pacing';
import { unitedMarks } from '@/lib/bookmarks/schema';
import { unlessLost } from '../bookFile';
import { fileFields, splitFiles, workFileFields } from '../fileLists';
import {
  isSet,
  nextEdition,
  withOwnTitle,
  type BookSet,
  type Item,
  type StoredFile,
  type Work,
} from '../records';
import { compareWork, KnownWorks, type Comparison } from '../serials/knownWorks';
import { mergeEditions } from '../serials/mergeEditions';
import { Relocator } from '../serials/relocate';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import type { Bundle } from './bundle';

interface Adoption {
  /** The record here that it was merged with, if any. */
  ours?: Item;
  /** Makes the new record. That adds documents, so it waits until nothing can fail any more. */
  record(): Item;
}

/** Merges works and sets from another library into this one. It removes nothing. */
class Adopter {
  private readonly known: KnownWorks;
  private readonly knownSets: BookSet[];
  /** The items here that already have their counterpart. */
  private readonly taken: Set<string>;
  /** By their id, for the items that have another id here. */
  private readonly ownIds = new Map<string, string>();

  constructor(
    private readonly stores: Stores,
    private readonly sets: Sets,
    bundles: readonly Bundle[],
    private readonly pacer: Pacer,
  ) {
    this.known = new KnownWorks(stores, pacer);
    this.knownSets = stores.catalogue
      .all()
      .filter(isSet)
      .filter(({ id }) => !stores.catalogue.isDraft(id));
    this.taken = new Set(bundles.map(({ item }) => item.id));
  }

  async work(theirs: Work, bundle: Bundle): Promise<Adoption> {
    const { documents, marks, books } = this.stores;
    const files = splitFiles(theirs, bundle.files);
    const own = await this.counterpartOf(theirs, files.texts);
    const ownMarks = await marks.read(own?.work.marks ?? []);
    if (!own)
      return {
        record: () => ({
          ...theirs,
          ...workFileFields(documents, files),
          setId: theirs.setId && this.ownIdOf(theirs.setId),
          marks: ownMarks.replacedBy(bundle),
        }),
      };

    // Where a chapter differs, the one here stays. Chapters that only they have are added.
    const texts = await books.entriesOf(files.texts);
    const unchanged = new Map(Array.from(own.unchanged, ([their, our]) => [our, their]));
    const edition = await mergeEditions(
      this.stores,
      { files, texts, unchanged },
      own.files,
      own.texts,
      own.work.encodingMode,
      this.pacer,
    );
    const merged = await books.entriesOf(edition.texts);
    const { work } = own;
    const fromTheirs = new Relocator(texts, merged, edition.oldTexts, work.encodingMode, this.pacer);
    const fromOurs = new Relocator(own.texts, merged, edition.newTexts, work.encodingMode, this.pacer);

    const [newer, relocator] =
      (theirs.movedAt ?? '') > (work.movedAt ?? '') ? [theirs, fromTheirs] : [work, fromOurs];
    const place = await relocator.place(newer);
    const united = unitedMarks(await fromOurs.marks(ownMarks), await fromTheirs.marks(bundle));
    const isSame = newer === work && merged.length === work.textCount && work.missingFiles === 0;
    const record = (): Work => ({
      ...work,
      ...sharedFields(work, theirs),
      ...workFileFields(documents, edition, work.fileLists),
      ...place,
      setId: work.setId ?? (theirs.setId && this.ownIdOf(theirs.setId)),
      status: newer.status,
      movedAt: newer.movedAt,
      edition: isSame ? work.edition : nextEdition(work),
      marks: ownMarks.replacedBy(united),
    });
    return { ours: work, record };
  }

  async set(theirs: BookSet, files: readonly StoredFile[]): Promise<Adoption> {
    const { catalogue, documents } = this.stores;
    const namesakes = this.knownSets.filter(
      ({ id, fileName }) => fileName === theirs.fileName && !this.taken.has(id),
    );
    const same = catalogue.findSet(this.ownIdOf(theirs.id));
    for (const { id } of same ? [same] : namesakes) {
      const { set, listing } = (await unlessLost(this.sets.load(id))) ?? {};
      if (!set || !listing) continue;
      const shared = files.filter(({ name, key }) => listing.file(name)?.key === key);
      if (!same && shared.length * 2 <= files.length) continue;
      this.pair(theirs, set);
      const record = (): BookSet => {
        for (const file of this.withOwnWorkIds(files)) {
          const own = listing.file(file.name);
          if (!own?.key) listing.note(file.name, file);
          else if (own.key === file.key) listing.note(file.name, { workId: own.workId ?? file.workId });
        }
        const workCount = listing.arrange(this.sets.modeOf(set)).length;
        return { ...listing.recordOf(set), ...sharedFields(set, theirs), workCount };
      };
      return { ours: set, record };
    }
    return { record: () => ({ ...theirs, ...fileFields(documents, this.withOwnWorkIds(files)) }) };
  }

  private withOwnWorkIds(files: readonly StoredFile[]): StoredFile[] {
    return files.map((file) => ({ ...file, workId: file.workId && this.ownIdOf(file.workId) }));
  }

  private ownIdOf(id: string): string {
    return this.ownIds.get(id) ?? id;
  }

  private pair(theirs: Item, ours: Item): void {
    this.taken.add(ours.id);
    this.ownIds.set(theirs.id, ours.id);
  }

  private async counterpartOf(theirs: Work, files: readonly StoredFile[]): Promise<Comparison | null> {
    const { catalogue, books } = this.stores;
    const same = catalogue.findWork(this.ownIdOf(theirs.id));
    if (same) return compareWork(this.stores, same, await books.entriesOf(files), this.pacer);
    const candidates = this.known
      .candidatesFor(files, files.length > 1)
      .filter(({ id }) => !this.taken.has(id));
    if (candidates.length === 0) return null;
    const [best] = await this.known.ranked(candidates, await books.entriesOf(files));
    // Either library may hold the earlier edition.
    if (!best || !(best.isSameWork || best.shared * 2 > files.length)) return null;
    this.pair(theirs, best.work);
    return best;
  }
}

function sharedFields(
  ours: Item,
  theirs: Item,
): Pick<Item, 'title' | 'originalTitle' | 'lastOpenedAt' | 'listed'> {
  const latest = theirs.lastOpenedAt > ours.lastOpenedAt ? theirs : ours;
  return {
    ...withOwnTitle(ours.originalTitle === null ? theirs : ours, ours.originalTitle ?? ours.title),
    lastOpenedAt: latest.lastOpenedAt,
    listed: ours.listed || latest.listed,
  };
}

/** Adds items whose files are already stored, in one write. Resolves to whether that succeeded. */
export function adoptBundles(
  stores: Stores,
  sets: Sets,
  bundles: readonly Bundle[],
  pacer: Pacer,
): Promise<boolean> {
  const { catalogue } = stores;
  const adoptions = new Map<Bundle, Adoption>();
  // The reader may turn a page or add a bookmark meanwhile, and that work is then merged again.
  function isOutdated(bundle: Bundle): boolean {
    const { ours } = adoptions.get(bundle)!;
    return ours !== undefined && ours !== catalogue.find(ours.id);
  }
  return stores.merging(async () => {
    await catalogue.loadAll();
    const adopter = new Adopter(stores, sets, bundles, pacer);
    for (let waiting = bundles; waiting.length > 0; waiting = bundles.filter(isOutdated)) {
      for (const bundle of waiting) {
        const { item, files } = bundle;
        adoptions.set(
          bundle,
          await (item.kind === 'work' ? adopter.work(item, bundle) : adopter.set(item, files)),
        );
        await pacer.breathe();
      }
    }
    return catalogue.put(Array.from(adoptions.values(), ({ record }) => record()));
  });
}
