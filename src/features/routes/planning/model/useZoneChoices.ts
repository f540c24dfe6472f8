import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {
  getElement,
  groupBy,
  routeBoardEndpoints,
  sumBy,
  type BoardZone,
  type RouteBoard,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import {toggleItem} from '@/shared/lib/toggleItem';

/** A zone's due deliveries and pickups together. */
interface ZoneChoice extends Pick<BoardZone, 'zoneId' | 'zoneName'> {
  stopCount: number;
  isChecked: boolean;
}

export interface ZoneChoices {
  query: UseQueryResult<RouteBoard>;
  choices: ZoneChoice[];
  /** Undefined while the plan takes every zone. */
  zoneIds: BoardZone['zoneId'][] | undefined;
  /** Of the zones that the plan takes, as is the weight. */
  stopCount: number;
  weightLb: number;
  toggleZone: (choice: ZoneChoice) => void;
  clearZones: () => void;
}

export function useZoneChoices(date: string): ZoneChoices {
  const query = useApiQuery(
    routeBoardEndpoints.get,
    {query: {date}},
    {placeholderData: keepPreviousData},
  );
  const [checkedIds, setCheckedIds] = useState<BoardZone['zoneId'][]>([]);
  const zoneIds = checkedIds.length > 0 ? checkedIds : undefined;
  const zones = query.data?.zones.filter(zone => zone.shipmentCount > 0) ?? [];
  const plannedZones = zones.filter(
    zone => !zoneIds || zoneIds.includes(zone.zoneId),
  );

  return {
    query,
    choices: [...groupBy(zones, zone => zone.zoneId)].map(
      ([zoneId, totals]) => ({
        zoneId,
        zoneName: getElement(totals, 0).zoneName,
        stopCount: sumBy(totals, total => total.shipmentCount),
        isChecked: checkedIds.includes(zoneId),
      }),
    ),
    zoneIds,
    stopCount: sumBy(plannedZones, zone => zone.shipmentCount),
    weightLb: sumBy(plannedZones, zone => zone.weightLb),
    toggleZone: ({zoneId}) => setCheckedIds(ids => toggleItem(ids, zoneId)),
    clearZones: () => setCheckedIds([]),
  };
}
