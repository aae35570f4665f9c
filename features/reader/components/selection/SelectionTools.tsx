import type { Page } from '@/engine/layout/page';
import { boxesOf, rubiesIn } from '@/engine/layout/pagePositions';
import { useSettings } from '@/lib/library/context';
import type { OpenReading } from '@/lib/reading/openReading';
import { useStepBack } from '@/shared/surface/useStepBack';
import { GAP } from '@/theme/measures';
import type { ScreenAreas } from '../../hooks/useScreenAreas';
import { useSelectionActions } from '../../hooks/useSelectionActions';
import { overlapping } from '../../lib/ranges';
import type { TextSelection, TextSelector } from '../../lib/textSelector';
import { SelectionHandle } from './SelectionHandle';
import { SelectionPanel } from './SelectionPanel';

interface Props {
  shared: OpenReading;
  selector: TextSelector;
  selection: TextSelection;
  page: Page;
  areas: ScreenAreas;
}

/** The handles of the selected text, and the menu beside it. */
export function SelectionTools({ shared, selector, selection, page, areas: { header, footer } }: Props) {
  const { showRuby } = useSettings();
  const actions = useSelectionActions(shared, selector);
  useStepBack(() => selector.clear());

  const boxes = boxesOf(page, selection);
  const glyphs = page.lines.flatMap((line) => overlapping(selection, line.glyphs));
  const text = glyphs.map((glyph) => glyph.text).join('');
  const hiddenReadings = showRuby ? [] : rubiesIn(page, selection).map((ruby) => ruby.reading);
  const room = {
    x: header.x + GAP.x2,
    y: header.y + GAP.x2,
    width: header.width - 2 * GAP.x2,
    height: footer.y + footer.height - header.y - 2 * GAP.x2,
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
        <SelectionPanel reading={hiddenReadings.join('・')} {...{ text, actions, boxes, room }} />
      )}
    </>
  );
}
