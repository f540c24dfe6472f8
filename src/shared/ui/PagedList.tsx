import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {LoadingState, QueryView} from './QueryView';
import {CardList, type VirtualListProps} from './VirtualList';

interface PagedListProps<Item> extends Pick<
  VirtualListProps<Item>,
  'renderItem' | 'header' | 'emptyState'
> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Shows a `usePagedQuery` with its loading, error and empty states, and loads pages as the user scrolls. */
export function PagedList<Item extends {id: string}>({
  query,
  ...listProps
}: PagedListProps<Item>): ReactElement {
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
          getKey={item => item.id}
          footer={query.isFetchingNextPage && <LoadingState />}
          onRefresh={query.refetch}
          onEndReached={loadNextPage}
        />
      )}
    </QueryView>
  );
}
