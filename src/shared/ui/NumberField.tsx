import {
  addUnitToLabel,
  convertFromUnit,
  convertToUnit,
  SYSTEM_UNITS,
  type Measure,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {DecimalField, type DecimalInputProps} from './DecimalField';

export interface NumberFieldProps extends DecimalInputProps {
  /** The user reads and types the company's unit, which the label names. `value` stays in pounds or cubic feet. */
  measure?: Measure;
}

interface NumberValueProps {
  /** Null for an empty field, NaN for text that is not one number. */
  value: number | null;
  onChange: (value: number | null) => void;
}

export function NumberField({
  measure,
  ...fieldProps
}: NumberFieldProps & NumberValueProps): ReactElement {
  const {unitSystem} = useFormatters();
  if (!measure) {
    return <DecimalField {...fieldProps} parseValue={Number} />;
  }

  const unit = SYSTEM_UNITS[unitSystem][measure];
  return (
    <DecimalField
      {...fieldProps}
      label={addUnitToLabel(fieldProps.label, measure, unitSystem)}
      parseValue={decimal => convertFromUnit(Number(decimal), unit)}
      formatValue={value =>
        Number.isFinite(value) ? String(convertToUnit(value, unit)) : ''
      }
    />
  );
}
