import {getTransferableStops, type Route, type Stop} from '@tramo/domain';
import {useMemo, useState} from 'react';
import {toggleItem} from '@/shared/lib/toggleItem';

/** The stops to transfer or, before dispatch, to move. */
export interface StopSelection {
  /** True while the stop list shows checkboxes. */
  isChoosing: boolean;
  transferableStops: Stop[];
  /** The checked stops while choosing, and otherwise all transferable stops. */
  stops: Stop[];
  /** Without `checkedStops`, it keeps those that are checked. */
  startChoosing: (checkedStops?: Stop[]) => void;
  stopChoosing: () => void;
  toggleStop: (stopId: string) => void;
}

export function useStopSelection(
  route: Route | undefined,
  initialStopId?: string,
): StopSelection {
  const [checkedIds, setCheckedIds] = useState(
    initialStopId ? [initialStopId] : null,
  );
  const transferableStops = useMemo(
    () => (route ? getTransferableStops(route) : []),
    [route],
  );
  const checkedStops = transferableStops.filter(stop =>
    checkedIds?.includes(stop.id),
  );
  const currentIds = checkedStops.map(stop => stop.id);
  const isChoosing = checkedIds !== null && transferableStops.length > 0;

  return {
    isChoosing,
    transferableStops,
    stops: isChoosing ? checkedStops : transferableStops,
    startChoosing: stops =>
      setCheckedIds(stops?.map(stop => stop.id) ?? currentIds),
    stopChoosing: () => setCheckedIds(null),
    toggleStop: stopId => setCheckedIds(toggleItem(currentIds, stopId)),
  };
}
