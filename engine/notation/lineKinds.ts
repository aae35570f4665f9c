/** The side lines: each kind's names in annotations, and the width in em that it takes beside the text. */
export const LINE_KINDS = {
  single: { names: ['傍線'], band: 0.13 },
  double: { names: ['二重傍線'], band: 0.22 },
  chain: { names: ['鎖線'], band: 0.15 },
  dashed: { names: ['破線'], band: 0.13 },
  wavy: { names: ['波線'], band: 0.22 },
} as const;

export type LineKind = keyof typeof LINE_KINDS;
export const LINE_KIND_LIST = Object.keys(LINE_KINDS) as LineKind[];
