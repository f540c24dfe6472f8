import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';
import {Touchable} from './Touchable';

export interface PickerFieldProps extends FieldProps {
  icon?: IconName;
  placeholder?: string;
}

/** Looks like a text field, and opens a sheet or a screen that sets its value. */
export function PickerField({
  icon,
  placeholder,
  valueText,
  onPress,
  ...fieldProps
}: PickerFieldProps & {
  valueText: string | undefined;
  onPress: () => void;
}): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={valueText}
        onPress={onPress}
        style={[
          fieldStyles.frame,
          Boolean(fieldProps.error) && fieldStyles.invalid,
        ]}>
        {icon && <Icon name={icon} size={22} />}
        <Column fill style={styles.value}>
          <AppText color={valueText ? 'text' : 'muted'} numberOfLines={1}>
            {valueText ?? placeholder ?? fieldProps.label}
          </AppText>
        </Column>
        <Icon name="menu-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({value: {paddingVertical: SPACING.xs}});
