import {getComparisonKey, MEASURE_UNITS} from '@tramo/domain';

export const QUANTITY_FIELDS = ['weightLb', 'volumeFt3', 'boxCount'] as const;
export type QuantityField = (typeof QUANTITY_FIELDS)[number];

interface Unit {
  /** Comparison keys. */
  names: string[];
  /** Converts a value to the field's own unit. */
  factor: number;
}

const POUNDS_PER_KILOGRAM = 1 / Number(MEASURE_UNITS.kg.factor);
const CUBIC_FEET_PER_CUBIC_METER = 1 / Number(MEASURE_UNITS.m3.factor);

function defineUnit(factor: number, names: string): Unit {
  return {factor, names: names.split(' ')};
}

const UNITS: Record<QuantityField, Unit[]> = {
  weightLb: [
    defineUnit(1, 'lb lbs pound pounds libra libras'),
    defineUnit(1 / 16, 'oz ounce ounces onza onzas'),
    defineUnit(
      POUNDS_PER_KILOGRAM,
      'kg kgs kilo kilos kilogram kilograms kilogramo kilogramos',
    ),
    defineUnit(POUNDS_PER_KILOGRAM / 1000, 'g gr grs gram grams gramo gramos'),
  ],
  volumeFt3: [
    defineUnit(1, 'ft3 cuft cft cf cubicfeet pie3 pies3 piescubicos'),
    defineUnit(1 / 12 ** 3, 'in3 cuin cubicinches pulgadascubicas'),
    defineUnit(CUBIC_FEET_PER_CUBIC_METER, 'm3 cbm cubicmeters metroscubicos'),
    defineUnit(CUBIC_FEET_PER_CUBIC_METER / 1e3, 'l dm3 liters litros'),
    defineUnit(CUBIC_FEET_PER_CUBIC_METER / 1e6, 'cm3 cc'),
  ],
  boxCount: [
    defineUnit(
      1,
      'box boxes package packages piece pieces pc pcs caja cajas bulto bultos pieza piezas paquete paquetes',
    ),
  ],
};

export function listUnitNames(field: QuantityField): string[] {
  return UNITS[field].flatMap(unit => unit.names);
}

export function findUnitFactor(
  field: QuantityField,
  unitName: string,
): number | undefined {
  const key = getComparisonKey(unitName);
  return UNITS[field].find(unit => unit.names.includes(key))?.factor;
}

export function isUnitName(text: string): boolean {
  const key = getComparisonKey(text);
  return Object.values(UNITS)
    .flat()
    .some(unit => unit.names.includes(key));
}
