import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { holds, type Page, type TextRange } from '@/engine/layout/page';
import { boxesOf, rubiesIn } from '@/engine/layout/pagePositions';
import type { Bookmark, Highlight } from '@/lib/bookmarks/schema';
import type { ShownSearch } from '@/lib/reading/openReading';
import type { PagePainter } from '@/paint/pagePainter';
import { PageCanvas } from '@/shared/page/PageCanvas';
import { placed } from '@/shared/page/placed';
import { MARK_COLORS, washOf, type MarkKind } from '@/theme/markColors';
import { CORNER } from '@/theme/measures';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { bookmarksOn, overlapping } from '../../lib/ranges';
import { zoomablePicturesOf } from '../../lib/tapZones';
import { ZoomBadge } from '../picture/ZoomBadge';
import { Ribbon } from './Ribbon';

const NOTE_DOT = 7;

/** All that is marked in a work, of which each page shows its share. */
export interface PageMarks {
  bookmarks: readonly Bookmark[];
  highlights: readonly Highlight[];
  search: ShownSearch | null;
  selection: TextRange | null;
}

interface Props extends PageMarks {
  page: Page;
  painter: PagePainter;
  areas: ScreenAreas;
  showRuby: boolean;
}

const tint = (kind: MarkKind): ViewStyle => ({ backgroundColor: washOf(kind) });

function Wash({ page, range, style }: { page: Page; range: TextRange; style: ViewStyle }) {
  return boxesOf(page, range).map((box, line) => (
    <View key={line} style={[placed(box), styles.wash, style]} />
  ));
}

/** Shows that a highlight has a note. It stands on the left of the first character, clear of its reading. */
function NoteDot({ page, highlight }: { page: Page; highlight: Highlight }) {
  const [box] = boxesOf(page, highlight);
  if (!box) return null;
  const dot = placed({ x: box.x - NOTE_DOT - 1, y: box.y, width: NOTE_DOT, height: NOTE_DOT });
  return <View style={[dot, styles.dot, { backgroundColor: MARK_COLORS[highlight.color] }]} />;
}

/** A painted page under its marks. They are views, so that dragging a selection need not paint the page again. */
export const MarkedPage = memo(function MarkedPage({ page, painter, areas, showRuby, ...marks }: Props) {
  const { bookmarks, search, selection } = marks;
  const highlights = overlapping(page, marks.highlights);
  const revealed = selection && !showRuby && rubiesIn(page, selection).length > 0 ? selection : undefined;
  return (
    <>
      <PageCanvas {...{ page, painter, revealed }} width={areas.width} height={areas.height} />
      {highlights.map((highlight) => (
        <Wash key={highlight.id} page={page} range={highlight} style={tint(highlight.color)} />
      ))}
      {highlights
        .filter(({ note, start }) => note !== '' && holds(page, start))
        .map((highlight) => (
          <NoteDot key={highlight.id} page={page} highlight={highlight} />
        ))}
      {overlapping(page, search?.matches ?? []).map((match) => (
        <Wash
          key={match.start}
          page={page}
          range={match}
          style={{ ...tint('match'), ...(match === search?.matches[search.index] && styles.visitedMatch) }}
        />
      ))}
      {selection && <Wash page={page} range={selection} style={tint('selection')} />}
      {zoomablePicturesOf(page).map((picture, index) => (
        <ZoomBadge key={index} picture={picture} />
      ))}
      {bookmarksOn(page, bookmarks).length > 0 && <Ribbon header={areas.header} />}
    </>
  );
});

const styles = StyleSheet.create({
  wash: { borderRadius: 2 },
  dot: { borderRadius: CORNER.round },
  visitedMatch: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: MARK_COLORS.match },
});
