import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { goBack } from '@/lib/navigation';
import type { OpenReading } from '@/lib/reading/openReading';
import { Footnote } from '@/shared/components/Footnote';
import { QueryField } from '@/shared/components/QueryField';
import { GAP } from '@/theme/measures';
import { useSearchResults } from '../hooks/useSearchResults';
import { queryFrom } from '../lib/startSearch';
import { MatchList } from './MatchList';
import { SearchStatus } from './SearchStatus';

/** It starts from the search that the Reader shows, or from the text that was selected there. */
export function WorkSearch(open: OpenReading) {
  const [shown] = useState(open.search.get);
  const [typed, setTyped] = useState(queryFrom(shown?.query ?? ''));
  const query = queryFrom(typed);
  const { results, showOnPage } = useSearchResults(open, query);

  return (
    <>
      <View style={styles.head}>
        <QueryField
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          autoFocus={!shown}
          value={typed}
          onChangeText={setTyped}
        />
        {query === '' ? (
          <Footnote>{t('search.hint')}</Footnote>
        ) : (
          <SearchStatus results={results?.query === query ? results : null} />
        )}
      </View>
      {results && (
        <MatchList
          reading={open.reading}
          results={results}
          current={shown?.query === results.query && shown.matches.length > 0 ? shown.index : null}
          onChoose={(index) => {
            showOnPage(results, index);
            goBack();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: GAP.x4, paddingTop: GAP.x1 },
});
