import {
  VALIDATION_CODES,
  type ImportError,
  type ValidationCode,
} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

export function isResentRow({code}: ImportError): boolean {
  return code === 'already_imported';
}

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

export function getErrorTitle(t: TFunction, {row, field}: ImportError): string {
  return joinDetails(t('importRow.title', {row}), t(`importField.${field}`));
}
