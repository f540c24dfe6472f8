import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {ConnectionBanner} from './ConnectionBanner';
import {Column} from './layout';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

interface ScreenFrameProps {
  /** The primary actions, fixed above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenFrame({
  footer,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An edge-to-edge window does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      <Column fill>{children}</Column>
      {footer ? (
        <View
          style={[styles.footer, {paddingBottom: insets.bottom + SPACING.md}]}>
          {footer}
        </View>
      ) : (
        <View style={{height: insets.bottom}} />
      )}
    </KeyboardAvoidingView>
  );
}

interface ScreenLayoutProps extends ScreenHeaderProps, ScreenFrameProps {
  /** Replaces the `ConnectionBanner` below the header. */
  banner?: ReactNode;
}

export function Screen({
  banner = <ConnectionBanner />,
  footer,
  children,
  ...headerProps
}: ScreenLayoutProps): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScreenHeader {...headerProps} />
      {banner}
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStyleHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.page},
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
