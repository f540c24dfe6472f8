import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, ReactNode, Ref} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {CardSegment} from './Card';
import {Column} from './layout';
import {ListCell} from './ListCell';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

export interface VirtualListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Distinguishes rows of different layouts, so that each is recycled as its own kind. */
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement;
  /** `always` keeps a tap on blank space from blurring a scan field. */
  keyboardShouldPersistTaps?: 'handled' | 'always';
  onRefresh?: RefreshHandler;
  onEndReached?: () => void;
}

/** The scrolling body of a screen with many rows. It mounts only the visible ones. */
export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  onRefresh,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({item, index}) => renderItem(item, index)}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        ) : null
      }
      ListFooterComponent={
        footer ? (
          <Column gap="md" style={styles.footer}>
            {footer}
          </Column>
        ) : null
      }
      ListEmptyComponent={emptyState}
      refreshControl={useRefreshControl(onRefresh)}
      // By default a row added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

/** A `VirtualList` whose rows form one card. */
export function CardList<Item>({
  renderItem,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  return (
    <VirtualList
      {...listProps}
      renderItem={(item, index) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === listProps.items.length - 1}>
          {renderItem(item, index)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  header: {paddingBottom: SPACING.sm},
  footer: {paddingTop: SPACING.md},
});
