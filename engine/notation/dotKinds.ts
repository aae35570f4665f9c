const disc = (r: number): string => `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0Z`;
const ring = (outer: number, inner: number): string => disc(outer) + disc(inner);

/** Apex up, with its incircle's centre a little below the box's, where the eye looks for it. */
const triangle = (inradius: number): string => {
  const [half, base] = [inradius * Math.sqrt(3), 9 + inradius];
  return `M0 ${9 - 2 * inradius}L${half} ${base}H${-half}Z`;
};

/**
 * The emphasis dots: each kind's names in annotations, and its shape. A shape is an SVG path, filled
 * even-odd, in a box from -50 to 50 that is drawn at half the body size.
 */
export const DOT_KINDS = {
  sesame: {
    names: ['傍点', 'ゴマ傍点', '黒ゴマ傍点', '胡麻傍点', '圏点'],
    shape: 'M-28-33C-6-27 20-12 28 9C32 21 26 32 15 32C6 32 1 26-3 16C-9 1-17-15-30-29Q-32-34-28-33Z',
  },
  whiteSesame: {
    names: ['白ゴマ傍点', '白胡麻傍点', '白ごま傍点'],
    shape:
      'M-35-38C-4-35 26-18 34 7C39 24 29 38 14 38C1 38-8 30-13 17C-19 0-25-18-37-33Q-39-38-35-38Z' +
      'M-22-27C-14-14-10-1-5 13C-1 24 5 30 14 30C24 30 30 21 26 9C20-9 0-22-22-27Z',
  },
  circle: { names: ['丸傍点', '黒丸傍点'], shape: disc(28) },
  whiteCircle: { names: ['白丸傍点', '傍点(白丸)'], shape: ring(33, 24.5) },
  blackTriangle: { names: ['黒三角傍点', '三角傍点'], shape: triangle(20) },
  whiteTriangle: { names: ['白三角傍点'], shape: triangle(23.5) + triangle(15.5) },
  doubleCircle: { names: ['二重丸傍点', '傍点◎'], shape: ring(40, 33) + ring(21, 14) },
  bullseye: { names: ['蛇の目傍点'], shape: ring(39, 31.5) + disc(18.5) },
  cross: {
    names: ['ばつ傍点', 'バツ傍点', '×傍点'],
    shape: 'M0-7L26-33L33-26L7 0L33 26L26 33L0 7L-26 33L-33 26L-7 0L-33-26L-26-33Z',
  },
} as const;

export type DotKind = keyof typeof DOT_KINDS;
export const DOT_KIND_LIST = Object.keys(DOT_KINDS) as DotKind[];
