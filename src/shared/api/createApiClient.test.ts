import {authEndpoints, companyEndpoints} from '@tramo/domain';
import {createSessionStore} from '@/shared/store/sessionStore';
import {createFakeTokenStorage} from '../../../dev/device/fakeStorage';
import {ApiError} from './ApiError';
import {createApiClient} from './createApiClient';

const EXPIRED_SESSION = {
  accessToken: 'expired',
  refreshToken: 'first',
  user: {id: 'diego'},
};
const RENEWED_SESSION = {
  ...EXPIRED_SESSION,
  accessToken: 'valid',
  refreshToken: 'second',
};

/** Returns a client whose transport accepts only the renewed access token. */
async function createExpiredClient(answerRefresh) {
  const disk = new Map();
  const sessionStore = createSessionStore(createFakeTokenStorage(disk));
  await sessionStore.getState().saveSession(EXPIRED_SESSION);
  const sendRefresh = jest.fn(() => answerRefresh(sessionStore.getState()));

  async function sendRequest(endpoint, _input, options) {
    if (endpoint === authEndpoints.refresh) {
      return sendRefresh();
    }
    if (options?.accessToken !== RENEWED_SESSION.accessToken) {
      throw new ApiError('invalid_token', 401);
    }
    return 'company';
  }

  const api = createApiClient(sendRequest, sessionStore);
  return {
    disk,
    sendRefresh,
    getSession: () => sessionStore.getState().session,
    getCompany: () => api.request(companyEndpoints.get, {}),
  };
}

test('concurrent rejected requests share one refresh', async () => {
  const {getCompany, sendRefresh} = await createExpiredClient(
    () => RENEWED_SESSION,
  );

  const responses = await Promise.all([
    getCompany(),
    getCompany(),
    getCompany(),
  ]);

  expect(responses).toEqual(['company', 'company', 'company']);
  expect(sendRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a timeout', new ApiError('network_error')],
  ['a 500', new ApiError('internal_error', 500)],
  ["a captive portal's page", new ApiError('invalid_response')],
])('%s during the refresh keeps the session', async (_description, error) => {
  const {getCompany, getSession} = await createExpiredClient(() =>
    Promise.reject(error),
  );

  await expect(getCompany()).rejects.toBe(error);

  expect(getSession()).toEqual(EXPIRED_SESSION);
});

test('the request after a failed refresh refreshes again', async () => {
  const {getCompany, sendRefresh} = await createExpiredClient(
    () => RENEWED_SESSION,
  );
  sendRefresh.mockRejectedValueOnce(new ApiError('network_error'));
  await expect(getCompany()).rejects.toThrow('network_error');

  await expect(getCompany()).resolves.toBe('company');
});

test.each([
  ['invalid_token', 401],
  ['account_disabled', 403],
])('%s from the refresh signs the user out', async (code, status) => {
  const {getCompany, getSession, disk} = await createExpiredClient(() =>
    Promise.reject(new ApiError(code, status)),
  );

  await expect(getCompany()).rejects.toThrow(code);

  expect(getSession()).toBeNull();
  expect(disk.size).toBe(0);
});

test('a refresh does not undo a sign-out that happened meanwhile', async () => {
  const {getCompany, getSession} = await createExpiredClient(
    async ({clearSession}) => {
      await clearSession();
      return RENEWED_SESSION;
    },
  );

  await expect(getCompany()).rejects.toThrow('invalid_token');

  expect(getSession()).toBeNull();
});

test('a request is not repeated as a user who signed in meanwhile', async () => {
  const {getCompany} = await createExpiredClient(async ({saveSession}) => {
    await saveSession({...RENEWED_SESSION, user: {id: 'dora'}});
    return RENEWED_SESSION;
  });

  await expect(getCompany()).rejects.toThrow('invalid_token');
});

test('an edit of the company during a refresh does not discard the new tokens', async () => {
  const {getCompany} = await createExpiredClient(async ({updateSession}) => {
    await updateSession({company: {name: 'Renamed'}});
    return RENEWED_SESSION;
  });

  await expect(getCompany()).resolves.toBe('company');
});
