import { LRUCache } from 'lru-cache';
import { hasInk, REFERENCE_SIZE, type Face, type Shaped } from './face';
import { FallbackFont } from './fallbackFont';
import type { Pens } from './pens';

const UNKNOWN_WIDTH = 0.6;
const MOST_SHAPED = 1000;
/** What a printer sets for a character that the foundry lacks. */
const GETA = '〓';
const EMOJI = /\p{Emoji}/u;
/** Emoji that are never set as text, unlike ♨ or ‼. */
const ALWAYS_EMOJI = /\p{Emoji_Presentation}/u;

export const firstCodePoint = (text: string): string =>
  text.length === 1 ? text : String.fromCodePoint(text.codePointAt(0)!);

/** The spare font fills the built-in one's gaps in JIS X 0213. */
export type FallbackLoaders = Record<'spare' | 'emoji', () => Promise<Face>>;

/** The fonts of a page, in order: the chosen one, the built-in one, the spare one, the system's, and one of emoji. */
export class Typefaces {
  private readonly fallbacks: FallbackFont[];
  private readonly shaped = new LRUCache<string, Shaped & { face: Face | null }>({
    max: MOST_SHAPED,
    dispose: ({ picture }) => picture.dispose(),
  });

  constructor(
    private readonly builtIn: Face,
    private readonly chosen: Face | null,
    { spare, emoji }: FallbackLoaders,
  ) {
    this.fallbacks = [
      new FallbackFont(spare, (character) => hasInk(character) && !ALWAYS_EMOJI.test(character)),
      new FallbackFont(emoji, (character) => EMOJI.test(character) && !builtIn.systemDraws(character)),
    ];
  }

  /** A fallback font never measures, so pages are the same whether or not it has been loaded. */
  measure = (code: number): number => {
    const character = String.fromCharCode(code);
    const width = this.mainFaceOf(character, false)?.glyph(character).width;
    return width ?? (code >= 0x2000 ? 1 : UNKNOWN_WIDTH);
  };

  canDraw = async (character: string): Promise<boolean> => {
    await this.prepare([character]);
    return this.faceOf(character, false) !== null || this.builtIn.systemDraws(character);
  };

  /** Looks these code points up, and loads the fallback fonts that they need. Null if all is ready. */
  prepare(characters: string[]): Promise<void> | null {
    this.chosen?.lookUp(characters);
    this.builtIn.lookUp(characters);
    return this.loadFallbacks(this.fallbacks, characters);
  }

  /** The first loaded font that draws a code point, or null if only the system's might. */
  faceOf(character: string, isVertical: boolean): Face | null {
    return (
      this.mainFaceOf(character, isVertical) ??
      this.fallbacks.find(({ face, serves }) => face?.has(character) && serves(character))?.face ??
      null
    );
  }

  /** Shapes a cluster once for every size. If no font has it, not even the system's, it becomes the geta. */
  shape(text: string, isVertical: boolean, pens: Pens, weight: number): Shaped {
    const key = `${pens.color}${Number(isVertical)}${weight}${text}`;
    const character = firstCodePoint(text);
    const face = this.faceOf(character, isVertical);
    const known = this.shaped.get(key);
    // A fallback font that failed at first may have loaded since.
    if (known?.face === face) return known;
    const isDrawn = (part: string): boolean =>
      face?.has(part) || !hasInk(part) || this.builtIn.systemDraws(part);
    // A combining mark that cannot be drawn, such as the keycap round a digit, would show as an empty box.
    const shown = isDrawn(character) ? [...text].filter(isDrawn).join('') : GETA;
    const shaped = (face ?? this.builtIn).shape(shown, isVertical, pens.forText(REFERENCE_SIZE, weight));
    this.shaped.set(key, { ...shaped, face });
    return shaped;
  }

  private mainFaceOf(character: string, isVertical: boolean): Face | null {
    const { chosen, builtIn } = this;
    if (chosen?.draws(character) && (!isVertical || chosen.hasVerticalForms)) return chosen;
    return builtIn.has(character) ? builtIn : null;
  }

  private loadFallbacks([font, ...later]: FallbackFont[], characters: string[]): Promise<void> | null {
    const missing = characters.filter((character) => !this.faceOf(character, false));
    if (!font || missing.length === 0) return null;
    const loading = missing.some(font.serves) ? font.load() : null;
    if (!loading) return this.loadFallbacks(later, missing);
    return loading.then(() => this.loadFallbacks(later, missing) ?? undefined);
  }
}
