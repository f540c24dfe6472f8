import {sumBy} from '../common/collections.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {UnsettledWork} from './ledger.ts';
import {isSameAmount} from './money.ts';
import type {Price} from './rate.ts';
import {listRateGaps} from './rateGaps.ts';
import type {Adjustment, Settlement, SettlementWarning} from './settlement.ts';

const MAX_ADJUSTMENTS = 50;

/** What may still change the work of a period. */
export interface PendingActivity {
  openRouteCount: number;
  pendingProofCount: number;
  /** Pickups whose box count awaits a manager's decision. */
  pendingPickupCount: number;
  /** Pickups that were received without a proof. */
  unprovenPickupCount: number;
  /** True when work before the period belongs to no closed period. */
  hasEarlierWork: boolean;
}

/** A party's rates, and the work that its draft takes. */
interface RatedWork {
  rates: Price[];
  work: UnsettledWork[];
}

function listRateGapWarnings({rates, work}: RatedWork): SettlementWarning[] {
  return listRateGaps(rates).flatMap(gap => {
    const count = sumBy(work, ({date, completedStopCount}) =>
      gap.dateFrom <= date && date <= gap.dateTo ? completedStopCount : 0,
    );
    return count > 0 ? {code: 'rate_gap', count, gap} : [];
  });
}

export function listSettlementWarnings(
  {
    openRouteCount,
    pendingProofCount,
    pendingPickupCount,
    unprovenPickupCount,
    hasEarlierWork,
  }: PendingActivity,
  ratedWork: RatedWork,
  periodTo: string,
  today: string,
): SettlementWarning[] {
  const warnings: (SettlementWarning | false)[] = [
    hasEarlierWork && {code: 'earlier_work_unsettled'},
    ...listRateGapWarnings(ratedWork),
    openRouteCount > 0 && {code: 'open_routes', count: openRouteCount},
    pendingProofCount > 0 && {
      code: 'proofs_pending_review',
      count: pendingProofCount,
    },
    pendingPickupCount > 0 && {
      code: 'pickups_pending_review',
      count: pendingPickupCount,
    },
    unprovenPickupCount > 0 && {
      code: 'pickups_without_proof',
      count: unprovenPickupCount,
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

export function assertSettlementIsClosed({
  id,
  state,
}: Pick<Settlement, 'id' | 'state'>): void {
  if (state !== 'closed') {
    throw new DomainError(
      'settlement_not_closed',
      `Settlement id=${id} has state=${state}`,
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

/** Returns the error of a draft that cannot close at any total, or null. */
export function findCloseBlocker({
  periodFrom,
  overlappedSettlement,
  startsTooLate,
  unratedStopCount,
}: Pick<
  Settlement,
  'periodFrom' | 'overlappedSettlement' | 'startsTooLate' | 'unratedStopCount'
>): DomainError | null {
  if (overlappedSettlement) {
    const {number} = overlappedSettlement;
    return new DomainError(
      'settlement_period_overlap',
      `Cannot close the settlement: its period overlaps number=${number}`,
      {number},
    );
  }
  if (startsTooLate) {
    return new DomainError(
      'settlement_period_not_started',
      `Cannot close the settlement: periodFrom=${periodFrom} is after tomorrow`,
    );
  }
  if (unratedStopCount > 0) {
    return new DomainError(
      'settlement_has_unrated_work',
      `Cannot close the settlement: unratedStopCount=${unratedStopCount}`,
      {count: unratedStopCount},
    );
  }
  return null;
}

export function assertSettlementCanClose(
  settlement: Settlement,
  expectedTotal: string,
): void {
  assertSettlementIsDraft(settlement);
  const blocker = findCloseBlocker(settlement);
  if (blocker) {
    throw blocker;
  }
  const {id, total} = settlement;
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
