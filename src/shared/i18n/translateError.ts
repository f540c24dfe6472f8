import {DomainError} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {ApiError} from '@/shared/api/ApiError';

export function translateErrorCode(
  t: TFunction,
  {code, details}: Pick<ApiError, 'code' | 'details'>,
): string {
  // `replace` keeps a detail such as `lng` from being read as an i18next option.
  return t(`errors.${code}`, {
    replace: details,
    count: Number(details.count ?? 0),
  });
}

export function translateError(t: TFunction, error: unknown): string {
  return error instanceof ApiError || error instanceof DomainError
    ? translateErrorCode(t, error)
    : t('errors.unexpected');
}
