import type { Pacer } from '@/engine/pacing';
import { unitedMarks } from '@/lib/bookmarks/schema';
import { unlessRefused } from '../bookFile';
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

/** Makes an item's record. That adds documents, so it waits until nothing can fail any more. */
type Adoption = () => Item;

/** Merges works and sets from another library into this one. It removes nothing. */
class Adopter {
  private readonly known: KnownWorks;
  private readonly knownSets: BookSet[];
  /** The items here that already have their counterpart. */
  private readonly taken: Set<string>;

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
      return () => ({ ...theirs, ...workFileFields(documents, files), marks: ownMarks.replacedBy(bundle) });

    // Where a chapter differs, the one here stays. Chapters that only they have are added.
    const texts = await books.entriesOf(files.texts);
    const unchanged = new Map(Array.from(own.unchanged, ([their, our]) => [our, their]));
    const edition = await mergeEditions(
      this.stores,
      { files, texts, unchanged },
      own.files,
      own.texts,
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
    return () => ({
      ...work,
      ...sharedFields(work, theirs),
      ...workFileFields(documents, edition, work.fileLists),
      ...place,
      status: newer.status,
      movedAt: newer.movedAt,
      edition: isSame ? work.edition : nextEdition(work),
      marks: ownMarks.replacedBy(united),
    });
  }

  async set(theirs: BookSet, files: readonly StoredFile[]): Promise<Adoption> {
    const { catalogue, documents } = this.stores;
    const namesakes = this.knownSets.filter(
      ({ id, fileName }) => fileName === theirs.fileName && !this.taken.has(id),
    );
    for (const { id } of catalogue.findSet(theirs.id) ? [theirs] : namesakes) {
      const { set, listing } = (await unlessRefused(this.sets.load(id))) ?? {};
      if (!set || !listing) continue;
      const shared = files.filter(({ name, key }) => listing.file(name)?.key === key);
      if (id !== theirs.id && shared.length * 2 <= files.length) continue;
      this.taken.add(id);
      return () => {
        for (const file of files) if (!listing.file(file.name)?.key) listing.note(file.name, file);
        const workCount = listing.arrange(this.sets.modeOf(set)).length;
        return { ...listing.recordOf(set), ...sharedFields(set, theirs), workCount };
      };
    }
    return () => ({ ...theirs, ...fileFields(documents, files) });
  }

  private async counterpartOf(theirs: Work, files: readonly StoredFile[]): Promise<Comparison | null> {
    const { catalogue, books } = this.stores;
    const sameId = catalogue.findWork(theirs.id);
    if (sameId) return compareWork(this.stores, sameId, await books.entriesOf(files), this.pacer);
    const candidates = this.known
      .candidatesFor(files, files.length > 1)
      .filter(({ id }) => !this.taken.has(id));
    if (candidates.length === 0) return null;
    const [best] = await this.known.ranked(candidates, await books.entriesOf(files));
    // Either library may hold the earlier edition.
    if (!best || !(best.isSameWork || best.shared * 2 > files.length)) return null;
    this.taken.add(best.work.id);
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
export async function adoptBundles(
  stores: Stores,
  sets: Sets,
  bundles: readonly Bundle[],
  pacer: Pacer,
): Promise<boolean> {
  await stores.catalogue.loadAll();
  const adopter = new Adopter(stores, sets, bundles, pacer);
  const adoptions: Adoption[] = [];
  for (const bundle of bundles) {
    const { item, files } = bundle;
    adoptions.push(await (item.kind === 'work' ? adopter.work(item, bundle) : adopter.set(item, files)));
    await pacer.breathe();
  }
  return stores.catalogue.put(adoptions.map((adopt) => adopt()));
}
