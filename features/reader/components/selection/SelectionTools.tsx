import type { Region } from '@/engine/layout/geometry';
import type { Page } from '@/engine/layout/page';
import { boxesOf, rubiesIn } from '@/engine/layout/pagePositions';
import { useSettings } from '@/lib/library/context';
import type { OpenReading } from '@/lib/reading/openReading';
import { useStepBack } from '@/shared/surface/useStepBack';
import { GAP } from '@/theme/measures';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { overlapping } from '../../lib/ranges';
import type { TextSelection, TextSelector } from '../../lib/textSelector';
import { SelectionHandle } from './SelectionHandle';
import { SelectionPanel } from './SelectionPanel';

interface Props {
  openReading: OpenReading;
  selector: TextSelector;
  selection: TextSelection;
  page: Page;
  safe: Region;
}

/** The handles of the selected text, and the menu beside it. */
export function SelectionTools({ openReading, selector, selection, page, safe }: Props) {
  const { showRuby } = useSettings();
  const actions = useSelectionActions(openReading, selector);
  useStepBack(() => selector.clear());

  const boxes = boxesOf(page, selection);
  const glyphs = page.lines.flatMap((line) => overlapping(selection, line.glyphs));
  const text = glyphs.map((glyph) => glyph.text).join('');
  // The page shows every selected reading. That of a single word is also spelt out at full size.
  const revealed = showRuby ? [] : rubiesIn(page, selection);
  const reading = revealed.length === 1 ? revealed[0].reading : '';
  const room = {
    x: safe.x + GAP.x2,
    y: safe.y + GAP.x2,
    width: safe.width - 2 * GAP.x2,
    height: safe.height - 2 * GAP.x2,
  };
  return (
    <>
      <SelectionHandle
        end="start"
        box={selection.start >= page.start ? boxes.at(0) : undefined}
        {...{ selector, text }}
      />
      <SelectionHandle
        end="end"
        box={selection.end <= page.end ? boxes.at(-1) : undefined}
        {...{ selector, text }}
      />
      {!selection.isDragged && boxes.length > 0 && (
        <SelectionPanel {...{ text, reading, actions, boxes, room }} />
      )}
    </>
  );
}
