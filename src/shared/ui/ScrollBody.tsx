import type {ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  onRefresh?: RefreshHandler;
  scrollEnabled?: boolean;
  /** `always` keeps a tap on blank space from blurring a scan field. */
  keyboardShouldPersistTaps?: 'handled' | 'always';
  children: ReactNode;
}

export function ScrollBody({
  onRefresh,
  ...scrollProps
}: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
