import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { Work } from '@/lib/library/work';
import { removeFromList } from '@/lib/library/works';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { ReadingProgress } from '@/shared/components/ReadingProgress';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { openWork } from '@/shared/opening/openBook';
import { GAP, LIST_ROW } from '@/theme/measures';
import { CoverTile } from './CoverTile';

interface Props {
  work: Work;
  /** The newest work is shown large, with its author and a progress line. */
  raised?: boolean;
  onLongPress: (work: Work) => void;
}

export function WorkEntry({ work, raised = false, onLongPress }: Props) {
  const { id, title, author, fileName, lastPage, totalPages } = work;
  return (
    <Tappable
      onPress={() => openWork(id)}
      onLongPress={() => onLongPress(work)}
      accessibilityActions={[{ name: 'remove', label: t('library.remove') }]}
      onAccessibilityAction={() => removeFromList(id)}
      style={[styles.entry, raised && styles.raised]}
    >
      <CoverTile title={title} width={raised ? 84 : 44} />
      <View style={styles.about}>
        <AppText kind={raised ? 'bookLarge' : 'book'} numberOfLines={2}>
          {title}
        </AppText>
        {raised && !!author && (
          <AppText kind="book" tone="inkBody" numberOfLines={1} style={styles.author}>
            {author}
          </AppText>
        )}
        <AppText kind="detail" tone="inkQuiet" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </AppText>
        {raised && (
          <View style={styles.progress}>
            <ProgressLine leftward fraction={lastPage && totalPages ? lastPage / totalPages : 0} />
          </View>
        )}
        <ReadingProgress work={work} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: { ...LIST_ROW, gap: GAP.x4 },
  raised: { paddingVertical: GAP.x4 },
  about: { flex: 1, gap: 2 },
  author: { fontSize: 15, lineHeight: 21 },
  progress: { paddingTop: GAP.x2, paddingBottom: GAP.x1 },
});
