import type {ShipmentDetail} from '../shipments/shipmentEndpoints.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';
import type {ClientStatus} from './clientStatus.ts';

/** One line of the history that a client or a recipient sees. */
export interface Milestone {
  type: ClientStatus | 'rescheduled';
  occurredAt: string;
}

const STEPS_BY_EVENT_TYPE: Partial<
  Record<ShipmentEvent['type'], Milestone['type']>
> = {
  received: 'in_warehouse',
  out: 'on_the_way',
  not_attempted: 'delayed',
  rescheduled: 'rescheduled',
};

/** An outcome can be undone, so it is listed only while it is the shipment's status. */
const EVENT_TYPES_BY_OUTCOME: Partial<
  Record<ClientStatus, ShipmentEvent['type']>
> = {
  returning: 'held_for_client',
  partly_delivered: 'delivered',
  delivered: 'delivered',
  picked_up: 'picked',
  returned_to_sender: 'canceled',
  lost: 'canceled',
  canceled: 'canceled',
};

function listSteps({type: shipmentType, events}: ShipmentDetail): Milestone[] {
  return events
    .flatMap(({type, occurredAt}) => {
      const step = STEPS_BY_EVENT_TYPE[type];
      return step ? {type: step, occurredAt} : [];
    })
    .filter(({type}) => shipmentType === 'delivery' || type !== 'in_warehouse');
}

function listFailures({proofs}: ShipmentDetail): Milestone[] {
  return proofs
    .filter(({kind, status}) => kind === 'failed' && status === 'applied')
    .map(({occurredAt}) => ({type: 'attempt_failed', occurredAt}));
}

function listCurrentOutcome({
  clientStatus,
  events,
}: ShipmentDetail): Milestone[] {
  return events
    .filter(({type}) => type === EVENT_TYPES_BY_OUTCOME[clientStatus])
    .slice(-1)
    .map(({occurredAt}) => ({type: clientStatus, occurredAt}));
}

/** Returns the history newest first, without the office's corrections or the events that they reverted. */
export function listMilestones(shipment: ShipmentDetail): Milestone[] {
  const laterMilestones = [
    ...listSteps(shipment),
    ...listFailures(shipment),
    ...listCurrentOutcome(shipment),
  ]
    .sort(
      (first, second) =>
        Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    )
    .reverse();
  return [
    ...laterMilestones,
    {type: 'registered', occurredAt: shipment.createdAt},
  ];
}
