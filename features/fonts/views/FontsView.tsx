import { t } from '@/lib/i18n/strings';
import { useSettings } from '@/lib/settings/store';
import { PreviewedScreen } from '@/shared/components/PreviewedScreen';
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
