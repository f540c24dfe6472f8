import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPendingMessage} from '@/shared/lib/getPendingMessage';
import type {Option} from '@/shared/ui/OptionSheet';
import type {PickerFieldProps} from '@/shared/ui/PickerField';
import type {QueryState} from '@/shared/ui/QueryView';
import {SelectField} from '@/shared/ui/SelectField';

export interface RecordFieldProps extends Partial<PickerFieldProps> {
  value: string | null | undefined;
  onChange: (recordId: string) => void;
  /** Adds an option that selects no record. */
  onClear?: () => void;
  clearLabel?: string;
}

interface RecordSource<Item> {
  label: string;
  query: QueryState<Item[]>;
  describeRecord: (record: Item) => Omit<Option<string>, 'value'>;
  emptyMessage?: string;
}

/** Picks one of the active settings records. An inactive record is listed only while it is the value. */
export function RecordField<Item extends {id: string; active: boolean}>({
  query,
  describeRecord,
  emptyMessage,
  onChange,
  onClear,
  clearLabel,
  ...fieldProps
}: RecordFieldProps & RecordSource<Item>): ReactElement {
  const {t} = useTranslation();
  const options: Option<string | null>[] = (query.data ?? [])
    .filter(record => record.active || record.id === fieldProps.value)
    .map(record => ({value: record.id, ...describeRecord(record)}));
  if (query.data && onClear) {
    options.unshift({value: null, label: clearLabel ?? t('records.notSet')});
  }

  return (
    <SelectField
      {...fieldProps}
      options={options}
      emptyMessage={getPendingMessage(t, query) ?? emptyMessage}
      onChange={recordId => (recordId ? onChange(recordId) : onClear?.())}
    />
  );
}
