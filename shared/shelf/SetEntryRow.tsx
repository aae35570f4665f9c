import { baseNameOf, chapterNameOf, folderOf } from '@/engine/source/paths';
import { formatNumber } from '@/lib/i18n/formatCount';
import { formatSize } from '@/lib/i18n/formatSize';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { Item } from '@/lib/library/records';
import type { EntryRow } from '@/lib/library/rows';
import { AppText } from '@/shared/components/AppText';
import { useFileOpener } from '@/shared/fileOpener/context';
import { ChapterMark } from './ChapterMark';
import { CoverTile } from './CoverTile';
import { FileLine } from './FileLine';
import { ReadingProgress } from './ReadingProgress';
import { SavingProgress } from './SavingProgress';
import { ShelfRow, TILE_WIDTH } from './ShelfRow';

/** A chapter goes by its file's name, as it does in the joined work's headings. */
function namesOf({ path, head, joined }: EntryRow) {
  const ownName = chapterNameOf(path);
  if (!joined) return head ?? { title: ownName };
  return { title: ownName, subtitle: head?.title === ownName ? null : head?.title, author: head?.author };
}

interface Props {
  row: EntryRow;
  /** Whether to name the set, as the Library's finds must. */
  namesSet?: boolean;
  onShowActions: (item: Item) => void;
}

/** A text or an archive inside a set. */
export function SetEntryRow({ row, namesSet = false, onShowActions }: Props) {
  const library = useLibrary();
  const opener = useFileOpener();
  const { setId, setTitle, path, size, isStored, joined, work } = row;
  const names = namesOf(row);
  return (
    <ShelfRow
      {...names}
      figure={joined ? <ChapterMark {...joined} /> : <CoverTile title={names.title} width={TILE_WIDTH} />}
      onOpen={() => opener.open((options) => library.openEntry(setId, path, options))}
      onShowActions={work ? () => onShowActions(work) : undefined}
    >
      {namesSet && <FileLine name={t('shelf.inSet', { title: setTitle })} />}
      <FileLine folder={folderOf(path)} name={baseNameOf(path)} extent={formatSize(size)} />
      {joined && (
        <AppText kind="detail" tone="inkBody">
          {t('contents.joinedAs', {
            number: formatNumber(joined.index + 1),
            count: formatNumber(joined.count),
          })}
        </AppText>
      )}
      {!isStored && (
        <AppText kind="detail" tone="vermilion">
          {t('contents.notSaved')}
        </AppText>
      )}
      {work && !joined?.index && (
        <>
          <ReadingProgress work={work} />
          <SavingProgress item={work} />
        </>
      )}
    </ShelfRow>
  );
}
