import type { Highlight } from '@/lib/bookmarks/schema';

/** What can lie over the text: a highlight in one of its colours, the selection, or a search's match. */
export type MarkKind = Highlight['color'] | 'selection' | 'match';

export const MARK_COLORS: Record<MarkKind, string> = {
  yellow: '#F0BE1E',
  green: '#5CB860',
  blue: '#45A8E0',
  pink: '#F0709C',
  selection: '#4C7DF0',
  match: '#F07838',
};

/** A mark's colour, thinned so that the text under it stays readable on a light page and on a dark one. */
export const washOf = (kind: MarkKind): string => `${MARK_COLORS[kind]}4D`;
