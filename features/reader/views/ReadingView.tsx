import { Redirect, useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFullScreen } from '@/lib/device/useFullScreen';
import { useStayAwake } from '@/lib/device/useStayAwake';
import { useSettings } from '@/lib/library/context';
import type { Work } from '@/lib/library/records';
import { usePagePainter } from '@/lib/reading/usePagePainter';
import { useReadingFonts } from '@/lib/reading/useReadingFonts';
import { usePageColors } from '@/lib/reading/usePageColors';
import { useReadingLight } from '@/shared/surface/Lighting';
import { OpenPages } from '../components/page/OpenPages';
import { ReaderBoundary } from '../components/page/ReaderBoundary';
import { WaitingForPage } from '../components/page/WaitingForPage';
import { useScreenAreas } from '../hooks/useScreenAreas';
import { useSession } from '../hooks/useSession';
import { useWorkToRead } from '../hooks/useWorkToRead';

interface Props {
  workId: string;
  /** A position to open at in place of the saved one, as the route has it. */
  at?: string;
}

function OpenWork({ work, at }: Pick<Props, 'at'> & { work: Work }) {
  const settings = useSettings();
  const { bgColor } = usePageColors();
  const isInFront = useIsFocused();
  const areas = useScreenAreas(settings);
  const fonts = useReadingFonts(settings.fontId);
  const painter = usePagePainter(fonts, settings);
  const startAt = at && /^\d+$/.test(at) ? Number(at) : null;
  const session = useSession({ work, startAt, fonts, settings, geometry: areas.geometry });

  useStayAwake(settings.keepAwake && isInFront);
  useFullScreen(settings.fullScreen && isInFront);

  // The position is used once, so that a reloaded tab resumes instead.
  const navigation = useNavigation<{ setParams(params: object): void }>();
  useEffect(() => {
    if (at !== undefined) navigation.setParams({ at: undefined });
  }, [at, navigation]);

  return (
    <View style={[styles.reader, { backgroundColor: bgColor }]}>
      {session && painter ? (
        <OpenPages {...{ work, session, painter, settings, areas, isInFront }} />
      ) : (
        <WaitingForPage />
      )}
    </View>
  );
}

export function ReadingView({ workId, at }: Props) {
  useReadingLight();
  const work = useWorkToRead(workId);
  if (work === 'loading') return <WaitingForPage />;
  if (work === 'missing') return <Redirect href="/" />;
  return (
    <ReaderBoundary key={workId}>
      <OpenWork work={work} at={at} />
    </ReaderBoundary>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1 },
});
