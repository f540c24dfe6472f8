import {
  foldText,
  getAddressKey,
  getElement,
  groupBy,
  isStopAtDepot,
  sumBy,
  type Route,
  type Stop,
} from '@tramo/domain';

/** The stops of one recipient at one address that have the same type and state. They share a card and a capture. */
export interface Visit {
  /** Supplies the address, the recipient and the pin. */
  firstStop: Stop;
  stops: Stop[];
  state: Stop['state'] | 'in_review' | 'at_depot';
  /** The phone fields of all the visit's shipments. */
  phone: string;
  boxCount: number;
  weightLb: number;
}

export function getVisitState(stop: Stop): Visit['state'] {
  if (isStopAtDepot(stop)) {
    return 'at_depot';
  }
  return stop.hasProofInReview && stop.state !== 'done'
    ? 'in_review'
    : stop.state;
}

export function countStops({stops}: Route, state: Visit['state']): number {
  return stops.filter(stop => getVisitState(stop) === state).length;
}

/** A failed stop can be tried again while its route is open. */
export function canTakeProof(stop: Stop): boolean {
  const state = getVisitState(stop);
  return state === 'pending' || state === 'failed';
}

export function createVisit(stops: Stop[]): Visit {
  const firstStop = getElement(stops, 0);
  const shipments = stops.map(stop => stop.shipment);
  return {
    firstStop,
    stops,
    state: getVisitState(firstStop),
    phone: shipments.map(shipment => shipment.phone).join(';'),
    boxCount: sumBy(shipments, shipment => shipment.boxCount),
    weightLb: sumBy(shipments, shipment => shipment.weightLb),
  };
}

/** Each visit takes the position of its first stop. */
export function groupIntoVisits(stops: Stop[]): Visit[] {
  const groups = groupBy(stops, stop =>
    JSON.stringify([
      getVisitState(stop),
      stop.shipment.type,
      foldText(stop.shipment.recipientName),
      getAddressKey(stop.shipment),
    ]),
  );
  return [...groups.values()].map(createVisit);
}

/** Returns the distinct, non-empty values of a text field among the visit's stops. */
export function listVisitTexts(
  {stops}: Visit,
  getText: (stop: Stop) => string | null,
): string[] {
  return [...new Set(stops.flatMap(stop => getText(stop) || []))];
}
