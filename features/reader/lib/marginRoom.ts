import type { ScreenAreas } from '../hooks/useScreenAreas';

/** One line of small text. */
export const LEAST_PILL_HEIGHT = 16;
const CLEARANCE = 4;

/** The height of the empty paper above and below the text: the header or the footer, and the margin. */
export function paperRoundText({
  safe,
  geometry: { textBox },
}: ScreenAreas): Record<'above' | 'below', number> {
  const above = textBox.y - safe.y;
  return { above, below: safe.height - above - textBox.height };
}

/**
 * The height of a pill at the screen's edge, and its distance from that edge. It shrinks to fit the empty paper
 * there, so that it covers no text when the header or the footer is hidden.
 */
export function fitPill(fullHeight: number, paper: number): { height: number; inset: number } {
  const height = Math.max(LEAST_PILL_HEIGHT, Math.min(fullHeight, paper - CLEARANCE));
  return { height, inset: Math.max(0, Math.min(CLEARANCE, paper - height) / 2) };
}
