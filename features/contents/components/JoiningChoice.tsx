import { StyleSheet } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { useLibrary } from '@/lib/library/context';
import type { BookSet } from '@/lib/library/records';
import { AppText } from '@/shared/components/AppText';
import { Panel } from '@/shared/components/Panel';
import { PillButton } from '@/shared/components/PillButton';
import { GAP, LIST_ROW, TOUCH_TARGET } from '@/theme/measures';

/** Says whether a set's numbered files are read as one work, and offers the other way for this set alone. */
export function JoiningChoice({ set: { id, isJoined } }: { set: BookSet }) {
  const { sets } = useLibrary();
  return (
    <Panel style={styles.card}>
      <AppText kind="detail" tone="inkBody" style={styles.state}>
        {t(isJoined ? 'contents.joined' : 'contents.separate')}
      </AppText>
      <PillButton
        look="quiet"
        label={t(isJoined ? 'contents.readSeparately' : 'contents.readAsOne')}
        onPress={() => sets.setJoined(id, !isJoined)}
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { ...LIST_ROW, flexWrap: 'wrap', marginBottom: GAP.x3 },
  state: { flex: 1, minWidth: 96 },
  button: { minHeight: TOUCH_TARGET },
});
