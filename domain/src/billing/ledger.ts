import type {Period} from './period.ts';
import type {Rate} from './rate.ts';
import type {SettlementLine, WorkKind} from './settlement.ts';
import type {WorkEntry, WorkQuantities} from './workEntry.ts';

/** The sum of a party's entries for one route and one `reversedNumber`. */
export interface RouteWork
  extends
    WorkQuantities,
    Pick<WorkEntry, 'date' | 'routeId' | 'reversedNumber'> {
  /** The address and `stopCount` of each entry. May be empty when no `address` rate can apply. */
  addresses: Pick<WorkEntry, 'addressKey' | 'stopCount'>[];
}

export interface UnsettledWork extends RouteWork {
  /** True when a closed period covers `date`. */
  isLate: boolean;
}

export interface SettledWork extends RouteWork {
  settlementNumber: string;
}

/** Everything that the amounts of one draft depend on. */
export interface Ledger {
  rates: Rate[];
  /** The unsettled work that the draft takes. */
  work: RouteWork[];
  /** The settled work of the dates that have late work, in order of closing. */
  settledWork: SettledWork[];
  /** The lines of the closed settlements that a reversal takes its rates from. */
  linesByNumber: Map<string, SettlementLine[]>;
}

/** A draft takes the work of its period, and the late work of the closed periods before it. */
export function isWorkInDraft(
  {date, isLate}: UnsettledWork,
  {periodFrom, periodTo}: Period,
): boolean {
  return date < periodFrom ? isLate : date <= periodTo;
}

export function getWorkKind(
  {date, reversedNumber}: Pick<RouteWork, 'date' | 'reversedNumber'>,
  periodFrom: string,
): WorkKind {
  if (reversedNumber) {
    return 'reversal';
  }
  return date < periodFrom ? 'prior' : 'period';
}
