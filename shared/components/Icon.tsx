import Feather from '@expo/vector-icons/Feather';
import { useTones, type TextTone } from '@/theme/tones';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone | 'inkFaint';
}

/** Decoration only: the control that holds it carries the label. */
export function Icon({ name, size = 20, tone = 'inkStrong' }: Props) {
  return <Feather name={name} size={size} color={useTones()[tone]} aria-hidden />;
}
