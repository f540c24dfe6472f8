import type {TFunction} from 'i18next';
import {translateError} from '../i18n/translateError';
import type {QueryState} from '../ui/QueryView';

/** Returns why a query has no data yet, or undefined once it has. */
export function getPendingMessage(
  t: TFunction,
  {data, error}: QueryState<unknown>,
): string | undefined {
  if (data !== undefined) {
    return undefined;
  }
  return error ? translateError(t, error) : t('common.loading');
}
