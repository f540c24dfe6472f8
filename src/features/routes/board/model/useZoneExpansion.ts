import {
  routeBoardEndpoints,
  type BoardZone,
  type ShipmentType,
} from '@tramo/domain';
import {useState} from 'react';
import {usePagedQuery} from '@/shared/api/queryHooks';
import type {ZoneExpansion} from './boardRows';

interface ZoneExpansionModel {
  expansion: ZoneExpansion | null;
  toggleExpansion: (zone: BoardZone) => void;
  loadMore: () => void;
  isLoading: boolean;
  hasFailed: boolean;
}

/** Loads the shipments of the one zone that is expanded, a page at a time. */
export function useZoneExpansion(type: ShipmentType): ZoneExpansionModel {
  const [zone, setZone] = useState<BoardZone | null>(null);
  const query = usePagedQuery(
    routeBoardEndpoints.listShipments,
    {query: {type, zoneId: zone?.zoneId ?? undefined}},
    {enabled: zone !== null},
  );
  // Placeholder data belongs to the zone that was expanded before.
  const shipments = query.isPlaceholderData ? undefined : query.data;

  return {
    expansion: zone && {
      zoneId: zone.zoneId,
      shipments: shipments ?? [],
      isComplete: shipments !== undefined && !query.hasNextPage,
    },
    toggleExpansion: nextZone =>
      setZone(nextZone.zoneId === zone?.zoneId ? null : nextZone),
    loadMore: () => void (shipments ? query.fetchNextPage() : query.refetch()),
    isLoading: query.isFetching,
    hasFailed: query.isError,
  };
}
