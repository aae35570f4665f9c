import { fileEntry, worksIn, type FileSet } from '@/engine/source/fileSet';
import { isPictureName } from '@/engine/source/mentionedPictures';
import type { OpenedContents } from '@/engine/source/openSet';
import { pictureFinder } from '@/engine/source/pictures';
import type { SequenceMode } from '@/engine/source/sequence';
import { indexed, storedBookFile, type BookEntry, type BookFile, type IndexedSet } from '../bookFile';
import { fileFields } from '../fileLists';
import type { BookSet, StoredFile } from '../records';
import type { Stores } from '../stores';

export type PickedSet = Pick<OpenedContents<BookFile>, 'set' | 'choices'>;

/** The files of one set, in memory. */
export class Listing {
  readonly setId: string;
  private readonly files = new Map<string, StoredFile>();
  /** The files as they were picked, until all of them are stored. */
  private picked: IndexedSet | null = null;
  /** The paths opened since that pick. Any other file may have changed since its work was made from it. */
  private readonly openedSincePick = new Set<string>();
  private readonly pictures = new Set<string>();
  /** The setting that the files' order and `joinsPrevious` stand for. */
  private arrangedFor: SequenceMode | null;
  private readonly grouped = new Map<SequenceMode, string[][]>();

  constructor(
    private readonly stores: Stores,
    set: BookSet,
    files: readonly StoredFile[],
  ) {
    this.setId = set.id;
    this.arrangedFor = set.arrangedFor;
    for (const file of files) this.files.set(file.name, file);
    this.notePictures(files);
  }

  get isPicked(): boolean {
    return this.picked !== null;
  }

  all(): StoredFile[] {
    return [...this.files.values()];
  }

  file(path: string): StoredFile | undefined {
    return this.files.get(path);
  }

  /** A picked folder is slow to tell sizes, so each is asked for only when it is shown or copied. */
  sizeOf(path: string): number {
    return (this.picked?.entries.get(path) ?? this.files.get(path))?.size ?? 0;
  }

  canOpen(path: string): boolean {
    return Boolean(this.picked?.entries.has(path) || this.files.get(path)?.key);
  }

  /** Adds a file, or changes what is known of it. */
  note(path: string, changes: Partial<StoredFile>): void {
    if (isPictureName(path)) this.pictures.add(path);
    else if (!this.files.has(path)) {
      this.grouped.clear();
      this.arrangedFor = null;
    }
    this.files.set(path, {
      name: path,
      size: 0,
      key: null,
      entry: null,
      ...this.files.get(path),
      ...changes,
    });
  }

  /** Takes in a pick. Files that it lacks stay. */
  takePick({ set, choices }: PickedSet): void {
    this.picked = indexed(set);
    this.openedSincePick.clear();
    this.notePictures(set.entries);
    for (const { name } of choices) if (!this.files.has(name)) this.note(name, {});
  }

  /** Remembers which work these files turned out to be. */
  link(paths: readonly string[], workId: string): void {
    for (const path of paths) {
      this.note(path, { workId });
      this.openedSincePick.add(path);
    }
    this.stores.background.follow(this.publish());
  }

  /** Whether a work already has the current version of each of these files. */
  isLinked(paths: readonly string[], workId: string): boolean {
    return paths.every(
      (path) => this.file(path)?.workId === workId && (!this.picked || this.openedSincePick.has(path)),
    );
  }

  /** Whether a work was opened from some other file than these. */
  hasElsewhere(paths: readonly string[], workId: string): boolean {
    const own = new Set(paths);
    return this.all().some((file) => file.workId === workId && !own.has(file.name));
  }

  releasePick(): void {
    this.picked = null;
  }

  /** The paths of each work in the set, in natural order. */
  works(mode: SequenceMode): string[][] {
    if (!this.grouped.has(mode)) this.grouped.set(mode, this.group(mode));
    return this.grouped.get(mode)!;
  }

  /** Groups the files into works and keeps them in that order, so that later starts need not sort them. */
  arrange(mode: SequenceMode): string[][] {
    const works = this.works(mode);
    for (const paths of works) {
      paths.forEach((path, index) => {
        const file = this.files.get(path)!;
        this.files.delete(path);
        this.files.set(path, { ...file, joinsPrevious: index > 0 || undefined });
      });
    }
    this.arrangedFor = mode;
    return works;
  }

  /** These files as they were picked, or else as they are stored. */
  async entriesOf(paths: readonly string[]): Promise<BookEntry[]> {
    const picked = this.picked?.entries;
    const others = paths.flatMap((path) => (picked?.has(path) ? [] : (this.file(path) ?? [])));
    const stored = new Map((await this.stores.books.entriesOf(others)).map((entry) => [entry.name, entry]));
    return paths.flatMap((path) => picked?.get(path) ?? stored.get(path) ?? []);
  }

  /** The set, with no other texts than these. Rejects with a `Refusal` if its archive is gone. */
  async open(
    { isArchive, fileName, setName }: BookSet,
    paths: readonly string[],
  ): Promise<FileSet<BookFile>> {
    if (!isArchive) return this.asPlainFiles([...paths, ...this.pictures], setName);
    const key = this.file(paths[0])?.key ?? null;
    const archive = this.picked?.set.archive ?? storedBookFile(this.stores.files, fileName, key);
    const { set } = this.picked ?? (await this.stores.books.archive(key ?? ''));
    return { ...set, name: setName, archive, entries: await this.entriesOf(paths) };
  }

  /** The set's record, naming these files. */
  recordOf(set: BookSet): BookSet {
    return {
      ...set,
      ...fileFields(this.stores.documents, this.all(), set.fileLists),
      arrangedFor: this.arrangedFor,
    };
  }

  async save(changes: Partial<BookSet> = {}): Promise<boolean> {
    const { catalogue } = this.stores;
    const set = catalogue.findSet(this.setId);
    return set !== null && catalogue.put([{ ...this.recordOf(set), ...changes }]);
  }

  /** Shows the changes to the list, and saves them unless the storing of the set will. */
  async publish(): Promise<void> {
    if (this.isPicked) this.stores.catalogue.announce();
    else await this.save();
  }

  private notePictures(files: readonly { name: string }[]): void {
    for (const { name } of files) if (isPictureName(name)) this.pictures.add(name);
  }

  private group(mode: SequenceMode): string[][] {
    const paths = [...this.files.keys()].filter((path) => !this.pictures.has(path));
    if (mode !== this.arrangedFor) {
      return worksIn(this.asPlainFiles(paths, null), mode).map((members) => members.map(({ name }) => name));
    }
    const works: string[][] = [];
    for (const path of paths) {
      if (this.file(path)?.joinsPrevious) works.at(-1)?.push(path);
      else works.push([path]);
    }
    return works;
  }

  private asPlainFiles(paths: readonly string[], name: string | null): FileSet<BookFile> {
    const stored = (path: string): BookFile =>
      storedBookFile(this.stores.files, path, this.file(path)?.key ?? null);
    const entries = paths.map((path) => this.picked?.entries.get(path) ?? fileEntry(stored(path), path));
    return { name, archive: null, entries, findPicture: pictureFinder(() => entries) };
  }
}
