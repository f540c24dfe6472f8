import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './layout';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Between the message and the action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View style={[styles.icon, {backgroundColor: palette.soft[tone]}]}>
        <Icon name={icon} size={36} color={tone} />
      </View>
      <Column gap="xs">
        <AppText size="title" weight="bold" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
      {action && <Button variant="soft" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  icon: {padding: SPACING.lg, borderRadius: RADIUS.pill},
});
