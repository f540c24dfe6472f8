import type {ReactElement, ReactNode} from 'react';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './layout';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({message}: {message: string}): ReactElement {
  return (
    <Row gap="xs" accessible role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText size="small" color="danger">
        {message}
      </AppText>
    </Row>
  );
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Column gap="xs">
      {!hideLabel && (
        <AppText size="small" weight="medium" color="muted">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText size="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyleHook(palette => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.brand,
    boxShadow: `inset 0 0 0 1px ${palette.brand}`,
  },
  invalid: {borderColor: palette.danger, boxShadow: undefined},
}));
