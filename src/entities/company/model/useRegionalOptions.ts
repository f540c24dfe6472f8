import {
  companyEndpoints,
  type RegionalOption,
  type RegionalOptions,
} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import type {QueryState} from '@/shared/ui/QueryView';

export function useRegionalOptions(): QueryState<RegionalOptions> {
  const locale = useLocale();
  return useApiQuery(
    companyEndpoints.getRegionalOptions,
    {query: {locale}},
    {staleTime: Infinity},
  );
}

/** A stored code can be absent from the lists, such as an alias of a time zone. It is then its own label. */
export function getOptionLabel(
  options: RegionalOption[] | undefined,
  value: string,
): string {
  return options?.find(option => option.value === value)?.label ?? value;
}
