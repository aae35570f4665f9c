import type { Reading } from '@/engine/book/reading';
import { useReadingState } from '@/lib/reading/openReading';
import { PanelList } from '@/shared/components/PanelList';
import type { SearchResults } from '../lib/startSearch';
import { MatchEntry } from './MatchEntry';

interface Props {
  reading: Reading;
  results: SearchResults;
  /** The index of the match that the Reader is on, at which the list opens. */
  current: number | null;
  onChoose: (index: number) => void;
}

export function MatchList({ reading, results: { query, matches, status }, current, onChoose }: Props) {
  // Pages and chapters fill in as the work is counted.
  const { indexed } = useReadingState(reading);
  if (status === 'searching' && matches.length <= (current ?? 0)) return null;
  return (
    <PanelList
      key={query}
      items={matches}
      extraData={indexed}
      keyOf={({ start }) => String(start)}
      initialScrollIndex={current ? current - 1 : undefined}
      renderRow={(match, index) => (
        <MatchEntry
          reading={reading}
          match={match}
          chapter={reading.chapterAt(match.start)?.text}
          page={reading.pageOf(match.start)}
          isCurrent={index === current}
          onPress={() => onChoose(index)}
        />
      )}
    />
  );
}
