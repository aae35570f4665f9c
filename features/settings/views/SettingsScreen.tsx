import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { AppearanceGroups } from '../components/AppearanceGroups';
import { BehaviourGroups } from '../components/BehaviourGroups';
import { DraftPreview } from '../components/DraftPreview';

export function SettingsScreen() {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <DraftPreview>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
          <AppearanceGroups />
          <BehaviourGroups />
        </ScrollView>
      </DraftPreview>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // The first label needs less room above it than the others.
  groups: { marginTop: -GAP.x4, paddingHorizontal: GAP.x4, paddingBottom: GAP.x8 },
});
