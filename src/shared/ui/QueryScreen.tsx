import type {ReactElement} from 'react';
import {QueryView, type QueryState} from './QueryView';
import {Screen} from './Screen';

interface QueryScreenProps<Data> {
  /** The title while loading or after a failure. */
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactElement;
}

/** For a screen whose header or footer needs the data: `children` renders the whole `Screen`. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
