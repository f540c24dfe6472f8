import {
  getAttemptLimit,
  type ReceivingKind,
  type ReceivingResult,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {Appearance} from '@/shared/ui/Badge';

const KIND_APPEARANCE: Record<ReceivingKind, Appearance> = {
  inbound: {tone: 'success', icon: 'check-circle'},
  return: {tone: 'success', icon: 'keyboard-return'},
  pickup: {tone: 'success', icon: 'package-up'},
  found: {tone: 'success', icon: 'package-variant-closed-check'},
};

const OUTCOME_APPEARANCE = {
  already_received: {tone: 'warning', icon: 'repeat'},
  confirmation_required: {tone: 'brand', icon: 'help-circle'},
  set_aside: {tone: 'danger', icon: 'hand-back-right'},
} satisfies Record<string, Appearance>;

export function getOutcomeAppearance({
  outcome,
  kind,
}: ReceivingResult): Appearance {
  return outcome === 'received'
    ? KIND_APPEARANCE[kind]
    : OUTCOME_APPEARANCE[outcome];
}

export function getOutcomeTitle(
  t: TFunction,
  {outcome, kind}: ReceivingResult,
): string {
  return outcome === 'received'
    ? t(`receiving.kinds.${kind}`)
    : t(`receiving.outcomes.${outcome}`);
}

/** Names where the box goes in the warehouse. A pickup joins no delivery zone. */
export function getSortingTitle(
  t: TFunction,
  {outcome, shipment}: ReceivingResult,
): string {
  if (outcome === 'set_aside' || shipment.state === 'canceled') {
    return t(`shipmentState.${shipment.state}`);
  }
  return shipment.type === 'pickup'
    ? t('shipmentType.pickup')
    : (shipment.zoneName ?? t('shipment.noZone'));
}

export function getSortingNotice(
  t: TFunction,
  {outcome, question, kind, box, shipment}: ReceivingResult,
  maxAttempts: number,
): string | null {
  const {attempts, state} = shipment;
  if (state === 'canceled' && box.state === 'in_warehouse') {
    return t('receiving.canceledNotice');
  }
  if (outcome === 'set_aside') {
    return t('receiving.setAsideNotice');
  }
  if (question && question !== 'box_number') {
    return t(`receiving.questions.${question}`);
  }
  if (kind !== 'return' || state !== 'received' || attempts === 0) {
    return null;
  }
  const limit = getAttemptLimit(shipment, maxAttempts);
  return attempts < limit
    ? t('receiving.attemptNotice', {attempts, limit})
    : t('receiving.lastAttemptNotice');
}
