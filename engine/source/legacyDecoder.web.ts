/** A browser has every encoding, and needs no polyfill. */
export const LegacyDecoder = TextDecoder;
