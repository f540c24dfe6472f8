import {
  isMeasureUnit,
  RATE_UNITS,
  listRateUnits,
  type MeasureUnit,
  type SettlementView,
  type UnitSystem,
} from '@tramo/domain';

/** Returns the weight and volume columns of a document: the company's units, and any other that a line charges. */
export function listMeasureUnits(
  {lines}: SettlementView,
  unitSystem: UnitSystem,
): MeasureUnit[] {
  return RATE_UNITS.filter(isMeasureUnit).filter(
    unit =>
      listRateUnits(unitSystem).includes(unit) ||
      lines.some(line => line.unit === unit),
  );
}
