import {
  DASH,
  isPunctuation,
  isSideways,
  LEADER,
  TATE_CHU_YOKO,
  TRAILING_KANA,
} from '../notation/charClasses';
import type { GlyphForm } from './page';

/** The rest of Vertical_Orientation's Tu and Tr, whose glyphs change in vertical text. */
const OTHER_VERTICAL = /[〜～〰゠゛゜：；＿｜￣！？﹐-﹒﹙-﹞\u32ff-\u3357\u337b-\u337f]/;

export function glyphForm(text: string, kind: number): GlyphForm {
  if (kind === TATE_CHU_YOKO) return 'tateChuYoko';
  if (kind === DASH) return text === '―' || text === '—' ? 'rule' : 'sideways';
  if (isSideways(kind)) return 'sideways';
  const changes =
    isPunctuation(kind) || kind === TRAILING_KANA || kind === LEADER || OTHER_VERTICAL.test(text);
  return changes ? 'vertical' : 'upright';
}
