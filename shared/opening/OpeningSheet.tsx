import { ActivityIndicator } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useObserved } from '@/lib/observable';
import { PillButton } from '@/shared/components/PillButton';
import { ProgressLine } from '@/shared/components/ProgressLine';
import { Sheet } from '@/shared/components/Sheet';
import { useTones } from '@/theme/tones';
import { openingState } from './openingState';

const dismiss = () => openingState.set(null);

/** Progress and refusal share one sheet, because iOS cannot present a modal while another is leaving. */
export function OpeningSheet() {
  const tones = useTones();
  const state = useObserved(openingState);
  if (!state) return null;

  if (state.kind === 'refused') {
    return (
      <Sheet title={state.message} hint={state.detail} onDismiss={dismiss}>
        <PillButton label={t('common.ok')} onPress={dismiss} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('reader.opening')} onDismiss={state.cancel}>
      {state.fraction === null ? (
        <ActivityIndicator accessibilityLabel={t('reader.opening')} color={tones.vermilion} />
      ) : (
        <ProgressLine label={t('reader.opening')} fraction={state.fraction} />
      )}
      <PillButton look="quiet" label={t('common.cancel')} onPress={state.cancel} />
    </Sheet>
  );
}
