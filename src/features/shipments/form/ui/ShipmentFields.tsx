import {isMeasure, type EditableShipmentField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@/entities/company/ui/DateField';
import {InstructionField} from '@/entities/company/ui/InstructionField';
import {DestinationFields} from '@/entities/shipment/ui/DestinationFields';
import {useCompany} from '@/shared/services/SessionContext';
import {FormCard} from '@/shared/ui/FormCard';
import {
  FormField,
  FormNumberField,
  FormTextField,
} from '@/shared/ui/formFields';
import {Column, Row} from '@/shared/ui/layout';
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
          <Row align="flex-start">
            {CARGO_FIELDS.filter(canEditField).map(name => (
              <Column key={name} fill>
                <FormNumberField
                  control={control}
                  name={name}
                  measure={isMeasure(name) ? name : undefined}
                  label={t(`shipmentField.${name}`)}
                  selectTextOnFocus
                />
              </Column>
            ))}
          </Row>
        </FormCard>
      </Section>
      {canEditField('collectAmount') && (
        <OptionalFields currency={collectCurrency ?? company.currency} />
      )}
    </>
  );
}
