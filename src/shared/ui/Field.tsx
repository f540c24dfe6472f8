import {
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {RevealContext} from './RevealContext';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({message}: {message: string}): ReactElement {
  const viewRef = useRef<View>(null);
  const reveal = useContext(RevealContext);

  useEffect(() => {
    if (viewRef.current) {
      reveal?.revealView(viewRef.current);
    }
  }, [reveal]);

  return (
    <View ref={viewRef} accessible role="alert">
      <Row gap="xs">
        <Icon name="alert-circle" size={16} color="danger" />
        <AppText size="small" color="danger">
          {message}
        </AppText>
      </Row>
    </View>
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
    borderColor: palette.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
  },
  focused: {
    borderColor: palette.brand,
    boxShadow: `inset 0 0 0 1px ${palette.brand}`,
  },
  invalid: {borderColor: palette.danger, boxShadow: undefined},
}));
