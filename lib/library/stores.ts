import pLimit from 'p-limit';
import type { OpenedText } from '@/engine/source/openSet';
import { MarkStore } from '@/lib/bookmarks/markStore';
import type { Disk } from '@/lib/files/disk';
import { FileStore } from '@/lib/files/fileStore';
import { Fonts } from '@/lib/fonts/fonts';
import { Notices } from '@/lib/notices';
import { SavedSettings } from '@/lib/settings/savedSettings';
import { Documents } from '@/lib/storage/documents';
import type { KeyValueStore } from '@/lib/storage/keyValueStore';
import { BackgroundWork } from './backgroundWork';
import type { BookFile } from './bookFile';
import { Catalogue } from './catalogue';
import { StoredBooks } from './storedBooks';
import { WorkCache } from './workCache';

/** What the parts of one library share. */
export class Stores {
  readonly notices = new Notices();
  readonly background = new BackgroundWork(this.notices);
  /** The picked files of each work that is not wholly in storage, by its id. */
  readonly unstored = new Map<string, OpenedText<BookFile>>();
  /** Imports, updates and restores run one at a time, because each compares what arrives with what is here. */
  readonly merging = pLimit(1);
  readonly settings: SavedSettings;
  readonly files: FileStore;
  readonly fonts: Fonts;
  readonly documents: Documents;
  readonly catalogue: Catalogue;
  readonly marks: MarkStore;
  readonly books: StoredBooks;
  readonly cache: WorkCache;

  constructor(
    readonly values: KeyValueStore,
    readonly disk: Disk,
  ) {
    this.settings = new SavedSettings(this);
    this.files = new FileStore(disk);
    this.fonts = new Fonts(this, this.files, this.settings);
    this.documents = new Documents(disk);
    this.catalogue = new Catalogue(this, this.documents);
    this.marks = new MarkStore(this.catalogue, this.documents, this.notices);
    this.books = new StoredBooks(this.files);
    this.cache = new WorkCache(disk, this.background);
  }
}
