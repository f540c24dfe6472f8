import type {Shipment} from '../shipments/shipment.ts';
import type {Cancellation} from '../shipments/shipmentCancellation.ts';

export const CLIENT_STATUSES = [
  'registered',
  'in_warehouse',
  'on_the_way',
  'delayed',
  'attempt_failed',
  'on_hold',
  'returning',
  'partly_delivered',
  'delivered',
  'picked_up',
  'returned_to_sender',
  'lost',
  'canceled',
] as const;
export type ClientStatus = (typeof CLIENT_STATUSES)[number];

export interface ClientStatusFacts extends Pick<
  Shipment,
  'type' | 'state' | 'hold'
> {
  hasFailedVisit: boolean;
  hasAttemptLeft: boolean;
  hasUndeliveredRemainder: boolean;
  cancellationReason: Cancellation['reason'] | null;
}

const STATUS_BY_CANCELLATION_REASON = {
  withdrawn: 'canceled',
  lost: 'lost',
  returned_to_client: 'returned_to_sender',
} as const;

function getWaitingStatus({
  type,
  state,
  hold,
  hasFailedVisit,
  hasAttemptLeft,
}: ClientStatusFacts): ClientStatus {
  if (hold === 'for_client') {
    return 'returning';
  }
  if (hold === 'for_office' || !hasAttemptLeft) {
    return 'on_hold';
  }
  if (hasFailedVisit) {
    return 'attempt_failed';
  }
  if (state === 'failed' || state === 'returned') {
    return 'delayed';
  }
  return type === 'pickup' || state === 'manifested'
    ? 'registered'
    : 'in_warehouse';
}

/** Returns what a client or a recipient is told. `state` alone would call a failed order that is back in the warehouse received. */
export function getClientStatus(facts: ClientStatusFacts): ClientStatus {
  const {type, state} = facts;
  if (state === 'canceled') {
    return STATUS_BY_CANCELLATION_REASON[
      facts.cancellationReason ?? 'withdrawn'
    ];
  }
  if (state === 'delivered') {
    return facts.hasUndeliveredRemainder ? 'partly_delivered' : 'delivered';
  }
  if (state === 'picked' || (type === 'pickup' && state === 'received')) {
    return 'picked_up';
  }
  return state === 'out' ? 'on_the_way' : getWaitingStatus(facts);
}
