import type { Face } from './face';

const UNKNOWN_WIDTH = 0.6;

/** The fonts of a page in order: the chosen one, the built-in one, and one that fills the built-in one's gaps. */
export class Typefaces {
  private readonly main: Face[];
  private spare: Face | null = null;
  private loadingSpare: Promise<void> | null = null;
  private hasTriedSpare = false;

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

  /** The font to shape with when none has the character, so that the system's is tried. */
  get lastResort(): Face {
    return this.builtIn;
  }

  private mainFaceOf(character: string): Face | undefined {
    return this.main.find((face) => face.glyph(character).id !== 0);
  }
}
