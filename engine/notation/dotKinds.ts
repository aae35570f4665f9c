const disc = (r: number): string => `M${-r} 0A${r} ${r} 0 1 0 ${r} 0A${r} ${r} 0 1 0 ${-r} 0Z`;
const ring = (outer: number, inner: number): string => disc(outer) + disc(inner);

/** Apex up, with its incircle's centre a little below the box's, where the eye looks for it. */
const triangle = (inradius: number): string => {
  const [half, base] = [inradius * Math.sqrt(3), 9 + inradius];
  return `M0 ${9 - 2 * inradius}L${half} ${base}H${-half}Z`;
};

/** The side of the box that a dot's shape is given in. The box is drawn at half the body size. */
export const DOT_BOX_SIDE = 100;

/**
 * The emphasis dots: each kind's names in annotations, its shape, and the width of that shape's ink. A shape
 * is an SVG path, filled even-odd and centred on the origin.
 */
export const DOT_KINDS = {
  sesame: {
    names: ['傍点', 'ゴマ傍点', '黒ゴマ傍点', '胡麻傍点'],
    shape: 'M-21-28C-3-22 17-7 23 11C26 21 21 28 13 28C6 28 3 22 0 14C-5 0-12-13-23-24Q-26-29-21-28Z',
    width: 48,
  },
  whiteSesame: {
    names: ['白ゴマ傍点', '白胡麻傍点', '白ごま傍点'],
    shape:
      'M-28-32C-3-29 21-15 28 6C33 21 24 32 12 32C1 32-7 25-11 14C-16 0-20-15-30-28Q-32-32-28-32Z' +
      'M-18-23C-12-12-9-1-5 11C-1 21 4 26 12 26C21 26 25 18 22 8C17-7 0-19-18-23Z',
    width: 61,
  },
  circle: { names: ['丸傍点', '黒丸傍点'], shape: disc(26), width: 52 },
  whiteCircle: { names: ['白丸傍点', '傍点(白丸)'], shape: ring(32, 24.5), width: 64 },
  blackTriangle: { names: ['黒三角傍点', '三角傍点'], shape: triangle(19), width: 66 },
  whiteTriangle: { names: ['白三角傍点'], shape: triangle(22) + triangle(15), width: 76 },
  doubleCircle: { names: ['二重丸傍点', '傍点◎'], shape: ring(39, 32) + ring(20.5, 13.5), width: 78 },
  bullseye: { names: ['蛇の目傍点', '蛇ノ目傍点'], shape: ring(38, 31) + disc(18), width: 76 },
  cross: {
    names: ['ばつ傍点', 'バツ傍点', '×傍点'],
    shape: 'M0-6L25-31L31-25L6 0L31 25L25 31L0 6L-25 31L-31 25L-6 0L-31-25L-25-31Z',
    width: 62,
  },
} as const;

export type DotKind = keyof typeof DOT_KINDS;
export const DOT_KIND_LIST = Object.keys(DOT_KINDS) as DotKind[];
