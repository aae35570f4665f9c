import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

export function InputError({ text }: { text: string }) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText kind="detail" tone="vermilion" role="alert">
      {text}
    </AppText>
  );
}
