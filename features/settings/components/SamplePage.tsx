import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { ReadingState } from '@/engine/book/reading';
import { divideScreen } from '@/engine/layout/chrome';
import { RunningLines } from '@/shared/page/RunningLines';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { PagePreview } from '@/shared/page/PagePreview';

const TITLE = '吾輩は猫である';
/** The opening of Sōseki's novel, after a line that shows digits and dots. */
const TEXT = [
  '第12話　猫［＃「猫」に傍点］',
  '　吾輩《わがはい》は猫である。名前はまだ無い。',
  '　どこで生れたかとんと見当《けんとう》がつかぬ。何でも薄暗いじめじめした所でニャーニャー泣いていた事だけは記憶している。' +
    '吾輩はここで始めて人間というものを見た。しかもあとで聞くとそれは書生という人間中で一番｜獰悪《どうあく》な種族であったそうだ。',
].join('\n');
const FIRST_PAGE: ReadingState = { place: 0, pageNumber: 1, totalPages: 480, indexed: 1, headings: [] };

/** The Reader in small: its own page, header and footer under the given settings. */
export function SamplePage({ settings, height }: { settings: Settings; height: number }) {
  const [width, setWidth] = useState(0);
  const { header, footer } = divideScreen({ x: 0, y: 0, width, height }, settings);
  // The background runs under the header and footer, so they are made room for as margin.
  const withBands = useMemo(() => {
    const { margins } = settings;
    const [top, bottom] = [margins.top + header.height, margins.bottom + footer.height];
    return { ...settings, margins: { ...margins, top, bottom } };
  }, [settings, header.height, footer.height]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('settings.preview')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <PagePreview settings={withBands} text={TEXT} height={height} />
      <RunningLines title={TITLE} state={FIRST_PAGE} settings={settings} header={header} footer={footer} />
    </View>
  );
}
