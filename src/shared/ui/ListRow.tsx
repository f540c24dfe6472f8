import type {ReactElement, ReactNode} from 'react';
import {PixelRatio, View} from 'react-native';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const SELECTION_ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

/** At a font scale of 1. A `trailing` that leaves the text less goes below it. */
const MIN_TEXT_WIDTH = 108;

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
      <View style={styles.body}>
        <View
          style={[
            styles.texts,
            {flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale()},
          ]}>
          <AppText weight="medium" numberOfLines={onPress && 2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText size="small" color="muted" numberOfLines={onPress && 3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing ? (
          <View style={styles.trailing}>
            {typeof trailing === 'string' ? (
              <AppText size="small" color="muted" align="right">
                {trailing}
              </AppText>
            ) : (
              trailing
            )}
          </View>
        ) : null}
      </View>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: {flexGrow: 1, flexShrink: 1},
  trailing: {maxWidth: '50%', alignItems: 'flex-end'},
  selected: {backgroundColor: palette.soft.brand},
}));
