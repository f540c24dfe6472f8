import {instructionEndpoints, type EditableShipmentField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateField} from '@/entities/company/ui/DateField';
import {useListQuery} from '@/shared/api/queryHooks';
import {Card} from '@/shared/ui/Card';
import {
  FormField,
  FormNumberField,
  FormTextField,
} from '@/shared/ui/formFields';
import {Column, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {SelectField} from '@/shared/ui/SelectField';
import type {ShipmentValues} from '../model/shipmentForms';

const CARGO_FIELDS = ['boxCount', 'weightLb', 'volumeFt3'] as const;

function VisitFields(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();
  const {data: instructions = []} = useListQuery(instructionEndpoints.list, {
    query: {},
  });

  return (
    <Section title={t('shipmentForm.destination')}>
      <Card>
        <FormTextField
          control={control}
          name="recipientName"
          label={t('shipmentField.recipientName')}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="addressText"
          label={t('shipmentField.addressText')}
          placeholder={t('shipmentForm.addressHint')}
          autoCapitalize="words"
        />
        <Row align="flex-start">
          <Column fill>
            <FormTextField
              control={control}
              name="postalCode"
              label={t('shipmentField.postalCode')}
              autoCapitalize="characters"
            />
          </Column>
          <Column fill>
            <FormTextField
              control={control}
              name="phone"
              label={t('shipmentField.phone')}
              inputMode="tel"
            />
          </Column>
        </Row>
        <FormField control={control} name="serviceDate">
          {boundProps => (
            <DateField label={t('shipmentField.serviceDate')} {...boundProps} />
          )}
        </FormField>
        <FormField control={control} name="instructionId">
          {boundProps => (
            <SelectField
              label={t('shipmentForm.instruction')}
              options={[
                {value: null, label: t('shipmentForm.clientDefault')},
                ...instructions
                  .filter(({id, active}) => active || id === boundProps.value)
                  .map(({id, label}) => ({value: id, label})),
              ]}
              {...boundProps}
            />
          )}
        </FormField>
        <FormTextField
          control={control}
          name="notes"
          label={t('shipmentField.notes')}
          multiline
        />
      </Card>
    </Section>
  );
}

/** The fields that creating and editing share. It needs a `FormProvider`. */
export function ShipmentFields({
  canEditField,
}: {
  canEditField: (field: EditableShipmentField) => boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();

  return (
    <>
      {canEditField('addressText') && <VisitFields />}
      <Section title={t('shipmentForm.cargo')}>
        <Card>
          <Row align="flex-start">
            {CARGO_FIELDS.filter(canEditField).map(name => (
              <Column key={name} fill>
                <FormNumberField
                  control={control}
                  name={name}
                  label={t(`shipmentField.${name}`)}
                  selectTextOnFocus
                />
              </Column>
            ))}
          </Row>
        </Card>
      </Section>
    </>
  );
}
