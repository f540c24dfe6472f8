import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {hasErrorCode} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {EmptyState} from './EmptyState';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns the latest data, which outlives a failed refresh unless its record has been deleted. */
export function getExistingData<Data>({
  data,
  error,
}: QueryState<Data>): Data | undefined {
  return hasErrorCode(error, 'not_found') ? undefined : data;
}

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().brand}
      aria-label={t('common.loading')}
      style={styles.loading}
    />
  );
}

/** Renders `children` once `query` has data, and a loading or an error state until then. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const data = getExistingData(query);
  if (data !== undefined) {
    return children(data);
  }
  if (!query.error) {
    return <LoadingState />;
  }
  const retryButton = {
    label: t('common.retry'),
    icon: 'refresh',
    isBusy: query.isFetching,
    onPress: () => void query.refetch(),
  } as const;
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      message={translateError(t, query.error)}
      action={hasErrorCode(query.error, 'not_found') ? undefined : retryButton}
    />
  );
}

const styles = StyleSheet.create({loading: {flexGrow: 1, padding: SPACING.xl}});
