import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACING} from '@/shared/theme/tokens';
import {RevealContext} from './RevealContext';
import {useRefreshControl, type RefreshHandler} from './useRefreshControl';

/** Leaves room for an error's field above it, and for a footer that grows. */
const REVEAL_POSITION_RATIO = 0.5;

interface ScrollBodyProps {
  ref?: Ref<ScrollView | null>;
  onRefresh?: RefreshHandler;
  scrollEnabled?: boolean;
  /** `always` keeps a tap on blank space from blurring a scan field. */
  keyboardShouldPersistTaps?: 'handled' | 'always';
  /** A new count scrolls to the first error again. */
  submitCount?: number;
  children: ReactNode;
}

export function ScrollBody({
  ref,
  onRefresh,
  submitCount = 0,
  children,
  ...scrollProps
}: ScrollBodyProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);
  const isRevealing = useRef(false);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollRef.current,
    [],
  );

  // Errors that appear together call this from top to bottom, so the first call takes precedence.
  const revealView = useCallback((view: View) => {
    if (isRevealing.current || !contentRef.current) {
      return;
    }
    isRevealing.current = true;
    setTimeout(() => (isRevealing.current = false));
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, top - viewportHeight.current * REVEAL_POSITION_RATIO),
      }),
    );
  }, []);
  const reveal = useMemo(
    () => ({revealView, submitCount}),
    [revealView, submitCount],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      ref={scrollRef}
      refreshControl={useRefreshControl(onRefresh)}
      onLayout={event =>
        (viewportHeight.current = event.nativeEvent.layout.height)
      }
      contentContainerStyle={styles.container}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
