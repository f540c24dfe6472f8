import type {PushMessage} from '../device/push';
import {combineCleanups} from '../lib/combineCleanups';
import {subscribeToAppState} from '../lib/subscribeToAppState';
import type {AppServices} from '../services/AppServices';
import {createQueryRefresher} from './createQueryRefresher';
import {startCompanySync} from './startCompanySync';
import {startUserSync} from './startUserSync';

/** Registers the current access token with the gateway while the phone is online. Returns a function that stops. */
function maintainRegistration({
  device,
  sessionStore,
  connectivityStore,
}: AppServices): () => void {
  let unregister: (() => void) | undefined;

  function updateRegistration(): void {
    unregister?.();
    const {session} = sessionStore.getState();
    unregister =
      session && connectivityStore.getState().isOnline
        ? device.push.register(session.accessToken)
        : undefined;
  }

  updateRegistration();
  // The socket stays open in the background for alerts, but the system may have dropped it silently.
  const unsubscribeFromAppState = subscribeToAppState(
    state => state === 'active' && updateRegistration(),
  );
  const unsubscribeFromSession = sessionStore.subscribe(
    ({session}, previous) =>
      session?.accessToken !== previous.session?.accessToken &&
      updateRegistration(),
  );
  const unsubscribeFromConnectivity =
    connectivityStore.subscribe(updateRegistration);

  return () => {
    unsubscribeFromAppState();
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
    unregister?.();
  };
}

/** Refreshes the open screen and a driver's routes when the server announces a change. Returns a function that stops. */
export function startLiveUpdates(services: AppServices): () => void {
  const {requestRefresh, stopRefreshing} = createQueryRefresher(
    services.queryClient,
  );

  function handleMessage(message: PushMessage): void {
    if (message.type === 'token_rejected') {
      return;
    }
    if (message.type === 'disconnected') {
      // The open screen either gets its data without the socket, or fails and says that it is stale.
      void services.queryClient.invalidateQueries({}, {cancelRefetch: false});
      return;
    }
    requestRefresh(
      message.type === 'shipments_changed' ||
        message.type === 'cash_changed' ||
        'routeId' in message
        ? 'operations'
        : 'all',
    );
    services.offline.routeSync.requestSync();
  }

  return combineCleanups([
    services.device.push.onMessage(handleMessage),
    startCompanySync(services),
    startUserSync(services),
    maintainRegistration(services),
    stopRefreshing,
  ]);
}
