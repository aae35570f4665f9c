import { Redirect, useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFullScreen } from '@/lib/device/useFullScreen';
import { useReaderBrightness } from '@/lib/device/useReaderBrightness';
import { useStayAwake } from '@/lib/device/useStayAwake';
import { useWork } from '@/lib/library/works';
import { usePagePainter } from '@/lib/reading/usePagePainter';
import { useReadingFonts } from '@/lib/reading/useReadingFonts';
import { useSettings } from '@/lib/settings/store';
import { usePageColors } from '@/lib/settings/usePageColors';
import { isDarkColor } from '@/paint/contrast';
import { OpeningNotice } from '../components/page/OpeningNotice';
import { OpenPages } from '../components/page/OpenPages';
import { ReaderBoundary } from '../components/page/ReaderBoundary';
import { useScreenAreas } from '../hooks/useScreenAreas';
import { useSession } from '../hooks/useSession';

interface Props {
  workId: string;
  /** A position to open at in place of the saved one, as the route has it. */
  at?: string;
}

function OpenWork({ workId, at, title }: Props & { title: string }) {
  const settings = useSettings();
  const { bgColor } = usePageColors(settings);
  const isInFront = useIsFocused();
  const areas = useScreenAreas(settings);
  const fonts = useReadingFonts(settings.fontId);
  const painter = usePagePainter(fonts, settings);
  const startAt = at && /^\d+$/.test(at) ? Number(at) : null;
  const session = useSession({ workId, startAt, fonts, settings, geometry: areas.geometry });

  useReaderBrightness(settings.brightness, isInFront);
  useStayAwake(settings.keepAwake && isInFront);
  useFullScreen(settings.fullScreen && isInFront);

  // The position is used once, so that a reloaded tab resumes instead.
  const navigation = useNavigation<{ setParams(params: object): void }>();
  useEffect(() => {
    if (at !== undefined) navigation.setParams({ at: undefined });
  }, [at, navigation]);

  return (
    <View style={[styles.reader, { backgroundColor: bgColor }]}>
      {isInFront && (
        <StatusBar style={isDarkColor(bgColor) ? 'light' : 'dark'} hidden={settings.fullScreen} />
      )}
      {session && painter ? (
        <OpenPages {...{ workId, title, session, painter, settings, areas, isInFront }} />
      ) : (
        <OpeningNotice />
      )}
    </View>
  );
}

export function ReadingView({ workId, at }: Props) {
  const work = useWork(workId);
  if (!work) return <Redirect href="/" />;
  return (
    <ReaderBoundary key={workId}>
      <OpenWork workId={workId} at={at} title={work.title} />
    </ReaderBoundary>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1 },
});
