import { StyleSheet } from 'react-native';
import { t } from '@/lib/i18n/strings';
import { MessageSheet } from '@/shared/components/MessageSheet';
import { Panel } from '@/shared/components/Panel';
import { ProgressSheet } from '@/shared/components/ProgressSheet';
import { MenuLine } from '@/shared/shelf/MenuLine';
import { GAP } from '@/theme/measures';
import { useBackupTask } from '../hooks/useBackupTask';

export function BackupCard() {
  const { state, start, dismiss } = useBackupTask();
  return (
    <>
      <Panel last={false} style={styles.slice}>
        <MenuLine
          icon="upload"
          label={t('backUp.label')}
          hint={t('backUp.hint')}
          onPress={() => start('backUp')}
        />
      </Panel>
      <Panel first={false} style={styles.slice}>
        <MenuLine
          icon="download"
          label={t('restore.label')}
          hint={t('restore.hint')}
          onPress={() => start('restore')}
        />
      </Panel>
      {state?.kind === 'running' && (
        <ProgressSheet
          title={t(`${state.task}.running`)}
          hint={t('storage.keepOpen')}
          fraction={state.fraction}
          onCancel={dismiss}
        />
      )}
      {state?.kind === 'ended' && <MessageSheet title={state.title} hint={state.hint} onClose={dismiss} />}
    </>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: GAP.x3 },
});
