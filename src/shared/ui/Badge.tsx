import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';

export interface Appearance {
  tone: Tone;
  icon: IconName;
}

interface BadgeProps extends Partial<Appearance> {
  label: string;
  solid?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  solid,
}: BadgeProps): ReactElement {
  const palette = usePalette();
  const color = solid ? 'onSolid' : tone;
  return (
    <Row
      gap="xs"
      justify="center"
      style={[
        styles.badge,
        {backgroundColor: solid ? palette[tone] : palette.soft[tone]},
      ]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText size="small" weight="medium" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    maxWidth: '100%',
    minHeight: MIN_HEIGHT.badge,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
  },
});
