import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {priceListEndpoints, type Quote, type WorkOutcome} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useDebouncedValue} from '@/shared/lib/useDebouncedValue';
import type {SampleCargo} from '@/shared/navigation/settlementParams';

/** Null is an empty field. */
interface QuotedShipment {
  outcome: WorkOutcome;
  zoneId: string | null;
  clientId: string | null;
  weightLb: number | null;
  volumeFt3: number | null;
  boxCount: number | null;
}

interface ShipmentQuote {
  shipment: QuotedShipment;
  changeShipment: (changes: Partial<QuotedShipment>) => void;
  isFieldInvalid: (name: keyof QuotedShipment) => boolean;
  /** Null while a field is invalid. */
  query: UseQueryResult<Quote> | null;
}

function parseShipment(
  shipment: QuotedShipment,
): ReturnType<typeof priceListEndpoints.getQuote.query.safeParse> {
  return priceListEndpoints.getQuote.query.safeParse(
    Object.fromEntries(
      Object.entries(shipment).filter(([, value]) => value !== null),
    ),
  );
}

export function useShipmentQuote(
  partyId: string,
  initialCargo: SampleCargo,
): ShipmentQuote {
  const [shipment, setShipment] = useState<QuotedShipment>({
    outcome: 'delivered',
    zoneId: null,
    clientId: null,
    volumeFt3: null,
    ...initialCargo,
  });
  const {data = {}, error} = parseShipment(useDebouncedValue(shipment));
  const query = useApiQuery(
    priceListEndpoints.getQuote,
    {params: {id: partyId}, query: data},
    {enabled: !error, placeholderData: keepPreviousData},
  );
  return {
    shipment,
    changeShipment: changes => setShipment({...shipment, ...changes}),
    isFieldInvalid: name =>
      error?.issues.some(({path}) => path[0] === name) ?? false,
    query: error ? null : query,
  };
}
