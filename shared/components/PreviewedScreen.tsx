import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { PagePreview } from '@/shared/page/PagePreview';
import { GAP } from '@/theme/measures';
import { Panel } from './Panel';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar } from './TitleBar';

/** The opening of Sōseki's 吾輩は猫である, after a line that shows digits and dots. */
const SAMPLE = [
  '第12話　猫［＃「猫」に傍点］',
  '　吾輩《わがはい》は猫である。名前はまだ無い。',
  '　どこで生れたかとんと見当《けんとう》がつかぬ。何でも薄暗いじめじめした所でニャーニャー泣いていた事だけは記憶している。' +
    '吾輩はここで始めて人間というものを見た。しかもあとで聞くとそれは書生という人間中で一番｜獰悪《どうあく》な種族であったそうだ。',
].join('\n');

const SHARE_OF_HEIGHT = 0.29;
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
        <Panel
          accessible
          role="img"
          aria-label={t('settings.preview')}
          style={isBeside ? styles.beside : styles.above}
        >
          <PagePreview settings={settings} text={SAMPLE} height={Math.round(previewHeight)} />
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
