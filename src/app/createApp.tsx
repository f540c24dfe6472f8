import type {ReactElement} from 'react';
import {createAppServices, type AppOptions} from './createAppServices';
import {RootNavigator} from './navigation/RootNavigator';
import {AppProviders} from './providers/AppProviders';

/** Returns the root component of an app that reaches the phone only through `options.device`. */
export function createApp(options: AppOptions): () => ReactElement {
  const services = createAppServices(options);

  return function App() {
    return (
      <AppProviders services={services}>
        <RootNavigator />
      </AppProviders>
    );
  };
}
