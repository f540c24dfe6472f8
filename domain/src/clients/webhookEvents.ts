import type {Shipment} from '../shipments/shipment.ts';
import type {ShipmentEvent} from '../shipments/shipmentEvent.ts';
import type {ClientStatus} from './clientStatus.ts';

export const WEBHOOK_EVENT_TYPES = [
  'shipment.received',
  'shipment.out',
  'shipment.delivered',
  'shipment.failed',
  'shipment.picked',
  'shipment.canceled',
  'shipment.proof_voided',
  'shipment.removed',
  'webhook.test',
] as const;
export type WebhookEventType = (typeof WEBHOOK_EVENT_TYPES)[number];

/** An event of a shipment's history, or `removed`: the shipment is deleted, or moves to another client. */
export interface PublishedEvent {
  type: ShipmentEvent['type'] | 'removed';
  occurredAt?: string;
}

/** The events that a shipment's client is sent. */
export const WEBHOOK_TYPES_BY_EVENT: Partial<
  Record<PublishedEvent['type'], WebhookEventType>
> = {
  received: 'shipment.received',
  out: 'shipment.out',
  delivered: 'shipment.delivered',
  failed: 'shipment.failed',
  not_attempted: 'shipment.failed',
  picked: 'shipment.picked',
  canceled: 'shipment.canceled',
  proof_voided: 'shipment.proof_voided',
  handover_voided: 'shipment.proof_voided',
  removed: 'shipment.removed',
};

/** A shipment as its event left it. It has nothing of the recipient, so a stored copy needs no erasure. */
export interface WebhookShipment extends Pick<
  Shipment,
  'trackingCode' | 'originalCode' | 'state'
> {
  shipmentId: string;
  shipmentType: Shipment['type'];
  clientStatus: ClientStatus;
  /** For the undelivered part of an order, the shipment that the client sent. */
  remainderOfId: string | null;
  occurredAt: string;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** They add up to just over 3 days. */
const RETRY_DELAYS_SECONDS = [
  5,
  30,
  ...[2, 10, 50].map(minutes => minutes * MINUTE_SECONDS),
  ...[1, 2, 4, 8, 12, 20, 24].map(hours => hours * HOUR_SECONDS),
];

/** Returns the delay after a delivery's `attemptCount`-th attempt has failed, or null when that was the last. */
export function getRetryDelaySeconds(attemptCount: number): number | null {
  return RETRY_DELAYS_SECONDS[attemptCount - 1] ?? null;
}
