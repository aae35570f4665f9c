import type { ViewToken } from '@shopify/flash-list';
import { Redirect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Pacer } from '@/engine/pacing';
import { formatCount } from '@/lib/i18n/formatCount';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { BookSet, Item } from '@/lib/library/records';
import type { EntryRow, Query } from '@/lib/library/rows';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { PanelList } from '@/shared/components/PanelList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TitleBar } from '@/shared/components/TitleBar';
import { FindBar } from '@/shared/shelf/FindBar';
import { ItemSheet } from '@/shared/shelf/ItemSheet';
import { FEW_ROWS, isBlank, NO_QUERY } from '@/shared/shelf/query';
import { QuerySummary } from '@/shared/shelf/QuerySummary';
import { SavingProgress } from '@/shared/shelf/SavingProgress';
import { SetEntryRow } from '@/shared/shelf/SetEntryRow';
import { useShelfAnswer } from '@/shared/shelf/useShelfAnswer';
import { GAP } from '@/theme/measures';
import { JoiningChoice } from '../components/JoiningChoice';

/** Undefined until the first answer, and null if there is no such set. Its `query` may lag behind the typing. */
function useContents(setId: string, query: Query) {
  const { sets } = useLibrary();
  return useShelfAnswer(
    useCallback(
      async (pacer: Pacer) => {
        const contents = await sets.contents(setId, query, pacer);
        return contents && { ...contents, query };
      },
      [sets, setId, query],
    ),
  );
}

/** The screen of an archive is headed "ZIP contents", so its name comes here. */
function SetSummary({ set: { isArchive, title, workCount } }: { set: BookSet }) {
  const works = formatCount(workCount, 'work');
  return (
    <AppText kind="caption" tone="inkQuiet" numberOfLines={1} style={styles.summary}>
      {isArchive ? `${works} · ${title}` : works}
    </AppText>
  );
}

export function ContentsView({ setId }: { setId: string }) {
  const { sets } = useLibrary();
  const [query, setQuery] = useState(NO_QUERY);
  const [chosen, setChosen] = useState<Item | null>(null);
  const contents = useContents(setId, query);
  const readVisibleHeads = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<EntryRow>[] }) =>
      sets.readHeadsFirst(
        setId,
        viewableItems.map(({ item }) => item.path),
      ),
    [sets, setId],
  );
  if (contents === null) return <Redirect href="/" />;
  if (!contents)
    return (
      <ScreenFrame>
        <TitleBar title="" />
      </ScreenFrame>
    );

  const { set, rows, hasSequences } = contents;
  const isWhole = isBlank(contents.query);
  return (
    <ScreenFrame>
      <TitleBar
        title={set.isArchive ? t('contents.archive') : set.title}
        ofBook={!set.isArchive}
        action={
          set.listed && (
            <IconButton icon="more-horizontal" label={t('contents.actions')} onPress={() => setChosen(set)} />
          )
        }
      />
      {(rows.length > FEW_ROWS || !isWhole) && (
        <FindBar query={query} ownOrder={t('order.fileName')} onChange={setQuery} style={styles.find} />
      )}
      {/* A set that holds a single work is neither listed nor stored. That work is, once it is opened. */}
      {set.listed && <SavingProgress item={set} style={styles.saving} />}
      <PanelList
        // A new query starts at the top.
        key={JSON.stringify(contents.query)}
        items={rows}
        keyOf={(row) => row.path}
        renderRow={(row) => <SetEntryRow row={row} onShowActions={setChosen} />}
        onViewableItemsChanged={readVisibleHeads}
        ListHeaderComponent={
          <>
            {isWhole && hasSequences && <JoiningChoice set={set} />}
            {isWhole && <SetSummary set={set} />}
            {!isWhole && (
              <QuerySummary query={contents.query} count={rows.length} onReset={() => setQuery(NO_QUERY)} />
            )}
          </>
        }
      />
      {chosen && <ItemSheet item={chosen} onClose={() => setChosen(null)} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  find: { paddingLeft: GAP.x4, paddingRight: GAP.x1, paddingBottom: GAP.x2 },
  summary: { paddingHorizontal: GAP.x4, paddingBottom: GAP.x2 },
  saving: { paddingHorizontal: GAP.x4 + GAP.x1, paddingBottom: GAP.x2 },
});
