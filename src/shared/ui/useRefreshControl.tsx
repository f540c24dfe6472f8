import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control that spins for a pull, but not for a background refetch. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={palette.brand}
      colors={[palette.header]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
