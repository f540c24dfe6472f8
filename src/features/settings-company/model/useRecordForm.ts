import type {Endpoint, RecordEndpoints} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useFormExit} from '@/shared/navigation/useFormExit';
import {
  useSettingsForm,
  type FormDefinition,
  type SettingsForm,
} from './useSettingsForm';

export interface SettingsRecord {
  id: string;
  active: boolean;
}

interface SaveEndpoint<Item> extends Omit<Endpoint, 'query'> {
  body: z.ZodType;
  response: z.ZodType<Item>;
}

interface RecordFormOptions<
  Item,
  Input extends FieldValues,
  Output,
> extends FormDefinition<Input, Output> {
  endpoints: RecordEndpoints<Item> & {create: SaveEndpoint<Item>};
  /** Undefined for a new record. */
  record: Item | undefined;
  onSaved?: (record: Item) => void;
}

export interface RecordRemoval {
  isRemoving: boolean;
  /** Null for a new record. */
  removeRecord: (() => void) | null;
}

export type RecordForm<Input extends FieldValues, Output> = SettingsForm<
  Input,
  Output
> &
  RecordRemoval;

/** An update sends only these, so that it keeps what another admin changed while the form was open. */
function selectChangedFields(
  record: FieldValues,
  values: FieldValues,
): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(record[name]),
    ),
  );
}

/** A form that creates a record, or changes or removes `record`. */
export function useRecordForm<
  Item extends SettingsRecord,
  Input extends FieldValues,
  Output extends FieldValues,
>({
  endpoints,
  record,
  ...formOptions
}: RecordFormOptions<Item, Input, Output>): RecordForm<Input, Output> {
  const {t} = useTranslation();
  const exitForm = useFormExit();
  const form = useSettingsForm<Input, Output, SaveEndpoint<Item>>({
    ...formOptions,
    endpoint: record ? endpoints.update : endpoints.create,
    buildRequest: values => ({
      params: {id: record?.id},
      body: record ? selectChangedFields(record, values) : values,
    }),
  });
  const removal = useApiMutation(endpoints.remove, {
    onSuccess({deleted}) {
      exitForm(t(deleted ? 'records.deleted' : 'records.deactivated'));
    },
  });

  return {
    ...form,
    isRemoving: removal.isPending,
    removeRecord: record
      ? () => removal.mutate({params: {id: record.id}})
      : null,
  };
}
