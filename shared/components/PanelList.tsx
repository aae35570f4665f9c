import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GAP } from '@/theme/measures';
import { Panel } from './Panel';

type Passed =
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'initialScrollIndex'
  | 'getItemType'
  | 'onViewableItemsChanged'
  | 'extraData';

interface Props<T> extends Pick<FlashListProps<T>, Passed> {
  ref?: Ref<FlashListRef<T>>;
  items: readonly T[];
  keyOf: (item: T, index: number) => string;
  renderRow: (item: T, index: number) => ReactElement;
}

/** FlashList would otherwise scroll to keep its first row in place, and hide a row that arrives above it. */
const STAYS_PUT = { disabled: true };

/** In a browser the router hides a covered screen with `display: none`, and its list would lose its place. */
const KEEP_COVERED_LAYOUT = Platform.OS === 'web' && (
  <style href="panel-list" precedence="default">
    {'[aria-hidden=true]:has([data-testid=panel-list]) { display: flex !important; visibility: hidden }'}
  </style>
);

/** A recycled list of any length that looks like one card of rows. */
export function PanelList<T>({ items, keyOf, renderRow, ...rest }: Props<T>) {
  return (
    <>
      {KEEP_COVERED_LAYOUT}
      <FlashList
        testID="panel-list"
        {...rest}
        keyboardShouldPersistTaps="handled"
        // A browser reports every scroll as a drag, also the one that typing causes by shortening the list.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        data={items}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={STAYS_PUT}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <Panel first={index === 0} last={index === items.length - 1}>
            {renderRow(item, index)}
          </Panel>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GAP.x4, paddingTop: GAP.x1, paddingBottom: GAP.x4 },
});
