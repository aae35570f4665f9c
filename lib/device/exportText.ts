import { Share } from 'react-native';

/** Hands a text to another app, such as a notes app or Files. Resolves to whether that worked. */
export function exportText(title: string, message: string): Promise<boolean> {
  return Share.share({ title, message }, { subject: title }).then(
    () => true,
    () => false,
  );
}
