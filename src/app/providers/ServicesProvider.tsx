import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {combineCleanups} from '@/shared/lib/combineCleanups';
import {startLiveUpdates} from '@/shared/live/startLiveUpdates';
import {
  AppServicesContext,
  type AppServices,
} from '@/shared/services/AppServices';
import {SessionContext} from '@/shared/services/SessionContext';
import {getAccessKey} from '@/shared/store/getAccessKey';
import type {AppLifecycle} from '../appLifecycle';

/** Renders `children` once the stored state is restored, and keeps the services running while mounted. */
export function ServicesProvider({
  services,
  lifecycle,
  children,
}: {
  services: AppServices;
  lifecycle: AppLifecycle;
  children: ReactNode;
}): ReactElement {
  const [isRestored, setIsRestored] = useState(false);
  const session = useStore(services.sessionStore, state => state.session);

  useEffect(() => {
    void lifecycle.restoreState().then(() => setIsRestored(true));
    return combineCleanups([
      lifecycle.retainServices(),
      startLiveUpdates(services),
    ]);
  }, [services, lifecycle]);

  // The key discards every screen and open sheet when the user or their role changes.
  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SessionContext key={getAccessKey(session)} value={session}>
          {isRestored && children}
        </SessionContext>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
