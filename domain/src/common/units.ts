import Big from 'big.js';
import {formatNumber} from './formatNumber.ts';

export const UNIT_SYSTEMS = ['imperial', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The API and the database hold pounds and cubic feet, with 3 decimals, under either system. */
export type Measure = 'weightLb' | 'volumeFt3';
export const STORED_DECIMAL_COUNT = 3;

/** `factor` converts from the stored unit. A value with up to `decimalCount` decimals survives storage exactly. */
export const MEASURE_UNITS = {
  lb: {measure: 'weightLb', symbol: 'lb', factor: '1', decimalCount: 3},
  kg: {
    measure: 'weightLb',
    symbol: 'kg',
    factor: '0.45359237',
    decimalCount: 3,
  },
  ft3: {measure: 'volumeFt3', symbol: 'ft³', factor: '1', decimalCount: 3},
  m3: {
    measure: 'volumeFt3',
    symbol: 'm³',
    factor: '0.028316846592',
    decimalCount: 4,
  },
} as const;
export type MeasureUnit = keyof typeof MEASURE_UNITS;

export const SYSTEM_UNITS = {
  imperial: {weightLb: 'lb', volumeFt3: 'ft3'},
  metric: {weightLb: 'kg', volumeFt3: 'm3'},
} as const satisfies Record<UnitSystem, Record<Measure, MeasureUnit>>;

export function isMeasure(field: string): field is Measure {
  return field === 'weightLb' || field === 'volumeFt3';
}

export function isMeasureUnit(unit: string): unit is MeasureUnit {
  return unit in MEASURE_UNITS;
}

/** Converts pounds or cubic feet to `unit`. */
export function convertToUnit(storedValue: number, unit: MeasureUnit): number {
  const {factor, decimalCount} = MEASURE_UNITS[unit];
  return new Big(storedValue).times(factor).round(decimalCount).toNumber();
}

/** Converts a value in `unit` to pounds or cubic feet. */
export function convertFromUnit(value: number, unit: MeasureUnit): number {
  return roundStoredValue(value / Number(MEASURE_UNITS[unit].factor));
}

export function roundStoredValue(value: number): number {
  return Number(value.toFixed(STORED_DECIMAL_COUNT));
}

/** Returns "Weight (kg)" for a measure, and `label` for any other field. */
export function addUnitToLabel(
  label: string,
  field: string,
  unitSystem: UnitSystem,
): string {
  return isMeasure(field)
    ? `${label} (${MEASURE_UNITS[SYSTEM_UNITS[unitSystem][field]].symbol})`
    : label;
}

/** Returns "10.125 kg", with every decimal of the value. */
export function formatInUnit(
  storedValue: number,
  unit: MeasureUnit,
  localeTag: string,
): string {
  const {symbol, decimalCount} = MEASURE_UNITS[unit];
  const digits = formatNumber(convertToUnit(storedValue, unit), localeTag, {
    maximumFractionDigits: decimalCount,
  });
  return `${digits}\u00a0${symbol}`;
}
