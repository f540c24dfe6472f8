import type {UseQueryResult} from '@tanstack/react-query';
import {ROUTABLE_STATES, shipmentEndpoints, type Shipment} from '@tramo/domain';
import {useState} from 'react';
import {useListQuery} from '@/shared/api/queryHooks';

export interface RoutesBoard {
  query: UseQueryResult<Shipment[]>;
  selectedShipments: Shipment[];
  areSelected: (shipments: Shipment[]) => boolean;
  toggleSelection: (shipments: Shipment[]) => void;
  clearSelection: () => void;
}

export function useRoutesBoard(): RoutesBoard {
  const query = useListQuery(shipmentEndpoints.list, {
    query: {type: 'delivery', state: ROUTABLE_STATES.delivery},
  });
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );

  function areSelected(shipments: Shipment[]): boolean {
    return shipments.every(({id}) => selectedIds.has(id));
  }

  function toggleSelection(shipments: Shipment[]): void {
    const nextIds = new Set(selectedIds);
    const shouldSelect = !areSelected(shipments);
    shipments.forEach(({id}) =>
      shouldSelect ? nextIds.add(id) : nextIds.delete(id),
    );
    setSelectedIds(nextIds);
  }

  return {
    query,
    selectedShipments: (query.data ?? []).filter(({id}) => selectedIds.has(id)),
    areSelected,
    toggleSelection,
    clearSelection: () => setSelectedIds(new Set()),
  };
}
