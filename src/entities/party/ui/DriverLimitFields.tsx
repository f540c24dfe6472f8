import type {DriverLimits} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldRow} from '@/shared/ui/FieldRow';
import {FormField, FormNumberField} from '@/shared/ui/formFields';
import {TimeField} from '@/shared/ui/TimeField';

const SHIFT_FIELDS = ['shiftStart', 'shiftEnd'] as const;

const LIMIT_FIELDS = [
  {name: 'maxWeightLb', measure: 'weightLb'},
  {name: 'maxVolumeFt3', measure: 'volumeFt3'},
  {name: 'maxStopCount', inputMode: 'numeric'},
] as const;

/** Requires a `FormProvider` whose form has these fields. */
export function ShiftFields({
  placeholder,
}: {
  placeholder?: string;
}): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<DriverLimits>();
  return (
    <FieldRow>
      {SHIFT_FIELDS.map(name => (
        <FormField key={name} control={control} name={name}>
          {field => (
            <TimeField
              {...field}
              label={t(`driverLimits.${name}`)}
              placeholder={placeholder}
            />
          )}
        </FormField>
      ))}
    </FieldRow>
  );
}

/** Requires a `FormProvider` whose form has these fields. */
export function DriverLimitFields(): ReactElement {
  const {t} = useTranslation();
  const {control} = useFormContext<DriverLimits>();
  return (
    <>
      <ShiftFields placeholder={t('driverLimits.usualTime')} />
      {LIMIT_FIELDS.map(field => (
        <FormNumberField
          key={field.name}
          {...field}
          control={control}
          label={t(`driverLimits.${field.name}`)}
          placeholder={t('driverLimits.noLimit')}
        />
      ))}
    </>
  );
}
