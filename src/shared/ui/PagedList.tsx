import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {LoadingState, QueryView} from './QueryView';
import {CardList, type VirtualListProps} from './VirtualList';

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  | 'renderItem'
  | 'onRefresh'
  | 'header'
  | 'emptyState'
  | 'keyboardShouldPersistTaps'
> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Shows a `usePagedQuery` with its loading, error and empty states, and loads pages as the user scrolls. */
export function KeyedPagedList<Item>({
  query,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item> &
  Pick<VirtualListProps<Item>, 'getKey'>): ReactElement {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage();
    }
  }

  return (
    <QueryView query={query}>
      {items => (
        <CardList
          {...listProps}
          items={items}
          footer={query.isFetchingNextPage && <LoadingState />}
          onRefresh={onRefresh}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}

/** A `KeyedPagedList` whose keys are the items' ids. */
export function PagedList<Item extends {id: string}>(
  props: PagedListProps<Item>,
): ReactElement {
  return <KeyedPagedList {...props} getKey={item => item.id} />;
}
