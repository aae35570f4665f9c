import type { Page } from '@/engine/layout/page';
import type { Highlight } from '@/lib/bookmarks/schema';
import { t } from '@/lib/i18n/strings';
import type { PageCover, PageTouches } from '../hooks/usePageTouches';
import { overlapping } from './ranges';
import { zoomablePicturesOf } from './tapZones';
import type { TextSelector } from './textSelector';

const QUOTED_LENGTH = 12;

export interface PageAction {
  name: string;
  label: string;
  run(): void;
}

interface Options extends Pick<PageTouches, 'onTurn'> {
  selector: TextSelector;
  highlights: readonly Highlight[];
  open(cover: PageCover): void;
}

/** All that a finger can do on a page, as a screen reader's actions. */
export function pageActions(page: Page, { selector, highlights, onTurn, open }: Options): PageAction[] {
  return [
    { name: 'next', label: t('reader.nextPage'), run: () => onTurn('next') },
    { name: 'previous', label: t('reader.previousPage'), run: () => onTurn('previous') },
    { name: 'activate', label: t('reader.menu'), run: () => open({ kind: 'menu' }) },
    { name: 'selectSentence', label: t('selection.nextSentence'), run: () => selector.selectNextSentence() },
    ...overlapping(page, highlights).map(({ id, text }, index) => ({
      name: `highlight${index}`,
      label: t('highlights.editQuoted', { text: Array.from(text).slice(0, QUOTED_LENGTH).join('') }),
      run: () => open({ kind: 'highlight', id }),
    })),
    ...zoomablePicturesOf(page).map((picture, index) => ({
      name: `picture${index}`,
      label: t('picture.open', { number: index + 1 }),
      run: () => open({ kind: 'picture', picture }),
    })),
  ];
}
