import type {UseQueryResult} from '@tanstack/react-query';
import {
  formatCell,
  importEndpoints,
  type ImportField,
  type ImportRow,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {FormSubmission} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useToast} from '@/shared/services/storeHooks';
import {translateRowError} from './rowErrors';
import {useCellUnits} from './useCellUnits';
import {useRowDecision} from './useRowDecision';

export interface RowEditor extends FormSubmission {
  query: UseQueryResult<ImportRow>;
  isMisaligned: boolean;
  getValue: (field: ImportField) => string;
  getError: (field: ImportField) => string | undefined;
  setValue: (field: ImportField, value: string) => void;
  dropRow: () => void;
  isDropping: boolean;
  /** Makes a row that updates a shipment ask again. */
  withdrawResolution: () => void;
}

/** The server validates the values, with the rules that it applies to a file's cells. */
export function useRowEditor(batchId: string, row: number): RowEditor {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const showToast = useToast();
  const params = {id: batchId, row};
  const query = useApiQuery(importEndpoints.getRow, {params});
  const [edits, setEdits] = useState<Partial<Record<ImportField, string>>>({});
  const {formatStoredText, addUnit} = useCellUnits();
  const [isDirty, setIsDirty] = useState(false);
  const errors = query.data?.errors ?? [];
  const fieldErrors = errors.filter(({code}) => code !== 'misaligned_row');

  const mutation = useApiMutation(importEndpoints.updateRow, {
    onSuccess(batch) {
      setIsDirty(false);
      if (batch.errors.some(error => error.row === row && !error.conflict)) {
        showToast(t('importRow.stillInvalid'), 'danger');
      } else {
        exitScreen();
      }
    },
  });

  const decision = useRowDecision(batchId, row, () => exitScreen());
  const isDropping = decision.pendingDecision === 'drop';

  return {
    query,
    isMisaligned: fieldErrors.length < errors.length,
    getValue: field =>
      edits[field] ??
      formatStoredText(field, formatCell(query.data?.cells[field])),
    getError(field) {
      const fieldError = fieldErrors.find(error => error.field === field);
      return fieldError && translateRowError(t, fieldError);
    },
    setValue(field, value) {
      setEdits(current => ({...current, [field]: value}));
      setIsDirty(true);
    },
    dropRow: decision.dropRow,
    isDropping,
    withdrawResolution: () => decision.resolveConflict(null),
    isDirty: isDirty && !isDropping,
    hasErrors: fieldErrors.length > 0,
    submitForm() {
      const cells = Object.fromEntries(
        Object.entries(edits).map(([field, text]) => [
          field,
          addUnit(field, text),
        ]),
      );
      mutation.mutate({params, body: {...cells, confirmed: true}});
    },
    isSaving: mutation.isPending,
  };
}
