import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '@/lib/i18n/strings';
import type { Query } from '@/lib/library/rows';
import { IconButton } from '@/shared/components/IconButton';
import { QueryField } from '@/shared/components/QueryField';
import { GAP } from '@/theme/measures';
import { ArrangeSheet } from './ArrangeSheet';

interface Props {
  query: Query;
  /** What the list's own order is called. */
  ownOrder: string;
  onChange: (query: Query) => void;
  style?: StyleProp<ViewStyle>;
}

/** A field that finds by title, author or file name, beside a button for sorting and filtering. */
export function FindBar({ query, ownOrder, onChange, style }: Props) {
  const [isArranging, setIsArranging] = useState(false);
  return (
    <View style={[styles.bar, style]}>
      <View style={styles.field}>
        <QueryField
          label={t('shelf.find')}
          placeholder={t('shelf.findHint')}
          value={query.text ?? ''}
          onChangeText={(text) => onChange({ ...query, text })}
        />
      </View>
      <IconButton
        icon="sliders"
        tone={query.order || query.status ? 'vermilion' : 'inkStrong'}
        label={t('shelf.arrange')}
        onPress={() => setIsArranging(true)}
      />
      {isArranging && (
        <ArrangeSheet
          query={query}
          ownOrder={ownOrder}
          onChange={onChange}
          onClose={() => setIsArranging(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.x1 },
  field: { flex: 1 },
});
