import {sumBy} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns the totals of a handover: "5 boxes · 3 shipments". */
export function describeSelections(
  t: TFunction,
  selections: {boxes: unknown[]}[],
): string {
  return joinDetails(
    t('counts.boxes', {count: sumBy(selections, ({boxes}) => boxes.length)}),
    t('counts.shipments', {count: selections.length}),
  );
}
