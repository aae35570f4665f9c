import { Platform, type TextStyle } from 'react-native';

/** The system's own Mincho, so that the interface loads no font file. */
const MINCHO = Platform.select({
  ios: 'Hiragino Mincho ProN',
  android: 'serif',
  default: '"Hiragino Mincho ProN", "Yu Mincho", "Noto Serif CJK JP", "Noto Serif JP", serif',
});

export const LETTERING = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '600', fontFamily: MINCHO },
  title: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  action: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.4 },
  /** Names the icon or the swatch beside it. */
  tag: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
  bookLarge: { fontSize: 22, lineHeight: 31, fontWeight: '600', fontFamily: MINCHO },
  book: { fontSize: 17, lineHeight: 25, fontFamily: MINCHO },
} satisfies Record<string, TextStyle>;
