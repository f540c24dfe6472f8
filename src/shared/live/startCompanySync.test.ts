import {getLocalDate} from '@tramo/domain';
import {createSessionStore} from '../store/sessionStore';
import {startCompanySync} from './startCompanySync';

function getCompany() {
  const timeZone = 'Europe/Madrid';
  return {id: 'company', timeZone, today: getLocalDate(new Date(), timeZone)};
}

afterEach(() => jest.useRealTimers());

test("refreshes the open screen once after the company's midnight", async () => {
  jest.useFakeTimers({now: new Date('2027-01-08T23:59:00+01:00')});
  const sessionStore = createSessionStore({writeValue: jest.fn()});
  sessionStore.setState({session: {company: getCompany()}});
  const queryClient = {invalidateQueries: jest.fn()};
  const stopSync = startCompanySync({
    api: {request: async () => getCompany()},
    device: {push: {onMessage: () => jest.fn()}},
    offline: {routeSync: {requestSync: jest.fn()}},
    queryClient,
    sessionStore,
  });

  await jest.advanceTimersByTimeAsync(180_000);
  stopSync();

  expect(sessionStore.getState().session.company.today).toBe('2027-01-09');
  expect(queryClient.invalidateQueries).toHaveBeenCalledTimes(1);
});
