import type {Endpoint, RecordEndpoints} from '@tramo/domain';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useToast} from '@/shared/services/storeHooks';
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
  recordId: string | undefined;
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

/** A form that creates a record, or changes or removes the one with `recordId`. */
export function useRecordForm<
  Item extends SettingsRecord,
  Input extends FieldValues,
  Output,
>({
  endpoints,
  recordId,
  ...formOptions
}: RecordFormOptions<Item, Input, Output>): RecordForm<Input, Output> {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useSettingsForm<Input, Output, SaveEndpoint<Item>>({
    ...formOptions,
    endpoint: recordId ? endpoints.update : endpoints.create,
    buildRequest: body => ({params: {id: recordId}, body}),
  });
  const removal = useApiMutation(endpoints.remove, {
    onSuccess({deleted}) {
      showToast(t(deleted ? 'records.deleted' : 'records.deactivated'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return {
    ...form,
    isRemoving: removal.isPending,
    removeRecord: recordId
      ? () => removal.mutate({params: {id: recordId}})
      : null,
  };
}
