import { describePart, describeWork } from '@/engine/book/describeText';
import { Cancelled, type Pacer } from '@/engine/pacing';
import { asRefusal, Refusal } from '@/engine/refusal';
import { setOfFiles } from '@/engine/source/fileSet';
import { isFontFile } from '@/engine/source/fontFile';
import { openChoice, openSet, type Opened } from '@/engine/source/openSet';
import { baseNameOf, isTextName } from '@/engine/source/paths';
import type { SequenceMode } from '@/engine/source/sequence';
import { asNotStored } from '@/lib/files/fileStore';
import type { PickedFile } from '@/lib/files/pickedFile';
import { threadPacer } from '@/lib/threadPacer';
import { PickedBookFile, type BookFile } from '../bookFile';
import { readFiles, splitFiles } from '../fileLists';
import type { OpenedWork, OpenOptions, OpenResult } from '../openResult';
import type { Work } from '../records';
import { compareWork, KnownWorks, type Recognition } from '../serials/knownWorks';
import { updateWork } from '../serials/updateWork';
import type { Listing } from '../sets/listing';
import type { Sets } from '../sets/sets';
import type { Stores } from '../stores';
import { isBackup } from '../transfer/manifest';
import { addWork } from './addWork';
import { openedAt, type Arrival } from './arrival';

type PacedOptions = OpenOptions & { pacer: Pacer };

/** The row of a contents list that was chosen, with the rest of its sequence. */
interface ChosenRow {
  listing: Listing;
  paths: readonly string[];
}

/** Answers "open these files". Nothing is thrown but `Cancelled`: a refusal is an answer too. */
export class Importer {
  constructor(
    private readonly stores: Stores,
    private readonly sets: Sets,
  ) {}

  /** Opens one pick, one folder or one incoming file. */
  openFiles(picked: readonly PickedFile[], given?: OpenOptions): Promise<OpenResult> {
    const { files, fonts, settings } = this.stores;
    return this.answer(given, async (options) => {
      const copies = picked.map((file) => new PickedBookFile(files, file));
      if (copies.length === 1 && !isTextName(copies[0].name)) {
        const bytes = await copies[0].read(0, Infinity);
        const font = { name: copies[0].name, size: bytes.length, read: async () => bytes };
        if (isFontFile(bytes)) return { kind: 'font', fontId: (await fonts.add(font)).id };
        if (isBackup(bytes)) return { kind: 'backup' };
      }
      const { sequenceMode } = settings.get();
      const opened = await openSet(setOfFiles<BookFile>(copies, options.folderName), {
        sequenceMode,
        pacer: options.pacer,
      });
      return this.register(opened, sequenceMode, null, options);
    });
  }

  /** Opens a row of a set's contents. An archive among plain files may lead to contents of its own. */
  openEntry(setId: string, path: string, given?: OpenOptions): Promise<OpenResult> {
    return this.answer(given, async (options) => {
      const { set, listing } = await this.sets.load(setId);
      const sequenceMode = this.sets.modeOf(set);
      const paths = listing.works(sequenceMode).find((members) => members.includes(path));
      if (!paths || !listing.canOpen(path)) throw new Refusal('vanished');

      // The work may have been updated since, and the set's older texts must not replace its newer ones.
      await this.stores.catalogue.loadAll();
      const work = this.sets.workAt(set, listing, path);
      const isWhole = work && (work.missingFiles === 0 || this.stores.background.isStoring(work.id));
      if (isWhole && listing.isLinked(paths, work.id)) return this.resume(work, path);

      const files = await listing.open(set, paths);
      const entry = files.entries.find(({ name }) => name === path)!;
      const opened = await openChoice(files, entry, { sequenceMode, pacer: options.pacer });
      return this.register(opened, sequenceMode, { listing, paths }, options);
    });
  }

  private async answer(
    given: OpenOptions = {},
    task: (options: PacedOptions) => Promise<OpenResult>,
  ): Promise<OpenResult> {
    try {
      return await task({ ...given, pacer: given.pacer ?? threadPacer() });
    } catch (error) {
      if (error instanceof Cancelled) throw error;
      return { kind: 'refusal', refusal: asRefusal(error) };
    }
  }

  private async resume(work: Work, path: string): Promise<OpenedWork> {
    const { texts } = splitFiles(work, await readFiles(this.stores.documents, work).catch(() => []));
    return openedAt(
      this.stores,
      work.id,
      texts,
      texts.findIndex(({ name }) => baseNameOf(name) === baseNameOf(path)),
    );
  }

  private async register(
    opened: Opened<BookFile>,
    sequenceMode: SequenceMode,
    row: ChosenRow | null,
    options: PacedOptions,
  ): Promise<OpenResult> {
    const { settings, notices } = this.stores;
    const { pacer } = options;
    const result = await this.stores.merging(async (): Promise<OpenResult> => {
      if (opened.kind === 'contents') return { kind: 'set', setId: await this.sets.take(opened, pacer) };
      const { encodingMode } = settings.get();
      // This refuses a text that is empty or is no text.
      const own = await describePart(opened.parts[opened.openedIndex], encodingMode, pacer);
      const description =
        opened.parts.length === 1
          ? own
          : await describeWork(opened.parts, opened.set.name, encodingMode, pacer);
      const arrival = {
        ...opened,
        description,
        encodingMode,
        mayJoin: sequenceMode !== 'off',
        setId: row?.listing.setId ?? null,
      };
      return this.addOrUpdate(arrival, row, options);
    });
    if (result.kind === 'set') this.stores.background.follow(this.updateSerialsIn(result.setId));
    if (opened.warning) notices.show({ key: `note.${opened.warning}` });
    return result;
  }

  /** Once a set is stored, a known serial that has new or changed chapters in it takes them unasked. */
  private async updateSerialsIn(setId: string): Promise<void> {
    await this.stores.background.finish(setId);
    const { set, listing } = await this.sets.load(setId);
    for (const paths of listing.isPicked ? [] : listing.works(this.sets.modeOf(set))) {
      const known = paths.filter((path) => this.sets.workAt(set, listing, path)?.listed);
      if (known.length > 0 && known.length < paths.length) await this.openEntry(setId, known[0]);
    }
  }

  /** Makes a new work of an arrival, or updates the one that it belongs to, or asks which. */
  private async addOrUpdate(
    arrival: Arrival,
    row: ChosenRow | null,
    options: PacedOptions,
  ): Promise<OpenResult> {
    await this.stores.catalogue.loadAll();
    const known = await new KnownWorks(this.stores, options.pacer).recognise(arrival);
    const settle = async (target: Recognition | null, latest: PacedOptions): Promise<OpenedWork> => {
      await latest.pacer.breathe();
      const result =
        (target && (await this.update(target, arrival, latest))) ?? addWork(this.stores, arrival);
      row?.listing.link(row.paths, result.workId);
      return result;
    };
    if (!known?.doubt) return settle(known, options);
    // Two rows of one set, such as a work in its old and its new spelling, are two works.
    if (row?.listing.hasElsewhere(row.paths, known.work.id)) return settle(null, options);
    return {
      kind: 'question',
      reason: known.doubt,
      work: known.work,
      answer: (choice, given) =>
        this.answer(given, (latest) =>
          this.stores.merging(settle, choice === 'update' ? known : null, latest),
        ),
    };
  }

  /** Null if the work has gone meanwhile. */
  private async update(
    { work: { id }, comparison }: Recognition,
    arrival: Arrival,
    options: PacedOptions,
  ): Promise<OpenedWork | null> {
    await this.stores.background.finish(id);
    const work = this.stores.catalogue.findWork(id);
    if (!work) return null;
    const known =
      comparison?.work === work
        ? comparison
        : await compareWork(this.stores, work, arrival.members, options.pacer);
    return updateWork(this.stores, known, arrival, options).catch(asNotStored);
  }
}
