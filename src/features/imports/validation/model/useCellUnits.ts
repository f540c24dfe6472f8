import {
  convertToUnit,
  isMeasure,
  SYSTEM_UNITS,
  type ImportField,
} from '@tramo/domain';
import {useFormatters} from '@/shared/i18n/useFormatters';

const STORED_NUMBER = /^-?\d+(\.\d+)?$/;
const UNITLESS_TEXT = /^[-\d., ]*\d[., ]*$/;

interface CellUnits {
  /** Returns the text to edit for a stored cell. */
  formatStoredText: (field: ImportField, text: string) => string;
  /** Returns the text to send for what the user typed. */
  addUnit: (field: string, typedText: string) => string;
}

/** A weight or a volume without a unit is in the company's unit on the screen, and in pounds or cubic feet in the API. */
export function useCellUnits(): CellUnits {
  const {unitSystem, decimalSeparator} = useFormatters();
  const units = SYSTEM_UNITS[unitSystem];
  return {
    formatStoredText: (field, text) =>
      isMeasure(field) && STORED_NUMBER.test(text)
        ? String(convertToUnit(Number(text), units[field])).replace(
            '.',
            decimalSeparator,
          )
        : text,
    addUnit: (field, typedText) =>
      isMeasure(field) && UNITLESS_TEXT.test(typedText)
        ? `${typedText.trim()} ${units[field]}`
        : typedText,
  };
}
