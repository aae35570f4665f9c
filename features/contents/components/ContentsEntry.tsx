import { StyleSheet, View } from 'react-native';
import { baseNameOf, folderOf } from '@/engine/source/paths';
import { openSetEntry } from '@/lib/library/importFiles';
import type { ContentsRow } from '@/lib/library/setContents';
import { Icon } from '@/shared/components/Icon';
import { ReadingProgress } from '@/shared/components/ReadingProgress';
import { Tappable } from '@/shared/components/Tappable';
import { AppText } from '@/shared/components/AppText';
import { openBook } from '@/shared/opening/openBook';
import { GAP, LIST_ROW } from '@/theme/measures';
import { formatSize } from '@/lib/i18n/formatSize';

export function ContentsEntry({ setId, row }: { setId: string; row: ContentsRow }) {
  const { path, size, isArchive, work } = row;
  const folder = folderOf(path);
  const unreadIcon = isArchive ? 'archive' : 'file-text';
  return (
    <Tappable onPress={() => openBook((options) => openSetEntry(setId, path, options))} style={styles.entry}>
      <Icon name={work ? 'book-open' : unreadIcon} tone={work ? 'vermilion' : 'inkFaint'} />
      <View style={styles.about}>
        {!!folder && (
          <AppText kind="detail" tone="inkQuiet" numberOfLines={1} ellipsizeMode="head">
            {folder}
          </AppText>
        )}
        <View style={styles.file}>
          <AppText style={styles.name}>{baseNameOf(path)}</AppText>
          <AppText kind="detail" tone="inkQuiet">
            {formatSize(size)}
          </AppText>
        </View>
        {work && (
          <>
            <AppText kind="book" tone="inkBody" numberOfLines={1}>
              {work.title}
            </AppText>
            <ReadingProgress work={work} />
          </>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  entry: { ...LIST_ROW, minHeight: 56 },
  about: { flex: 1, gap: 2 },
  file: { flexDirection: 'row', alignItems: 'baseline', gap: GAP.x2 },
  name: { flex: 1 },
});
