import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

export function InputError({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <AppText kind="detail" tone="vermilion" role="alert">
      {text}
    </AppText>
  );
}
