import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {OptionSheet, type Option} from './OptionSheet';
import {Touchable} from './Touchable';

/** A scrolling row of filters above a list. */
export function FilterBar({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

interface FilterChipProps {
  label: string;
  /** Replaces `label` while the filter is set. */
  valueText: string | undefined;
  onPress: () => void;
}

export function FilterChip({
  label,
  valueText,
  onPress,
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const color = valueText ? 'brand' : 'muted';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={onPress}
      style={[styles.chip, Boolean(valueText) && styles.active]}>
      <AppText size="small" weight="medium" color={color} numberOfLines={1}>
        {valueText ?? label}
      </AppText>
      <Icon name="menu-down" size={20} color={color} />
    </Touchable>
  );
}

interface OptionFilterProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionFilter<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <FilterChip
        label={label}
        valueText={options.find(option => option.value === value)?.label}
        onPress={sheet.open}
      />
      <OptionSheet<Value | null>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={[{value: null, label: t('common.all')}, ...options]}
        value={value ?? null}
        onChange={nextValue => onChange(nextValue ?? undefined)}
      />
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: 220,
    minHeight: 44,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.control,
  },
  active: {borderColor: palette.brand, backgroundColor: palette.soft.brand},
}));
