/** Distances, named by their multiple of four points. */
export const GAP = { x1: 4, x2: 8, x3: 12, x4: 16, x6: 24, x8: 32 } as const;

export const CORNER = { tile: 4, field: 12, card: 16, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** What every row of a list has in common. */
export const LIST_ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: GAP.x3,
  paddingLeft: GAP.x4,
  paddingRight: GAP.x4,
  paddingVertical: GAP.x3,
} as const;

/** Lists and sheets grow no wider than this on a tablet or in landscape. */
export const COLUMN_WIDTH = 640;

/** In milliseconds. */
export const DURATION = {
  press: 120,
  sheet: 200,
  doubleTap: 400,
  toast: 4000,
  toastWithAction: 8000,
} as const;
