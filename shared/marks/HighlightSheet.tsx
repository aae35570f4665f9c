import { StyleSheet, View } from 'react-native';
import { HIGHLIGHT_COLORS, MAX_NOTE_LENGTH, type Highlight } from '@/lib/bookmarks/schema';
import { t } from '@/lib/i18n/strings';
import { useHighlights, useLibrary } from '@/lib/library/context';
import { Tappable } from '@/shared/components/Tappable';
import { TextEntrySheet } from '@/shared/components/TextEntrySheet';
import { MARK_COLORS } from '@/theme/markColors';
import { CORNER, GAP } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { deleteHighlight } from './deleteWithUndo';
import { Quotation } from './Quotation';

type Color = Highlight['color'];

function ColorChoice({ chosen, onChoose }: { chosen: Color; onChoose: (color: Color) => void }) {
  const { inkStrong } = useTones();
  return (
    <View role="radiogroup" aria-label={t('highlights.color')} style={styles.colors}>
      {HIGHLIGHT_COLORS.map((color) => (
        <Tappable
          key={color}
          role="radio"
          aria-label={t(`highlights.${color}`)}
          aria-checked={color === chosen}
          onPress={() => onChoose(color)}
          style={[styles.ring, color === chosen && { borderColor: inkStrong }]}
        >
          <View style={[styles.swatch, { backgroundColor: MARK_COLORS[color] }]} />
        </Tappable>
      ))}
    </View>
  );
}

interface Props {
  workId: string;
  highlightId: string;
  onClose: () => void;
}

/** Edits a highlight: a colour applies at once, and the note when it is saved. */
export function HighlightSheet({ workId, highlightId, onClose }: Props) {
  const library = useLibrary();
  const highlight = useHighlights(workId).find(({ id }) => id === highlightId);
  if (!highlight) return null;

  const change = (changes: Partial<Pick<Highlight, 'color' | 'note'>>) =>
    void library.highlights.change(workId, highlightId, changes);
  return (
    <TextEntrySheet
      title={t('highlights.edit')}
      label={t('highlights.note')}
      initialText={highlight.note}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      header={
        <>
          <Quotation highlight={highlight} />
          <ColorChoice chosen={highlight.color} onChoose={(color) => change({ color })} />
        </>
      }
      onSave={(note) => change({ note })}
      onClose={onClose}
      onDelete={() => deleteHighlight(library, workId, highlight)}
    />
  );
}

const styles = StyleSheet.create({
  colors: { flexDirection: 'row', gap: GAP.x2 },
  ring: { padding: GAP.x1, borderWidth: 2, borderColor: 'transparent', borderRadius: CORNER.round },
  swatch: { width: GAP.x8, height: GAP.x8, borderRadius: CORNER.round },
});
