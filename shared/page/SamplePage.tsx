import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { divideScreen } from '@/engine/layout/chrome';
import { t } from '@/lib/i18n/strings';
import type { Settings } from '@/lib/settings/schema';
import { PagePreview } from './PagePreview';
import { RunningLines } from './RunningLines';

const TITLE = '港の朝';
/** Its very first character has a reading, so one shows at any size. Digits, dots and punctuation soon follow. */
const TEXT = [
  '霧《きり》の12番地',
  '　港《みなと》は、まだ［＃「まだ」に傍点］眠っている。',
  '　灯台守《とうだいもり》の娘は、石段をひとつずつ数えながら下りていった。' +
    '沖のほうで汽笛が低く二度鳴り、かもめがいっせいに防波堤《ぼうはてい》を離れた。今日もきっと、よく晴れるだろう。',
].join('\n');
const FIRST_PAGE = { pageNumber: 1, totalPages: 480 };

/** The Reader in small: its own page, header and footer under the given settings, always with readings. */
export function SamplePage({ settings, height }: { settings: Settings; height: number }) {
  const [width, setWidth] = useState(0);
  const { header, footer } = divideScreen({ x: 0, y: 0, width, height }, settings);
  // The background runs under the header and footer, so they are made room for as margin.
  const withBands = useMemo(() => {
    const { margins } = settings;
    const [top, bottom] = [margins.top + header.height, margins.bottom + footer.height];
    return { ...settings, showRuby: true, margins: { ...margins, top, bottom } };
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
