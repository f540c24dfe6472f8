import {getTransferableStops, type Route, type Stop} from '@tramo/domain';
import {useMemo, useState} from 'react';

export interface TransferSelection {
  /** True while the stop list shows checkboxes. */
  isChoosing: boolean;
  transferableStops: Stop[];
  /** The checked stops while choosing, and otherwise all transferable stops. */
  stops: Stop[];
  startChoosing: () => void;
  stopChoosing: () => void;
  toggleStop: (stopId: string) => void;
}

export function useTransferSelection(
  route: Route | undefined,
): TransferSelection {
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const transferableStops = useMemo(
    () => (route ? getTransferableStops(route) : []),
    [route],
  );
  const isChoosing = checkedIds !== null && transferableStops.length > 0;

  return {
    isChoosing,
    transferableStops,
    stops: isChoosing
      ? transferableStops.filter(stop => checkedIds.includes(stop.id))
      : transferableStops,
    startChoosing: () => setCheckedIds(checkedIds ?? []),
    stopChoosing: () => setCheckedIds(null),
    toggleStop: stopId =>
      setCheckedIds(
        checkedIds?.includes(stopId)
          ? checkedIds.filter(id => id !== stopId)
          : [...(checkedIds ?? []), stopId],
      ),
  };
}
