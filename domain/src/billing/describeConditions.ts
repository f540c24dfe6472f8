import type {Locale} from '../accounts/company.ts';
import {
  formatInUnit,
  isMeasureUnit,
  MEASURE_UNITS,
  SYSTEM_UNITS,
} from '../common/units.ts';
import type {RateUnit} from './rate.ts';
import {hasDefaultOutcomes, type WorkOutcome} from './rateConditions.ts';
import type {LineConditions} from './settlementLine.ts';

export const OUTCOME_TEXT: Record<Locale, Record<WorkOutcome, string>> = {
  en: {
    delivered: 'Delivered',
    picked: 'Picked up',
    counter: 'At the counter',
    failed: 'Failed attempt',
    returned: 'Returned to client',
  },
  es: {
    delivered: 'Entregado',
    picked: 'Recogido',
    counter: 'En mostrador',
    failed: 'Intento fallido',
    returned: 'Devuelto al cliente',
  },
};

const CONDITION_TEXT = {
  en: {
    over: 'Over',
    upTo: 'Up to',
    after: 'After the first',
    afterOneBox: 'After the first',
  },
  es: {
    over: 'Más de',
    upTo: 'Hasta',
    after: 'Lo que exceda de',
    afterOneBox: 'Después de la primera',
  },
};

/** Returns one phrase per condition, such as "Over 50 lb". A rate without conditions has none. */
export function describeConditions(
  conditions: LineConditions,
  unit: RateUnit,
  locale: Locale,
  localeTag: string,
): string[] {
  const {outcomes, minWeightLb, maxWeightLb, includedQuantity} = conditions;
  const text = CONDITION_TEXT[locale];
  const weightUnit = SYSTEM_UNITS[conditions.unitSystem].weightLb;
  const symbol = isMeasureUnit(unit)
    ? `\u00a0${MEASURE_UNITS[unit].symbol}`
    : '';

  function describeBound(label: string, weightLb: number | null): string {
    return weightLb === null
      ? ''
      : `${label} ${formatInUnit(weightLb, weightUnit, localeTag)}`;
  }

  function describeIncludedQuantity(quantity: number): string {
    return unit === 'box' && quantity === 1
      ? text.afterOneBox
      : `${text.after} ${quantity.toLocaleString(localeTag)}${symbol}`;
  }

  return [
    hasDefaultOutcomes(conditions)
      ? ''
      : outcomes.map(outcome => OUTCOME_TEXT[locale][outcome]).join(', '),
    conditions.clientName ?? '',
    conditions.zoneNames.join(', '),
    describeBound(text.over, minWeightLb),
    describeBound(text.upTo, maxWeightLb),
    includedQuantity ? describeIncludedQuantity(includedQuantity) : '',
  ].filter(phrase => phrase !== '');
}
