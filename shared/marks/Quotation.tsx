import { StyleSheet, View } from 'react-native';
import type { Highlight } from '@/lib/bookmarks/schema';
import { AppText } from '@/shared/components/AppText';
import { MARK_COLORS } from '@/theme/markColors';
import { GAP } from '@/theme/measures';

/** The start of a highlight's text, beside a rule in its colour. */
export function Quotation({ highlight }: { highlight: Highlight }) {
  return (
    <View style={[styles.quotation, { borderColor: MARK_COLORS[highlight.color] }]}>
      <AppText kind="book" numberOfLines={3}>
        {highlight.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  quotation: { borderLeftWidth: GAP.x1, paddingLeft: GAP.x3 },
});
