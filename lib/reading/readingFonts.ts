import { BIZUDMincho_400Regular } from '@expo-google-fonts/biz-udmincho/400Regular';
import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';
import { Skia } from '@shopify/react-native-skia';
import { readFontBytes } from '@/lib/fonts/store';
import { notify } from '@/lib/notices';
import { BUILTIN_FONT_ID } from '@/lib/settings/schema';
import { Face } from '@/paint/face';
import { Typefaces } from '@/paint/typefaces';
import { assetReader } from './assetReader';

export interface ReadingFonts {
  /** The setting that these were loaded for. */
  fontId: string;
  /** The font really in use, which is the built-in one if the chosen one failed. */
  fontKey: string;
  typefaces: Typefaces;
}

/** Loads a bundled font once. A failure is not remembered, so the next page tries again. */
function bundledFace(asset: number): () => Promise<Face> {
  const read = assetReader(asset);
  let face: Promise<Face> | null = null;
  const load = async (): Promise<Face> => {
    const loaded = Face.from(Skia, await read());
    if (!loaded) throw new Error('A bundled font is damaged');
    return loaded;
  };
  return () =>
    (face ??= load().catch((error) => {
      face = null;
      throw error;
    }));
}

const builtInFace = bundledFace(NotoSerifJP_400Regular);
const spareFace = bundledFace(BIZUDMincho_400Regular);

async function chosenFace(fontId: string): Promise<Face | null> {
  if (fontId === BUILTIN_FONT_ID) return null;
  const bytes = await readFontBytes(fontId);
  const face = bytes && Face.from(Skia, bytes);
  if (!face) notify({ key: 'fontFailed' });
  return face;
}

let latest: ReadingFonts | null = null;

/** The fonts for a setting, if they were the last to be loaded. */
export const loadedFonts = (fontId: string): ReadingFonts | null =>
  latest?.fontId === fontId ? latest : null;

export async function loadFonts(fontId: string): Promise<ReadingFonts> {
  const [builtIn, chosen] = await Promise.all([
    builtInFace(),
    loadedFonts(fontId) ? null : chosenFace(fontId),
  ]);
  const typefaces = new Typefaces(builtIn, chosen, () => spareFace().catch(() => null));
  return (latest = loadedFonts(fontId) ?? { fontId, fontKey: chosen ? fontId : BUILTIN_FONT_ID, typefaces });
}
