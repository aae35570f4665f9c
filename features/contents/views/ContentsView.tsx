import { Redirect } from 'expo-router';
import { t } from '@/lib/i18n/strings';
import { useSetContents } from '@/lib/library/setContents';
import { PanelList } from '@/shared/components/PanelList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TitleBar } from '@/shared/components/TitleBar';
import { ContentsEntry } from '../components/ContentsEntry';

export function ContentsView({ setId }: { setId: string }) {
  const contents = useSetContents(setId);
  if (!contents) return <Redirect href="/" />;
  const { archiveName, rows } = contents;
  const count = t('contents.count', { count: rows.length });
  return (
    <ScreenFrame>
      <TitleBar
        title={t(archiveName === null ? 'contents.loose' : 'contents.archive')}
        subtitle={archiveName === null ? count : `${count} · ${archiveName}`}
      />
      <PanelList
        items={rows}
        keyOf={(row) => row.path}
        renderRow={(row) => <ContentsEntry setId={setId} row={row} />}
      />
    </ScreenFrame>
  );
}
