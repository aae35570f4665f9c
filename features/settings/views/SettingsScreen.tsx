import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { PreviewedScreen } from '@/shared/page/PreviewedScreen';
import { GAP } from '@/theme/measures';
import { AppearanceGroups } from '../components/AppearanceGroups';
import { BehaviourGroups } from '../components/BehaviourGroups';
import { SetDraft, useDraft } from '../hooks/useDraft';

export function SettingsScreen() {
  const { settings, setDraft } = useDraft();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <PreviewedScreen title={t('settings.title')} settings={settings}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
          <SetDraft value={setDraft}>
            <AppearanceGroups settings={settings} />
            <BehaviourGroups settings={settings} />
          </SetDraft>
        </ScrollView>
      </PreviewedScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The first label needs less room above it than the others.
  groups: { marginTop: -GAP.x4, paddingHorizontal: GAP.x4, paddingBottom: GAP.x8 },
});
