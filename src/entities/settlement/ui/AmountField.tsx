import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {DecimalField} from '@/shared/ui/DecimalField';
import type {FieldProps} from '@/shared/ui/Field';

interface AmountFieldProps extends FieldProps {
  currency: string;
  /** Blank for an empty field, `NaN` for text that is not one number. */
  value: string;
  onChange: (amount: string) => void;
}

/** Holds an amount as a decimal string, which never passes through a float. */
export function AmountField({
  currency,
  value,
  onChange,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  return (
    <DecimalField
      {...fieldProps}
      value={value || null}
      onChange={amount => onChange(amount ?? '')}
      parseValue={String}
      selectTextOnFocus
      trailing={
        <AppText weight="medium" color="muted" style={styles.currency}>
          {currency}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({currency: {paddingRight: SPACING.md}});
