export interface StyleRow {
  /** Its names in annotations. */
  names: readonly string[];
  /** Its share of the body size, by the N of N段階. The last entry serves for any greater N. */
  scales?: readonly number[];
  /** A character has at most one style of a group: that of the later annotation. */
  group?: 'size' | 'script';
}

/** The styles of text. The parser reads each name in the target, range and block forms. */
export const STYLE_KINDS = {
  bold: { names: ['太字', 'ゴシック体', 'ゴシック', 'ゴチック'] },
  italic: { names: ['斜体', 'イタリック体', 'イタリック'] },
  smaller: { names: ['小さな文字', '小さい文字'], scales: [0.85, 0.75], group: 'size' },
  larger: { names: ['大きな文字', '大きい文字'], scales: [1.15, 1.3], group: 'size' },
  smallRight: {
    names: ['行右小書き', '上付き小文字', '上付き小書き', '上付き', '小書き', '指数'],
    scales: [0.6],
    group: 'script',
  },
  smallLeft: {
    names: ['行左小書き', '下付き小文字', '下付き小書き', '下付き'],
    scales: [0.6],
    group: 'script',
  },
  boxed: { names: ['罫囲み', '枠囲み'] },
  caption: { names: ['キャプション'], scales: [0.85] },
  struck: { names: ['取消線', '取り消し線'] },
  struckTwice: { names: ['二重取消線', '二重取り消し線'] },
  horizontal: { names: ['横組み', '横組'] },
} as const satisfies Record<string, StyleRow>;

export type StyleKind = keyof typeof STYLE_KINDS;
export const STYLE_KIND_LIST = Object.keys(STYLE_KINDS) as StyleKind[];
