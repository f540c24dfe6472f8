import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {
  FONT_FAMILY,
  MIN_HEIGHT,
  SPACING,
  TEXT_SIZE,
} from '@/shared/theme/tokens';
import {Field, useFieldStyles, type FieldProps} from './Field';
import {Icon, type IconName} from './Icon';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  /** An `IconButton` inside the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = isInSheet
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          fieldStyles.frame,
          error ? fieldStyles.invalid : isFocused && fieldStyles.focused,
        ]}>
        {icon && (
          <Icon name={icon} size={22} color={isFocused ? 'brand' : 'muted'} />
        )}
        <Input
          aria-label={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.colorScheme}
          maxFontSizeMultiplier={2}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_HEIGHT.control - 2,
    padding: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_SIZE.body.fontSize,
    color: palette.text,
  },
  multiline: {
    minHeight: 88,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  trailing: {
    flexDirection: 'row',
    marginVertical: -1,
    marginRight: -SPACING.md,
  },
}));
