/** How a UTF-16 unit behaves in a vertical line. Ordered so that each family is a range. */
export const UPRIGHT = 0;
export const KANA = 1;
/** Small kana, ー and the kana iteration marks. */
export const TRAILING_KANA = 2;
export const NON_STARTER = 3;
export const MIDDLE_DOT = 4;
export const WIDE_ALPHANUMERIC = 5;
export const WIDE_SPACE = 6;
export const DASH = 7;
export const LEADER = 8;
export const TATE_CHU_YOKO = 9;
export const INLINE_PICTURE = 10;
/** Belongs to the cell before it: a low surrogate, a combining mark, the rest of a tate-chu-yoko group. */
export const JOINED = 11;
export const OPENER = 12;
export const CLOSER = 13;
export const STOP = 14;
export const SPACE = 15;
export const WORD = 16;
export const HYPHEN = 17;
export const HALF_OPENER = 18;
export const HALF_CLOSER = 19;
export const SIDEWAYS_SYMBOL = 20;
export const PARAGRAPH_END = 21;
export const PICTURE = 22;
/** A dividing rule, which takes one line. */
export const DIVIDER = 23;
export const PAGE_BREAK = 24;
export const SHEET_BREAK = 25;
export const BLANK_PAGE = 26;

/** The class takes the low bits of a unit's byte, and these flags the rest. */
export const CLASS_BITS = 31;
export const RUBY_START = 32;
export const RUBY_REST = 64;
export const IN_RUBY = RUBY_START | RUBY_REST;
/** Its class does not tell its length: it is resized or boxed, or has kanbun marks or ruby on its left. */
export const IRREGULAR = 128;

export const isSideways = (kind: number): boolean => kind >= SPACE && kind <= SIDEWAYS_SYMBOL;
export const isControl = (kind: number): boolean => kind >= PARAGRAPH_END;
export const isSpace = (kind: number): boolean => kind === SPACE || kind === WIDE_SPACE;
export const isPunctuation = (kind: number): boolean => kind >= OPENER && kind <= STOP;

/** A kana or a kanji. */
export const JAPANESE = /[ぁ-ゖァ-ヺｦ-ﾝ々〆\u3400-\u9fff\uf900-\ufaff\ud840-\ud8bf]/;

const HALF_WIDTH_PUNCTUATION = /[()[\]{},.‘“”«»｢｣｡､]/;

/** Stops, commas, brackets and spaces get no emphasis dot. */
export function takesDot(code: number, kind: number): boolean {
  if (kind === HALF_OPENER || kind === HALF_CLOSER)
    return !isPunctuation(CLASS_OF[code]) && !HALF_WIDTH_PUNCTUATION.test(String.fromCharCode(code));
  return !isPunctuation(kind) && !isSpace(kind) && !isControl(kind) && kind !== JOINED;
}

/** Later rows win. A row lists characters, and `..` joins the two ends of a range. */
const ROWS: [kind: number, characters: string][] = [
  [WORD, '!..\u1fff\u2019'],
  // Unicode's Vertical_Orientation U, Tu and Tr. Characters outside the BMP stand upright too.
  [
    UPRIGHT,
    '§©®±¼..¾×÷\u02ea\u02eb\u1100..\u11ff\u1401..\u167f\u18b0..\u18ff‖†‡‰‱※⁂⁑℀℁℃..℉ℏℓ℔№℗℞..℣℥℧℩℮' +
      '\u2135..\u213f\u2145..\u214a⅌⅍\u214f..\u2189∞∴∵\u2300..\u2307\u230c..\u231f\u2324..\u232b' +
      '\u237d..\u239a\u23be..\u23cd\u23cf\u23d1..\u23db\u23e2..\u2422\u2424..\u24ff\u25a0..\u2619' +
      '\u2620..\u2767\u2776..\u2793\u2b12..\u2b2f\u2b50..\u2b59\u2b97\u2bb8..\u2bd1\u2bd3..\u2beb' +
      '\u2bf0..\u2bff\u2e50\u2e51\u2e80..\ua4cf\ua960..\ua97f\uac00..\ufaff\ufe10..\ufe1f\ufe30..\ufe48' +
      '\ufe50..\ufe57\ufe59..\ufe62\ufe67..\ufe6f\uff01..\uff0c\uff0e..\uff1b\uff1f..\uff60\uffe0..\uffe7' +
      '\ufffc\ufffd',
  ],
  [KANA, 'ぁ..ゖァ..ヺ'],
  [TRAILING_KANA, 'ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ..ㇿーゝゞヽヾ'],
  [NON_STARTER, '！？‼⁇⁈⁉〜～〰々〻〵゛゜゠％‰℃'],
  [MIDDLE_DOT, '・：；'],
  [WIDE_ALPHANUMERIC, '０..９Ａ..Ｚａ..ｚ'],
  [WIDE_SPACE, '\u3000'],
  [DASH, '―—─'],
  [LEADER, '…‥'],
  [OPENER, '（〔［｛〈《「『【｟〘〖〝\u2329'],
  [CLOSER, '）〕］｝〉》」』】｠〙〗〟〞\u232a'],
  [STOP, '、。，．'],
  [SPACE, ' '],
  [HYPHEN, '-‐–'],
  [HALF_OPENER, '([{‘“«｢'],
  [HALF_CLOSER, ')]},.:;!?”»｣｡､･ｰﾞﾟｧ..ｯ°′″'],
  [
    JOINED,
    '\u0300..\u036f\u1ab0..\u1aff\u1dc0..\u1dff\u200d\u20d0..\u20ff\u3099\u309a\ufe00..\ufe0f\ufe20..\ufe2f',
  ],
];

const VARIATION_SELECTOR_LEAD = 0xdb40;

function buildTable(): Uint8Array {
  const table = new Uint8Array(0x10000).fill(SIDEWAYS_SYMBOL);
  for (const [kind, characters] of ROWS) {
    for (let i = 0; i < characters.length; i++) {
      const first = characters.charCodeAt(i);
      if (characters.startsWith('..', i + 1)) i += 3;
      table.fill(kind, first, characters.charCodeAt(i) + 1);
    }
  }
  table[VARIATION_SELECTOR_LEAD] = JOINED;
  return table.fill(JOINED, 0xdc00, 0xe000);
}

export const CLASS_OF = buildTable();

/** ゛ and ゜ as characters of their own. */
export const VOICING_MARKS = [0x309b, 0x309c];

/** Whether a character is a voicing mark that is set on the kana before it. */
export const voices = (code: number, before: number): boolean =>
  VOICING_MARKS.includes(code) && (CLASS_OF[before] === KANA || CLASS_OF[before] === TRAILING_KANA);
