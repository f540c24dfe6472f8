import {isMeasure, type EditableShipmentField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@/entities/company/ui/DateField';
import {InstructionField} from '@/entities/company/ui/InstructionField';
import {DestinationFields} from '@/entities/shipment/ui/DestinationFields';
import {useCompany} from '@/shared/services/SessionContext';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormCard} from '@/shared/ui/FormCard';
import {
  FormField,
  FormNumberField,
  FormTextField,
} from '@/shared/ui/formFields';
import {Section} from '@/shared/ui/Section';
import type {ShipmentValues} from '../model/useShipmentEditForm';
import {OptionalFields} from './OptionalFields';

const CARGO_FIELDS = ['boxCount', 'weightLb', 'volumeFt3'] as const;

function VisitFields(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();

  return (
    <Section title={t('shipmentForm.destination')}>
      <FormCard>
        <DestinationFields />
        <FormField control={control} name="serviceDate">
          {field => (
            <DateField label={t('shipmentField.serviceDate')} {...field} />
          )}
        </FormField>
        <FormField control={control} name="instructionId">
          {field => (
            <InstructionField
              {...field}
              clearLabel={t('shipmentForm.clientDefault')}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="notes"
          label={t('shipmentField.notes')}
          multiline
        />
      </FormCard>
    </Section>
  );
}

/** The fields that creating and editing share. It needs a `FormProvider`. */
export function ShipmentFields({
  canEditField,
  collectCurrency,
}: {
  collectCurrency?: string | null;
  canEditField: (field: EditableShipmentField) => boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();
  const company = useCompany();

  return (
    <>
      {canEditField('addressText') && <VisitFields />}
      <Section title={t('shipmentForm.cargo')}>
        <FormCard>
          <FieldRow>
            {CARGO_FIELDS.filter(canEditField).map(name => (
              <FormNumberField
                key={name}
                control={control}
                name={name}
                measure={isMeasure(name) ? name : undefined}
                label={t(`shipmentField.${name}`)}
                selectTextOnFocus
              />
            ))}
          </FieldRow>
        </FormCard>
      </Section>
      {canEditField('collectAmount') && (
        <OptionalFields currency={collectCurrency ?? company.currency} />
      )}
    </>
  );
}
