import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { EntryRow } from '@/lib/library/rows';
import { AppText } from '@/shared/components/AppText';
import { useFileOpener } from '@/shared/fileOpener/context';
import { goInstead } from '@/shared/fileOpener/fileOpener';
import { GAP } from '@/theme/measures';
import { MarginLink, type LinkRoom } from './MarginLink';

/** Says that the work is finished, and leads to the next text of its set, or else to the Library. */
export function FinishedLink({ workId, room }: { workId: string; room: LinkRoom }) {
  const library = useLibrary();
  const opener = useFileOpener();
  const [next, setNext] = useState<EntryRow | null>();
  useEffect(() => void library.sets.textAfter(workId).then(setNext, () => setNext(null)), [library, workId]);
  if (next === undefined) return null;

  function goOn() {
    if (next) void opener.open((options) => library.openEntry(next.setId, next.path, options), goInstead);
    else router.dismissTo('/');
  }

  const label = next ? t('reader.nextText', { title: next.head?.title ?? next.path }) : t('reader.toLibrary');
  return (
    <MarginLink label={label} room={room} onPress={goOn}>
      <AppText kind="book" tone="vermilion" maxFontSizeMultiplier={1.2} style={styles.seal}>
        {t('reader.finished')}
      </AppText>
    </MarginLink>
  );
}

const styles = StyleSheet.create({
  seal: { fontSize: 13, lineHeight: 18, marginRight: GAP.x1, flexShrink: 0 },
});
