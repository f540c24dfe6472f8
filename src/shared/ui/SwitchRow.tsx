import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Column} from './layout';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  disabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so that it is large enough for a thumb. */
export function SwitchRow({
  label,
  hint,
  disabled,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Column fill>
        <AppText weight="medium">{label}</AppText>
        {hint ? (
          <AppText size="small" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={palette.paper}
          trackColor={{true: palette.brand, false: palette.muted}}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHT.control,
  },
  indicator: {pointerEvents: 'none'},
});
