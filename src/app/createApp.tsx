import type {ReactElement} from 'react';
import {createAppLifecycle} from './appLifecycle';
import {createAppServices, type AppOptions} from './createAppServices';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';

interface AppEntryPoints {
  App: () => ReactElement;
  /** Runs one upload pass, then fetches the notifications and shows their alerts. It needs no mounted `App`. */
  runBackgroundTask: () => Promise<void>;
}

/**
 * Returns an app that reaches the phone only through `options.device`. Its entry points share one instance
 * of the services, because a second one would reuse a refresh token, which revokes the session.
 */
export function createApp(options: AppOptions): AppEntryPoints {
  const services = createAppServices(options);
  const lifecycle = createAppLifecycle(services);

  function App(): ReactElement {
    return (
      <AppProviders services={services} lifecycle={lifecycle}>
        <RootNavigator />
      </AppProviders>
    );
  }

  async function runBackgroundTask(): Promise<void> {
    const releaseServices = lifecycle.retainServices();
    try {
      await lifecycle.restoreState();
      await services.offline.uploader.completePass();
      await services.offline.routeSync.syncRoutes();
    } finally {
      releaseServices();
    }
  }

  return {App, runBackgroundTask};
}
