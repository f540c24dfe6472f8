import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {MIN_HEIGHT, RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Row} from './layout';

const DURATION_MS = {success: 3000, warning: 6000, danger: 6000};

/** Shows the current toast below the header. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const {toast, hideToast} = useStore(useServices().toastStore);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  return (
    <Row
      gap="md"
      accessible
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + MIN_HEIGHT.header + SPACING.sm,
          backgroundColor: palette[toast.tone],
        },
      ]}>
      <Icon
        name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
        color="onSolid"
      />
      <AppText weight="medium" color="onSolid">
        {toast.message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
