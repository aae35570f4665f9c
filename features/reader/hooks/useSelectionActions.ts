import { router } from 'expo-router';
import type { TextRange } from '@/engine/layout/page';
import { HIGHLIGHT_COLORS, type Highlight } from '@/lib/bookmarks/schema';
import { CAN_LOOK_UP, CAN_SHARE, copyText, lookUpWord, shareText } from '@/lib/device/textActions';
import { t } from '@/lib/i18n/strings';
import { useHighlights, useLibrary } from '@/lib/library/context';
import type { OpenReading } from '@/lib/reading/openReading';
import type { IconName } from '@/shared/components/Icon';
import type { TextSelector } from '../lib/textSelector';

export interface SelectionAction {
  icon: IconName;
  label: string;
  run(): void;
}

type ActionName = 'copy' | 'highlight' | 'search' | 'share' | 'lookUp';

/** A new highlight takes the colour of the work's newest. */
function nextColor(highlights: readonly Highlight[]): Highlight['color'] {
  if (highlights.length === 0) return HIGHLIGHT_COLORS[0];
  return highlights.reduce((newest, other) => (other.createdAt > newest.createdAt ? other : newest)).color;
}

/** What this device can do with the selected text. Each action ends the selection. */
export function useSelectionActions(openReading: OpenReading, selector: TextSelector): SelectionAction[] {
  const { workId, reading, search } = openReading;
  const { highlights, notices } = useLibrary();
  const existing = useHighlights(workId);

  function action(name: ActionName, icon: IconName, take: (text: string, range: TextRange) => unknown) {
    function run(): void {
      const range = selector.selection.get();
      if (!range) return;
      selector.clear();
      reading.textIn(range).then(
        (text) => take(text, range),
        () => notices.show({ key: 'refusal.unreadable' }),
      );
    }
    return { icon, label: t(`selection.${name}`), run };
  }

  const deviceAction = (name: 'copy' | 'share' | 'lookUp', icon: IconName, handOver: typeof copyText) =>
    action(
      name,
      icon,
      async (text) => (await handOver(text)) || notices.show({ key: `selection.${name}Failed` }),
    );

  function highlight(text: string, { start, end }: TextRange): void {
    if (existing.some((other) => other.start === start && other.end === end)) return;
    void highlights.add(workId, { start, end, text, color: nextColor(existing) });
  }

  return [
    deviceAction('copy', 'copy', copyText),
    action('highlight', 'edit-3', highlight),
    action('search', 'search', (text) => {
      search.set({ query: text, matches: [], index: 0 });
      router.navigate('/search');
    }),
    ...(CAN_SHARE ? [deviceAction('share', 'share', shareText)] : []),
    ...(CAN_LOOK_UP ? [deviceAction('lookUp', 'book-open', lookUpWord)] : []),
  ];
}
