import { REFERENCE_SIZE, type Face, type Shaped } from './face';
import type { Pens } from './pens';

const UNKNOWN_WIDTH = 0.6;
const MOST_SHAPED = 1000;
/** What a printer sets for a character that the foundry lacks. */
const GETA = '〓';

export const firstCodePoint = (text: string): string =>
  text.length === 1 ? text : String.fromCodePoint(text.codePointAt(0)!);

/** The fonts of a page in order: the chosen one, the built-in one, and one that fills the built-in one's gaps. */
export class Typefaces {
  private readonly main: Face[];
  private spare: Face | null = null;
  private loadingSpare: Promise<void> | null = null;
  private hasTriedSpare = false;
  private readonly shaped = new Map<string, Shaped>();

  constructor(
    private readonly builtIn: Face,
    chosen: Face | null,
    private readonly loadSpare: () => Promise<Face | null>,
  ) {
    this.main = chosen ? [chosen, builtIn] : [builtIn];
  }

  /** The spare font never measures, so pages are the same whether or not it has been loaded. */
  measure = (code: number): number => {
    const character = String.fromCharCode(code);
    const width = this.mainFaceOf(character)?.glyph(character).width;
    return width ?? (code >= 0x2000 ? 1 : UNKNOWN_WIDTH);
  };

  canDraw = async (character: string): Promise<boolean> => {
    await this.prepare([character]);
    return this.faceOf(character, false) !== null || this.builtIn.systemDraws(character);
  };

  /** Looks these code points up, and loads the spare font if one of them needs it. Null if all is ready. */
  prepare(characters: string[]): Promise<void> | null {
    for (const face of this.main) face.lookUp(characters);
    if (this.hasTriedSpare || characters.every((character) => this.mainFaceOf(character))) return null;
    return (this.loadingSpare ??= this.loadSpare().then((face) => {
      this.spare = face;
      this.hasTriedSpare = true;
    }));
  }

  /** The first font that has a code point, or null if only the system's might. */
  faceOf(character: string, isVertical: boolean): Face | null {
    for (const face of this.main) {
      const isUsable = !isVertical || face === this.builtIn || face.hasVerticalForms;
      if (isUsable && face.glyph(character).id !== 0) return face;
    }
    return this.spare?.glyph(character).id ? this.spare : null;
  }

  /** Shapes a cluster once for every size. If no font of ours has it, the system's are tried, and then the geta. */
  shape(text: string, isVertical: boolean, pens: Pens, weight: number): Shaped {
    const key = `${pens.color}${Number(isVertical)}${weight}${text}`;
    let shaped = this.shaped.get(key);
    if (shaped) return shaped;
    if (this.shaped.size >= MOST_SHAPED) {
      for (const { picture } of this.shaped.values()) picture.dispose();
      this.shaped.clear();
    }
    const found = this.faceOf(firstCodePoint(text), isVertical);
    const face = found ?? this.builtIn;
    const shown = found || face.systemDraws(firstCodePoint(text)) ? text : GETA;
    this.shaped.set(key, (shaped = face.shape(shown, isVertical, pens.forText(REFERENCE_SIZE, weight))));
    return shaped;
  }

  private mainFaceOf(character: string): Face | undefined {
    return this.main.find((face) => face.glyph(character).id !== 0);
  }
}
