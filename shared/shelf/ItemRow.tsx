import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '@/lib/i18n/formatCount';
import { useMoment } from '@/lib/i18n/useMoment';
import type { BookSet, Item, Work } from '@/lib/library/records';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { useFileOpener } from '@/shared/fileOpener/context';
import { GAP } from '@/theme/measures';
import { CoverTile } from './CoverTile';
import { FactLine } from './FactLine';
import { FileLine } from './FileLine';
import { ReadingProgress } from './ReadingProgress';
import { SavingProgress } from './SavingProgress';
import { SetTile } from './SetTile';
import { ShelfRow, TILE_WIDTH } from './ShelfRow';

const RAISED_TILE_WIDTH = 84;

function WorkFacts({ work, raised }: { work: Work; raised: boolean }) {
  const { fileName, textCount, lastPage, totalPages } = work;
  return (
    <>
      <FileLine name={fileName} extent={textCount > 1 ? formatCount(textCount, 'file') : undefined} />
      {raised && (
        <View style={styles.progress}>
          <ProgressLine leftward fraction={lastPage && totalPages ? lastPage / totalPages : 0} />
        </View>
      )}
      <ReadingProgress work={work} />
    </>
  );
}

function SetFacts({ set }: { set: BookSet }) {
  return (
    <>
      {set.fileName !== set.title && <FileLine name={set.fileName} />}
      <FactLine fact={formatCount(set.workCount, 'work')} aside={useMoment(set.lastOpenedAt)} />
    </>
  );
}

interface Props {
  item: Item;
  /** The newest item is shown large. */
  raised?: boolean;
  onShowActions: (item: Item) => void;
}

/** A work or a set of the Library. */
export const ItemRow = memo(function ItemRow({ item, raised = false, onShowActions }: Props) {
  const opener = useFileOpener();
  const isWork = item.kind === 'work';
  const Tile = isWork ? CoverTile : SetTile;
  return (
    <ShelfRow
      raised={raised}
      figure={<Tile title={item.title} width={raised ? RAISED_TILE_WIDTH : TILE_WIDTH} />}
      title={item.title}
      subtitle={isWork ? item.subtitle : null}
      author={isWork ? item.author : null}
      onOpen={() =>
        opener.reopen(isWork ? { kind: 'work', workId: item.id } : { kind: 'set', setId: item.id })
      }
      onShowActions={() => onShowActions(item)}
    >
      {isWork ? <WorkFacts work={item} raised={raised} /> : <SetFacts set={item} />}
      <SavingProgress item={item} />
    </ShelfRow>
  );
});

const styles = StyleSheet.create({
  progress: { paddingTop: GAP.x2, paddingBottom: GAP.x1 },
});
