import { router } from 'expo-router';
import { t } from '@/lib/i18n/strings';
import { useSettings } from '@/lib/library/context';
import { PreviewedScreen } from '@/shared/page/PreviewedScreen';
import { AddedFontSheet } from '../components/AddedFontSheet';
import { AddFontButtons } from '../components/AddFontButtons';
import { FontList } from '../components/FontList';

const setAdded = (added?: string) => router.setParams({ added });

/** `added` is the id of a font that has just been imported, here or from another app. */
export function FontsView({ added }: { added?: string }) {
  return (
    <PreviewedScreen title={t('fonts.title')} settings={useSettings()}>
      <FontList />
      <AddFontButtons onAdded={setAdded} />
      {!!added && <AddedFontSheet fontId={added} onClose={() => setAdded(undefined)} />}
    </PreviewedScreen>
  );
}
