import type {UseQueryResult} from '@tanstack/react-query';
import {
  formatCell,
  importEndpoints,
  type ImportCells,
  type ImportField,
  type ImportRow,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';
import {translateRowError} from './rowErrors';

interface RowEditor {
  query: UseQueryResult<ImportRow>;
  isMisaligned: boolean;
  getValue: (field: ImportField) => string;
  getError: (field: ImportField) => string | undefined;
  setValue: (field: ImportField, value: string) => void;
  isDirty: boolean;
  applyEdits: () => void;
  isApplying: boolean;
}

/** The server validates the values, with the rules that it applies to a file's cells. */
export function useRowEditor(batchId: string, row: number): RowEditor {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const params = {id: batchId, row};
  const query = useApiQuery(importEndpoints.getRow, {params});
  const [edits, setEdits] = useState<ImportCells>({});
  const [isDirty, setIsDirty] = useState(false);
  const errors = query.data?.errors ?? [];
  const isMisaligned = errors.some(({code}) => code === 'misaligned_row');

  const mutation = useApiMutation(importEndpoints.updateRow, {
    onSuccess(batch) {
      setIsDirty(false);
      if (batch.errors.some(error => error.row === row)) {
        showToast(t('importRow.stillInvalid'), 'danger');
      } else {
        navigation.goBack();
      }
    },
  });

  return {
    query,
    isMisaligned,
    getValue: field => formatCell(edits[field] ?? query.data?.cells[field]),
    getError(field) {
      const fieldError = errors.find(
        error => error.field === field && error.code !== 'misaligned_row',
      );
      return fieldError && translateRowError(t, fieldError);
    },
    setValue(field, value) {
      setEdits(current => ({...current, [field]: value}));
      setIsDirty(true);
    },
    isDirty,
    applyEdits: () =>
      mutation.mutate({params, body: {...edits, confirmed: true}}),
    isApplying: mutation.isPending,
  };
}
