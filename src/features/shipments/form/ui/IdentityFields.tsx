import type {EditableShipmentField} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {ChipGroup} from '@/shared/ui/ChipGroup';
import {FieldError} from '@/shared/ui/Field';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import type {ShipmentValues} from '../model/useShipmentEditForm';

interface IdentityFieldsProps {
  canEditField: (field: EditableShipmentField) => boolean;
  trackingCodeHint: string;
}

/** The type, the client and the tracking code. It needs a `FormProvider`. */
export function IdentityFields({
  canEditField,
  trackingCodeHint,
}: IdentityFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<ShipmentValues>();

  return (
    <>
      {canEditField('type') && (
        <FormField control={control} name="type">
          {({error, ...field}) => (
            <>
              <ChipGroup {...field} options={listShipmentTypeOptions(t)} />
              {error !== undefined && <FieldError message={error} />}
            </>
          )}
        </FormField>
      )}
      {(canEditField('clientId') || canEditField('trackingCode')) && (
        <FormCard>
          {canEditField('clientId') && (
            <FormField control={control} name="clientId">
              {field => <ClientField {...field} />}
            </FormField>
          )}
          {canEditField('trackingCode') && (
            <FormTextField
              control={control}
              name="trackingCode"
              label={t('shipmentField.trackingCode')}
              hint={trackingCodeHint}
              icon="barcode"
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </FormCard>
      )}
    </>
  );
}
