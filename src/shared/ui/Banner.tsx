import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import type {Appearance} from './Badge';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {TrailingRow} from './TrailingRow';

interface BannerProps extends Appearance {
  title: string;
  message?: string;
  /** Squares the corners, for a banner that spans the screen. */
  flush?: boolean;
  trailing?: ReactNode;
  /** Actions, below the text. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  flush,
  trailing,
  children,
}: BannerProps): ReactElement {
  const palette = usePalette();
  return (
    <Column
      gap="sm"
      style={[
        styles.banner,
        !flush && styles.rounded,
        {backgroundColor: palette.soft[tone]},
      ]}>
      <Row gap="md">
        <Icon name={icon} color={tone} />
        <TrailingRow trailing={trailing}>
          <Column
            accessible
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite">
            <AppText weight="bold" color={tone}>
              {title}
            </AppText>
            {message ? (
              <AppText size="small" color={tone}>
                {message}
              </AppText>
            ) : null}
          </Column>
        </TrailingRow>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm + 2},
  rounded: {borderRadius: RADIUS.control},
});
