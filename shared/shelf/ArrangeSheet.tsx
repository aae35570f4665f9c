import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { Query } from '@/lib/library/rows';
import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';
import { GAP } from '@/theme/measures';

const ORDERS = [undefined, 'title', 'author'] as const;
const STATUSES = [undefined, 'reading', 'finished', 'unread'] as const;

function Choices({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.choices}>
      <AppText kind="caption" tone="inkQuiet" style={styles.label}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

interface Props {
  query: Query;
  ownOrder: string;
  onChange: (query: Query) => void;
  onClose: () => void;
}

/** Each choice acts on the list at once. */
export function ArrangeSheet({ query, ownOrder, onChange, onClose }: Props) {
  return (
    <Sheet title={t('shelf.arrange')} onDismiss={onClose}>
      <Choices label={t('shelf.sortBy')}>
        {ORDERS.map((order) => (
          <Chip
            key={order ?? 'own'}
            label={order ? t(`order.${order}`) : ownOrder}
            chosen={order === query.order}
            onPress={() => onChange({ ...query, order })}
            style={styles.chip}
          />
        ))}
      </Choices>
      <Choices label={t('shelf.show')}>
        {STATUSES.map((status) => (
          <Chip
            key={status ?? 'all'}
            label={t(`status.${status ?? 'all'}`)}
            chosen={status === query.status}
            onPress={() => onChange({ ...query, status })}
            style={styles.chip}
          />
        ))}
      </Choices>
      <PillButton label={t('shelf.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { gap: GAP.x2, paddingBottom: GAP.x1 },
  label: { marginHorizontal: GAP.x1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.x2 },
  chip: { flexGrow: 1 },
});
