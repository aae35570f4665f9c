import { BIZUDMincho_400Regular } from '@expo-google-fonts/biz-udmincho/400Regular';
import { NotoEmoji_400Regular } from '@expo-google-fonts/noto-emoji/400Regular';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSerifJP_400Regular } from '@expo-google-fonts/noto-serif-jp/400Regular';
import { Skia } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';
import { BUILTIN_FONT_ID, GOTHIC_FONT_ID } from '@/lib/settings/schema';
import { Face } from '@/paint/face';
import { Typefaces, type FallbackLoaders } from '@/paint/typefaces';
import { keepForOffline, readAsset } from './assetReader';

export interface ReadingFonts {
  /** The setting that these were loaded for. */
  fontId: string;
  /** The font really in use, which is the built-in one if the chosen one failed. */
  fontKey: string;
  typefaces: Typefaces;
}

interface InstalledFonts {
  read(fontId: string): Promise<Uint8Array | null>;
}

const BUNDLED = {
  mincho: NotoSerifJP_400Regular,
  gothic: NotoSansJP_400Regular,
  spare: BIZUDMincho_400Regular,
  emoji: NotoEmoji_400Regular,
};

/** A failure is not kept, here or in `loaded`, so a font is tried again when it is next wanted. */
const bundledFaces = new LRUCache<keyof typeof BUNDLED, Face>({
  max: Object.keys(BUNDLED).length,
  fetchMethod: async (name) => new Face(Skia, await readAsset(BUNDLED[name])),
});

const FALLBACKS: FallbackLoaders = {
  spare: () => bundledFaces.forceFetch('spare'),
  emoji: () => bundledFaces.forceFetch('emoji'),
};

/** An installed font's id comes from its bytes, so an id always means the same font. */
const loaded = new LRUCache<string, ReadingFonts>({ max: 3 });

/** The fonts for a setting, if they were loaded lately. */
export const loadedFonts = (fontId: string): ReadingFonts | null => loaded.get(fontId) ?? null;

async function chosenFace(fontId: string, installed: InstalledFonts): Promise<Face | null> {
  if (fontId === BUILTIN_FONT_ID) return null;
  if (fontId === GOTHIC_FONT_ID) return bundledFaces.forceFetch('gothic');
  const bytes = await installed.read(fontId);
  return bytes && new Face(Skia, bytes);
}

/** Rejects only if the built-in font cannot be loaded. */
export async function loadFonts(fontId: string, installed: InstalledFonts): Promise<ReadingFonts> {
  const known = loadedFonts(fontId);
  if (known) return known;
  const [builtIn, chosen] = await Promise.all([
    bundledFaces.forceFetch('mincho'),
    chosenFace(fontId, installed).catch(() => null),
  ]);
  Object.values(BUNDLED).forEach(keepForOffline);
  if (!chosen && fontId !== BUILTIN_FONT_ID)
    return { ...(await loadFonts(BUILTIN_FONT_ID, installed)), fontId };
  // Another screen may have asked for the same font meanwhile.
  const fonts = loadedFonts(fontId) ?? {
    fontId,
    fontKey: fontId,
    typefaces: new Typefaces(builtIn, chosen, FALLBACKS),
  };
  loaded.set(fontId, fonts);
  return fonts;
}
