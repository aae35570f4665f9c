import { StyleSheet, View, type TextStyle } from 'react-native';
import type { ReadingState } from '@/engine/book/reading';
import type { Region } from '@/engine/layout/geometry';
import { useClockAndBattery } from '@/lib/device/useClockAndBattery';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { usePageColors } from '@/lib/reading/usePageColors';
import { AppText } from '@/shared/components/AppText';
import { GAP } from '@/theme/measures';
import { placed } from './placed';

const UNKNOWN = '…';

interface Props {
  title: string;
  state: Pick<ReadingState, 'pageNumber' | 'totalPages'>;
  settings: Settings;
  header: Region;
  footer: Region;
}

/** The title above the page, and the clock, page number and battery below it. */
export function RunningLines({ title, state: { pageNumber, totalPages }, settings, header, footer }: Props) {
  const { time, batteryPercent: percent } = useClockAndBattery({
    clock: settings.showClock,
    battery: settings.showBattery,
  });
  // A background picture is veiled for the text's full colour, and no further.
  const ink = { color: usePageColors().textColor, opacity: settings.bgImageUri ? 1 : 0.75 };
  // Their sizes are settings, and the page was laid out round them, so the system's text size has no say.
  const line = (size: number, style?: TextStyle) => ({
    kind: 'book' as const,
    allowFontScaling: false,
    numberOfLines: 1,
    style: [styles.text, ink, { fontSize: size, lineHeight: size * 1.5 }, style],
  });
  const [page, total] = [pageNumber ?? UNKNOWN, totalPages ?? UNKNOWN];
  return (
    <>
      {settings.showTitle && (
        <View style={[styles.band, styles.header, placed(header)]}>
          <AppText testID="page-title" {...line(settings.titleSize)}>
            {title}
          </AppText>
        </View>
      )}
      <View style={[styles.band, placed(footer)]}>
        <View style={styles.corner}>{time && <AppText {...line(settings.pageNumSize)}>{time}</AppText>}</View>
        {settings.showPageNumber && (
          <AppText
            testID="page-number"
            aria-label={totalPages === null ? t('reader.counting') : t('reader.pageOf', { page, total })}
            {...line(settings.pageNumSize)}
          >
            {`${page} / ${total}`}
          </AppText>
        )}
        <View style={styles.corner}>
          {percent !== null && (
            <AppText
              aria-label={t('reader.battery', { percent })}
              {...line(settings.pageNumSize, styles.battery)}
            >
              {`${percent}%`}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: GAP.x6,
    pointerEvents: 'none',
  },
  header: { alignItems: 'flex-end' },
  corner: { flex: 1 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  battery: { textAlign: 'right' },
});
