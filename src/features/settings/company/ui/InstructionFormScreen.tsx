import {instructionEndpoints} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeRequirements} from '@/entities/company/model/describeRequirements';
import type {ScreenProps} from '@/shared/navigation/screens';
import {FormCard} from '@/shared/ui/FormCard';
import {FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {useRecordForm} from '../model/useRecordForm';
import {ReadOnlyField} from './ReadOnlyField';
import {RecordFormScreen} from './RecordFormScreen';

export function InstructionFormScreen({
  route,
}: ScreenProps<'InstructionForm'>): ReactElement {
  const {t} = useTranslation();
  const {instruction} = route.params;
  const form = useRecordForm({
    endpoints: instructionEndpoints,
    record: instruction,
    schema: instructionEndpoints.create.body,
    defaultValues: instruction ?? {
      label: '',
      requirePhoto: false,
      requireSignature: false,
      requireScan: false,
    },
  });

  return (
    <RecordFormScreen
      kind="instruction"
      recordName={instruction?.label}
      form={form}
      readOnlyContent={
        instruction && (
          <>
            <ReadOnlyField
              label={t('records.instruction.label')}
              value={instruction.label}
            />
            <ReadOnlyField
              label={t('records.instruction.requirements')}
              value={describeRequirements(t, instruction)}
            />
          </>
        )
      }>
      <FormCard>
        <FormTextField
          control={form.control}
          name="label"
          label={t('records.instruction.label')}
          hint={t('records.instruction.labelHint')}
        />
        <FormSwitch
          control={form.control}
          name="requirePhoto"
          label={t('records.instruction.requirePhoto')}
        />
        <FormSwitch
          control={form.control}
          name="requireSignature"
          label={t('records.instruction.requireSignature')}
        />
        <FormSwitch
          control={form.control}
          name="requireScan"
          label={t('records.instruction.requireScan')}
        />
        {instruction && (
          <FormSwitch
            control={form.control}
            name="active"
            label={t('records.instruction.active')}
            hint={t('records.instruction.activeHint')}
          />
        )}
      </FormCard>
    </RecordFormScreen>
  );
}
