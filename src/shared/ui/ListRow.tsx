import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';
import {TrailingRow} from './TrailingRow';

const SELECTION_ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A string shows as muted text. */
  trailing?: ReactNode;
  /** Makes the row a checkbox or a radio button. */
  selection?: {role: keyof typeof SELECTION_ICONS; isChecked: boolean};
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  selection,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const trailingView = trailing ? (
    <View style={styles.trailing}>
      {typeof trailing === 'string' ? (
        <AppText size="small" color="muted" align="right">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
    </View>
  ) : null;
  // A row that opens nothing is the only way to read its text, so it is not truncated.
  const content = (
    <>
      {selection && (
        <Icon
          name={
            SELECTION_ICONS[selection.role][
              selection.isChecked ? 'checked' : 'unchecked'
            ]
          }
          color={selection.isChecked ? 'brand' : 'muted'}
        />
      )}
      {leading}
      <TrailingRow trailing={trailingView}>
        <AppText weight="medium" numberOfLines={onPress && 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="small" color="muted" numberOfLines={onPress && 3}>
            {subtitle}
          </AppText>
        ) : null}
      </TrailingRow>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={selection?.role ?? 'button'}
      aria-checked={selection?.isChecked}
      onPress={onPress}
      style={[
        styles.row,
        selection?.role === 'radio' && selection.isChecked && styles.selected,
      ]}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHT.primaryAction,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  trailing: {maxWidth: '50%', alignItems: 'flex-end'},
  selected: {backgroundColor: palette.soft.brand},
}));
