import {DomainError} from '../errors/DomainError.ts';
import {isSameAmount} from './money.ts';
import type {Adjustment, Settlement, SettlementWarning} from './settlement.ts';

const MAX_ADJUSTMENTS = 50;

/** What may still change the work of a period. */
export interface PendingActivity {
  openRouteCount: number;
  pendingProofCount: number;
  /** True when work before the period belongs to no closed period. */
  hasEarlierWork: boolean;
}

export function listSettlementWarnings(
  {openRouteCount, pendingProofCount, hasEarlierWork}: PendingActivity,
  periodTo: string,
  today: string,
): SettlementWarning[] {
  const warnings: (SettlementWarning | false)[] = [
    hasEarlierWork && {code: 'earlier_work_unsettled'},
    openRouteCount > 0 && {code: 'open_routes', count: openRouteCount},
    pendingProofCount > 0 && {
      code: 'proofs_pending_review',
      count: pendingProofCount,
    },
    periodTo >= today && {code: 'period_not_ended'},
  ];
  return warnings.filter(warning => warning !== false);
}

export function assertSettlementIsDraft({
  id,
  state,
  number,
}: Pick<Settlement, 'id' | 'state' | 'number'>): void {
  if (state === 'closed') {
    throw new DomainError(
      'settlement_closed',
      `Settlement id=${id} is closed with number=${number}`,
      {number},
    );
  }
}

export function assertAdjustmentLimit(adjustments: Adjustment[]): void {
  if (adjustments.length > MAX_ADJUSTMENTS) {
    throw new DomainError(
      'too_many_adjustments',
      `A settlement holds at most limit=${MAX_ADJUSTMENTS} adjustments`,
      {limit: MAX_ADJUSTMENTS},
    );
  }
}

export function assertSettlementCanClose(
  settlement: Settlement,
  expectedTotal: string,
): void {
  assertSettlementIsDraft(settlement);
  const {id, overlappedSettlement, unratedStopCount, total} = settlement;
  if (overlappedSettlement) {
    const {number} = overlappedSettlement;
    throw new DomainError(
      'settlement_period_overlap',
      `Cannot close settlement ${id}: its period overlaps number=${number}`,
      {number},
    );
  }
  if (unratedStopCount > 0) {
    throw new DomainError(
      'settlement_has_unrated_work',
      `Cannot close settlement ${id}: unratedStopCount=${unratedStopCount}`,
      {count: unratedStopCount},
    );
  }
  if (!isSameAmount(total, expectedTotal)) {
    throw new DomainError(
      'settlement_total_changed',
      `Cannot close settlement ${id}: total=${total}, expectedTotal=${expectedTotal}`,
      {total},
    );
  }
}

export function formatSettlementNumber(year: string, sequence: number): string {
  return `${year}-${String(sequence).padStart(4, '0')}`;
}
