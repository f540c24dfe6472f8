import {companyEndpoints, getLocalDate} from '@tramo/domain';
import type {PushMessage} from '../device/push';
import {combineCleanups} from '../lib/combineCleanups';
import type {AppServices} from '../services/AppServices';

const DATE_CHECK_INTERVAL_MS = 15_000;
/** No `settings_changed` arrives without a socket, so each failed connection attempt also requests a sync. */
const TRIGGER_TYPES: PushMessage['type'][] = [
  'connected',
  'disconnected',
  'settings_changed',
];

/**
 * Keeps the session's company equal to the server's, and refreshes the open screen
 * when the company's date changes. Returns a function that stops.
 */
export function startCompanySync({
  api,
  device,
  offline,
  queryClient,
  sessionStore,
}: AppServices): () => void {
  async function syncCompany(): Promise<void> {
    const company = await api.request(companyEndpoints.get, {});
    const {session, updateSession} = sessionStore.getState();
    if (
      session?.company.id !== company.id ||
      JSON.stringify(session.company) === JSON.stringify(company)
    ) {
      return;
    }
    if (session.company.today !== company.today) {
      void queryClient.invalidateQueries();
      offline.routeSync.requestSync();
    }
    await updateSession({company});
  }

  function requestSync(): void {
    // The next connection or date check repeats a failed request.
    syncCompany().catch(() => undefined);
  }

  /** The phone's clock only prompts the request; the server decides the date. */
  function checkDate(): void {
    const company = sessionStore.getState().session?.company;
    if (
      company &&
      getLocalDate(new Date(), company.timeZone) !== company.today
    ) {
      requestSync();
    }
  }

  const timer = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
  return combineCleanups([
    () => clearInterval(timer),
    device.push.onMessage(({type}) => {
      if (TRIGGER_TYPES.includes(type)) {
        requestSync();
      }
    }),
  ]);
}
