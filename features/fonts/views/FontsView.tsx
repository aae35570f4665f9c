import { PreviewedScreen } from '@/features/settings/components/PreviewedScreen';
import { t } from '@/lib/i18n/strings';
import { useSettings } from '@/lib/settings/store';
import { AddFontButtons } from '../components/AddFontButtons';
import { FontList } from '../components/FontList';

export function FontsView() {
  return (
    <PreviewedScreen title={t('fonts.title')} settings={useSettings()}>
      <FontList />
      <AddFontButtons />
    </PreviewedScreen>
  );
}
