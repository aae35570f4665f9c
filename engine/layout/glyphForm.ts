import {
  CLOSER,
  DASH,
  isPunctuation,
  isSideways,
  LEADER,
  OPENER,
  TATE_CHU_YOKO,
  TRAILING_KANA,
} from '../notation/charClasses';
import type { Glyph, GlyphForm, TextGlyph } from './page';

/** The rest of Vertical_Orientation's Tu and Tr, whose glyphs change in vertical text. */
const OTHER_VERTICAL = /^[〜～゠゛゜：；＿｜￣！？﹐-﹒﹙-﹞\u32ff-\u3357\u337b-\u337f]/;

/** The parser classes Western quotation marks as brackets where they stand round Japanese. */
export function drawnText(text: string, kind: number): string {
  if (text !== '“' && text !== '”') return text;
  return kind === OPENER ? '〝' : kind === CLOSER ? '〟' : text;
}

export function glyphForm(text: string, kind: number): GlyphForm {
  if (kind === TATE_CHU_YOKO) return 'tateChuYoko';
  if (kind === DASH) return text === '―' || text === '—' ? 'rule' : 'sideways';
  // Few fonts have a vertical glyph for the wavy dash.
  if (isSideways(kind) || text === '〰') return 'sideways';
  const changes =
    isPunctuation(kind) || kind === TRAILING_KANA || kind === LEADER || OTHER_VERTICAL.test(text);
  return changes ? 'vertical' : 'upright';
}

/** A dash runs on into the next in the same style, and the halves of a くの字点 meet, across any spacing. */
export function closeGaps<G extends Glyph & Partial<TextGlyph>>(glyphs: G[]): G[] {
  for (let i = 1; i < glyphs.length; i++) {
    const below = glyphs[i];
    if (below.form !== 'rule' && below.text !== '〵') continue;
    const above = glyphs[i - 1];
    if (above.x !== below.x || above.styles !== below.styles) continue;
    const gap = below.y - above.y - above.length;
    if (above.form === 'rule' && below.form === 'rule') above.length += gap;
    else if (below.text === '〵' && (above.text === '〳' || above.text === '〴')) {
      above.y += gap / 2;
      below.y -= gap / 2;
    }
  }
  return glyphs;
}
