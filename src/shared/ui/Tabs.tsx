import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {isTextEnlarged} from '@/shared/theme/isTextEnlarged';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Badge} from './Badge';
import {Touchable} from './Touchable';

interface TabsProps<Value> {
  tabs: {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({
  tabs,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {tabs.map(tab => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[
                styles.tab,
                isTextEnlarged() && styles.stacked,
                isSelected && styles.selected,
              ]}>
              <AppText weight="medium" color={isSelected ? 'brand' : 'muted'}>
                {tab.label}
              </AppText>
              {tab.count !== undefined && (
                <Badge
                  label={String(tab.count)}
                  tone={isSelected ? 'brand' : 'neutral'}
                />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  content: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_HEIGHT.control,
    paddingHorizontal: SPACING.md,
    borderBottomWidth: 3,
    borderColor: palette.card,
  },
  stacked: {flexDirection: 'column', gap: 0, paddingVertical: SPACING.xs},
  selected: {borderColor: palette.brand},
}));
