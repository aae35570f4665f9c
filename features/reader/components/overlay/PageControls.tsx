import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Reading } from '@/engine/book/reading';
import { t } from '@/lib/i18n/strings';
import { useReadingState } from '@/lib/reading/openReading';
import { InputBox } from '@/shared/components/InputBox';
import { InputError } from '@/shared/components/InputError';
import { PillButton } from '@/shared/components/PillButton';
import { RangeTrack } from '@/shared/components/RangeTrack';
import { AppText } from '@/shared/components/AppText';
import { GAP, TOUCH_TARGET } from '@/theme/measures';
import { useTones } from '@/theme/tones';
import { WayBackLink } from '../margins/WayBackLink';
import { ChapterLine } from './ChapterLine';
import { usePageRequest } from './usePageRequest';

interface Props {
  workId: string;
  reading: Reading;
  onArrive: () => void;
}

/** The field comes first, so that it is what stays in view above the keyboard. */
export function PageControls({ workId, reading, onArrive }: Props) {
  const tones = useTones();
  const { pageNumber: shownPage, totalPages } = useReadingState(reading);
  const [draggedPage, setDraggedPage] = useState<number | null>(null);
  const [placeWidth, setPlaceWidth] = useState(0);
  const pageNumber = draggedPage ?? shownPage;
  const { typed, status, edit, submit } = usePageRequest(reading, onArrive);
  const isCounted = pageNumber !== null && totalPages !== null;
  const place = isCounted
    ? t('reader.pageOf', { page: pageNumber, total: totalPages })
    : t('reader.counting');

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <View style={styles.place} onLayout={({ nativeEvent }) => setPlaceWidth(nativeEvent.layout.width)}>
          <AppText kind="action" aria-label={place} style={styles.number}>
            {isCounted ? `${pageNumber} / ${totalPages}` : place}
          </AppText>
          <WayBackLink workId={workId} reading={reading} room={{ width: placeWidth, height: GAP.x6 }} />
        </View>
        {status === 'waiting' && (
          <ActivityIndicator accessibilityLabel={t('reader.counting')} color={tones.vermilion} />
        )}
        <InputBox
          label={t('overlay.goToPage')}
          placeholder={t('overlay.goToPage')}
          value={typed}
          invalid={status === 'refused'}
          inputMode="numeric"
          enterKeyHint="go"
          onChangeText={edit}
          onSubmitEditing={submit}
          style={styles.field}
        />
        <PillButton label={t('overlay.go')} onPress={submit} style={styles.go} />
      </View>
      {status === 'refused' && totalPages !== null && (
        <View style={styles.error}>
          <InputError text={t('overlay.range', { total: totalPages })} />
        </View>
      )}
      <ChapterLine reading={reading} draggedPage={draggedPage} />
      <RangeTrack
        leftward
        label={t('overlay.page')}
        value={isCounted ? pageNumber : 1}
        valueText={place}
        // A slider needs two ends, even while it is disabled.
        range={{ min: 1, max: Math.max(2, totalPages ?? 0), step: 1 }}
        disabled={!isCounted || totalPages === 1}
        onDrag={(page) => {
          setDraggedPage(page);
          reading.goToPage(page);
        }}
        onChange={(page) => {
          setDraggedPage(null);
          reading.goToPage(page);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: GAP.x1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.x2 },
  place: { flex: 1, alignItems: 'flex-start', gap: 2 },
  number: { fontVariant: ['tabular-nums'] },
  field: { width: '39%', maxWidth: 180 },
  go: { minHeight: TOUCH_TARGET },
  error: { alignItems: 'flex-end' },
});
