import type { Skia } from '@shopify/react-native-skia';

/** The painter is handed Skia, so that the app passes the native one and scripts the headless one. */
export type SkiaApi = typeof Skia;

// Skia's own enums come only with its React Native entry point, which a script cannot load.
export const STROKE_STYLE = 1;
export const ROUND_JOIN = 1;
export const EVEN_ODD = 1;
export const NO_HINTING = 0;
export const LINEAR_FILTER = 1;
export const LINEAR_MIPMAP = 2;

/** Native `fromBytes` ignores a view's offset and length, so it is given a buffer of its own. */
export function dataOf(skia: SkiaApi, bytes: Uint8Array): ReturnType<SkiaApi['Data']['fromBytes']> {
  const isTight = bytes.byteOffset === 0 && bytes.byteLength === bytes.buffer.byteLength;
  return skia.Data.fromBytes(isTight ? bytes : new Uint8Array(bytes));
}
