import type {Endpoint, RecordEndpoints} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {
  useApiForm,
  type ApiForm,
  type FormDefinition,
} from '@/shared/api/useApiForm';
import {useScreenExit} from '@/shared/navigation/useScreenExit';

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

export interface RecordDeletion {
  /** Null for a new record. */
  deleteRecord: (() => void) | null;
}

export type RecordForm<Input extends FieldValues, Output> = ApiForm<
  Input,
  Output
> &
  RecordDeletion;

/** A form that creates a record, or changes or removes `record`. */
export function useRecordForm<
  Item extends SettingsRecord,
  Input extends FieldValues,
  Output extends FieldValues,
>({
  endpoints,
  record,
  onSaved,
  ...definition
}: RecordFormOptions<Item, Input, Output>): RecordForm<Input, Output> {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const form = useApiForm<Input, Output, SaveEndpoint<Item>>({
    ...definition,
    endpoint: record ? endpoints.update : endpoints.create,
    buildRequest: (values, changes) => ({
      params: {id: record?.id},
      body: record ? changes : values,
    }),
    onSuccess(savedRecord) {
      exitScreen(t('common.saved'));
      onSaved?.(savedRecord);
    },
  });
  const deletion = useApiMutation(endpoints.delete, {
    onSuccess({deleted}) {
      exitScreen(t(deleted ? 'records.deleted' : 'records.deactivated'));
    },
  });

  return {
    ...form,
    isSaving: form.isSaving || deletion.isPending,
    deleteRecord: record
      ? () => deletion.mutate({params: {id: record.id}})
      : null,
  };
}
