import {
  formatCell,
  SYSTEM_UNITS,
  type Cell,
  type ImportAnswers,
  type ImportCells,
  type UnitSystem,
} from '@tramo/domain';
import {splitWords} from '../mapping/headerParties.ts';
import {matchHeader} from '../mapping/matchHeader.ts';
import {
  addQuantities,
  detectDecimalSeparator,
  parseQuantity,
  type QuantityFormat,
} from './parseQuantity.ts';
import type {ColumnCells} from './readColumns.ts';
import {findUnitFactor, type QuantityField} from './units.ts';

interface Quantities {
  cellsByRow: ImportCells[];
  /** The values for which the file states no unit. */
  unitlessWeights: string[];
  unitlessVolumes: string[];
}

function detectFormat(
  field: QuantityField,
  header: string,
  rows: ColumnCells[],
): QuantityFormat {
  const cells = rows.map(row => row[field]);
  const unitName =
    matchHeader(header)[0]?.unitName ??
    splitWords(header).findLast(word => findUnitFactor(field, word));
  const decimalSeparator = detectDecimalSeparator(cells);
  if (decimalSeparator || cells.some(cell => String(cell).includes(','))) {
    return {unitName, decimalSeparator};
  }
  // Databases export `2.500`, which is a decimal when the file's other quantities use a decimal point.
  const fileSeparator = detectDecimalSeparator(
    rows.flatMap(row => [row.weightLb, row.volumeFt3]),
  );
  return {unitName, decimalSeparator: fileSeparator === '.' ? '.' : undefined};
}

/** Zero is the same in every unit. */
function listUnitlessValues(
  cells: Cell[],
  {unitName}: QuantityFormat,
): string[] {
  return unitName
    ? []
    : cells
        .map(formatCell)
        .filter(text => /^[\d., ]+$/.test(text) && /[1-9]/.test(text));
}

/** Converts each row's weight, volume and box count. `answers` apply only where the file states no unit. */
export function readQuantities(
  rows: ColumnCells[],
  getHeader: (field: QuantityField) => string,
  unitSystem: UnitSystem,
  {
    weightUnit = SYSTEM_UNITS[unitSystem].weightLb,
    volumeUnit = SYSTEM_UNITS[unitSystem].volumeFt3,
  }: ImportAnswers,
): Quantities {
  const weightFormat = detectFormat('weightLb', getHeader('weightLb'), rows);
  const volumeFormat = detectFormat('volumeFt3', getHeader('volumeFt3'), rows);
  const boxFormat = detectFormat('boxCount', getHeader('boxCount'), rows);
  return {
    cellsByRow: rows.map(row => ({
      weightLb: addQuantities([
        parseQuantity('weightLb', row.weightLb, {
          ...weightFormat,
          unitName:
            formatCell(row.weightUnit) || (weightFormat.unitName ?? weightUnit),
        }),
        parseQuantity('weightLb', row.weightOunces, {unitName: 'oz'}),
      ]),
      volumeFt3: parseQuantity('volumeFt3', row.volumeFt3, {
        ...volumeFormat,
        unitName: volumeFormat.unitName ?? volumeUnit,
      }),
      boxCount: parseQuantity('boxCount', row.boxCount, boxFormat),
    })),
    unitlessWeights: listUnitlessValues(
      rows.filter(row => row.weightUnit === '').map(row => row.weightLb),
      weightFormat,
    ),
    unitlessVolumes: listUnitlessValues(
      rows.map(row => row.volumeFt3),
      volumeFormat,
    ),
  };
}
