import {
  convertFromUnit,
  priceListEndpoints,
  SYSTEM_UNITS,
  type Quote,
} from '@tramo/domain';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {SampleCargo} from '@/shared/navigation/settlementParams';

/** In the company's unit. */
const SAMPLE_WEIGHT = 10;

/** `quote` is undefined while it loads, and when no rate applies to `cargo`. */
export function useSampleQuote(partyId: string): {
  cargo: SampleCargo;
  quote: Quote | undefined;
} {
  const weightUnit = SYSTEM_UNITS[useFormatters().unitSystem].weightLb;
  const cargo = {
    boxCount: 1,
    weightLb: convertFromUnit(SAMPLE_WEIGHT, weightUnit),
  };
  const {data} = useApiQuery(priceListEndpoints.getQuote, {
    params: {id: partyId},
    query: cargo,
  });
  return {cargo, quote: data?.isUnrated ? undefined : data};
}
