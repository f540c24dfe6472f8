import type {ReactElement} from 'react';
import {getExistingData, QueryView, type QueryState} from './QueryView';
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
  const data = getExistingData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
