import type {Stop} from '@tramo/domain';
import {useState} from 'react';
import {useBuildingStops} from '@/entities/assigned-route/model/useBuildingStops';
import type {Visit} from '@/entities/assigned-route/model/visits';
import type {DraftEditor} from './useProofDraft';

/** The other pending deliveries of the building, which the driver can add to the capture. */
export interface Building {
  offeredStops: Stop[];
  addedStops: Stop[];
  isListOpen: boolean;
  openList: () => void;
  addStops: (stops: Stop[]) => void;
  removeStop: (stop: Stop) => void;
}

export function useBuilding(
  visit: Visit,
  {draft, getDraft, updateDraft}: DraftEditor,
): Building {
  const pendingStops = useBuildingStops(visit);
  const [isListOpen, setIsListOpen] = useState(draft.addedStopIds.length > 0);
  const [selectedStops, setSelectedStops] = useState<Stop[]>([]);

  function isAdded({id}: Stop): boolean {
    return draft.addedStopIds.includes(id);
  }

  // An added stop that the office cancels or transfers remains, so that the form warns of it.
  const withdrawnStops = selectedStops.filter(
    stop => isAdded(stop) && !pendingStops.some(({id}) => id === stop.id),
  );
  const offeredStops =
    draft.kind === 'delivered' ? [...pendingStops, ...withdrawnStops] : [];

  function saveSelection(addedStopIds: string[]): void {
    setSelectedStops(offeredStops.filter(({id}) => addedStopIds.includes(id)));
    updateDraft({addedStopIds});
  }

  return {
    offeredStops,
    addedStops: offeredStops.filter(isAdded),
    isListOpen,
    openList: () => setIsListOpen(true),
    addStops: stops =>
      saveSelection([
        ...new Set([...getDraft().addedStopIds, ...stops.map(stop => stop.id)]),
      ]),
    removeStop: stop =>
      saveSelection(getDraft().addedStopIds.filter(id => id !== stop.id)),
  };
}
