import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Words } from './Words';

export function InputError({ text }: { text: string }) {
  useEffect(() => void AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Words kind="detail" tone="vermilion" role="alert">
      {text}
    </Words>
  );
}
