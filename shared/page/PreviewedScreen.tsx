import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Settings } from '@/lib/settings/schema';
import { Panel } from '@/shared/components/Panel';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TitleBar } from '@/shared/components/TitleBar';
import { GAP } from '@/theme/measures';
import { SamplePage } from './SamplePage';

const SHARE_OF_HEIGHT = 0.33;
/** The title bar, and a gap under the preview. */
const SURROUND_HEIGHT = 72;

interface Props {
  title: string;
  settings: Settings;
  children: ReactNode;
}

/** A screen whose controls scroll while a sample page stays in view: above them, or beside them in landscape. */
export function PreviewedScreen({ title, settings, children }: Props) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isBeside = width > height;
  const previewHeight = isBeside ? height - top - bottom - SURROUND_HEIGHT : height * SHARE_OF_HEIGHT;
  return (
    <ScreenFrame wide={isBeside}>
      <TitleBar title={title} />
      <View style={[styles.fill, isBeside && styles.sideBySide]}>
        <Panel style={isBeside ? styles.beside : styles.above}>
          <SamplePage settings={settings} height={Math.round(previewHeight)} />
        </Panel>
        <View style={styles.fill}>{children}</View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  above: { marginHorizontal: GAP.x4, marginBottom: GAP.x2 },
  beside: { alignSelf: 'flex-start', width: '40%', marginLeft: GAP.x4, marginTop: GAP.x1 },
});
