import { Platform, Text, type TextProps } from 'react-native';
import { LETTERING } from '@/theme/lettering';
import { useTones, type TextTone } from '@/theme/tones';

interface Props extends TextProps {
  kind?: keyof typeof LETTERING;
  tone?: TextTone;
}

/** Without this, a browser set to another language may draw a book's kanji in their Chinese forms. */
const IN_JAPANESE = Platform.select({ web: { lang: 'ja' }, default: {} });

export function AppText({ kind = 'body', tone = 'inkStrong', style, ...rest }: Props) {
  const tones = useTones();
  const isFromBook = kind === 'book' || kind === 'bookLarge';
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(isFromBook && IN_JAPANESE)}
      {...rest}
      style={[LETTERING[kind], { color: tones[tone] }, style]}
    />
  );
}
