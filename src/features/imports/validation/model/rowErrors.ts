import {
  addUnitToLabel,
  VALIDATION_CODES,
  type ImportBatch,
  type ImportError,
  type UnitSystem,
  type ValidationCode,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns true when the correction can involve other fields of the row. */
export function spansSeveralFields({code}: ImportError): boolean {
  return (
    code === 'misaligned_row' ||
    code === 'far_from_depot' ||
    code === 'barcode_count'
  );
}

function isValidationCode(code: string): code is ValidationCode {
  return VALIDATION_CODES.some(validationCode => validationCode === code);
}

export function translateRowError(
  t: TFunction,
  {code, field, limit, firstRow, clientName}: ImportError,
): string {
  if (
    code === 'required' &&
    (field === 'addressText' || field === 'trackingCode')
  ) {
    return t(`importValidation.missingValue.${field}`);
  }
  return isValidationCode(code)
    ? t(`validation.${code}`, {limit})
    : t(`importValidation.rowErrors.${code}`, {limit, firstRow, clientName});
}

export function getErrorTitle(
  t: TFunction,
  {row, field}: ImportError,
  unitSystem: UnitSystem,
): string {
  return joinDetails(
    t('importRow.title', {row}),
    addUnitToLabel(t(`importField.${field}`), field, unitSystem),
  );
}

/** Returns undefined when `errors` has every error that needs a correction. */
export function describeErrorLimit(
  t: TFunction,
  {errors, errorCount, resentRowCount}: ImportBatch,
): string | undefined {
  const total = errorCount - resentRowCount;
  return total > errors.length
    ? t('importValidation.firstErrors', {listed: errors.length, total})
    : undefined;
}
