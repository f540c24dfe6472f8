import {clientEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {InstructionField} from '@/entities/company/ui/InstructionField';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {MoreOptions} from '@/shared/ui/MoreOptions';
import {useInstructionLabelLookup} from '../model/recordNames';
import {useRecordForm} from '../model/useRecordForm';
import {ClientBillingButton} from './ClientBillingButton';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';

export function ClientFormScreen({
  route,
}: ScreenProps<'ClientForm'>): ReactElement {
  const {t} = useTranslation();
  const {client} = route.params;
  const getInstructionLabel = useInstructionLabelLookup();
  const form = useRecordForm({
    endpoints: clientEndpoints,
    record: client,
    schema: clientEndpoints.create.body,
    defaultValues: client ?? {
      name: '',
      defaultInstructionId: null,
      codePrefix: null,
    },
  });

  return (
    <RecordFormScreen
      kind="client"
      recordName={client?.name}
      form={form}
      readOnlyContent={
        client && (
          <>
            <ReadOnlyField label={t('records.name')} value={client.name} />
            <ReadOnlyField
              label={t('records.client.instruction')}
              value={getInstructionLabel(client.defaultInstructionId)}
            />
            {client.codePrefix !== null && (
              <ReadOnlyField
                label={t('codePrefix.label')}
                value={client.codePrefix}
              />
            )}
            <ClientBillingButton client={client} />
          </>
        )
      }>
      <FormCard>
        <FormTextField
          control={form.control}
          name="name"
          label={t('records.name')}
          autoCapitalize="words"
        />
        <FormField control={form.control} name="defaultInstructionId">
          {field => (
            <InstructionField
              {...field}
              label={t('records.client.instruction')}
              hint={t('records.client.instructionHint')}
            />
          )}
        </FormField>
        {client && (
          <FormSwitch
            control={form.control}
            name="active"
            label={t('records.client.active')}
            hint={t('records.client.activeHint')}
          />
        )}
      </FormCard>
      {client && <ClientBillingButton client={client} />}
      <MoreOptions isInitiallyOpen={Boolean(client?.codePrefix)}>
        <FormTextField
          control={form.control}
          name="codePrefix"
          label={t('codePrefix.label')}
          hint={t('codePrefix.hint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </MoreOptions>
    </RecordFormScreen>
  );
}
