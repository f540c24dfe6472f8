import {
  authEndpoints,
  type Endpoint,
  type EndpointResponse,
  type Session,
} from '@tramo/domain';
import type {SessionStore} from '@/shared/store/sessionStore';
import {ApiError, hasErrorCode} from './ApiError';
import type {RequestInput, RequestOptions, Transport} from './createTransport';

export interface ApiClient {
  /** Calls `endpoint` as the signed-in user. A rejected access token is refreshed once. */
  request<E extends Endpoint>(
    endpoint: E,
    input: RequestInput<E>,
    options?: RequestOptions,
  ): Promise<EndpointResponse<E>>;
}

export function isSessionRejected(error: unknown): boolean {
  return hasErrorCode(error, 'invalid_token', 'account_disabled');
}

export function createApiClient(
  sendRequest: Transport,
  sessionStore: SessionStore,
): ApiClient {
  const pendingRefreshesByToken = new Map<string, Promise<void>>();

  function isCurrentToken(refreshToken: string): boolean {
    return sessionStore.getState().session?.refreshToken === refreshToken;
  }

  /** A sign-out during the call takes precedence: the result applies only while `refreshToken` is still the current one. */
  async function refreshSession(refreshToken: string): Promise<void> {
    try {
      const nextSession = await sendRequest(authEndpoints.refresh, {
        body: {refreshToken},
      });
      if (isCurrentToken(refreshToken)) {
        await sessionStore.getState().saveSession(nextSession);
      }
    } catch (error) {
      if (
        error instanceof ApiError &&
        isSessionRejected(error) &&
        isCurrentToken(refreshToken)
      ) {
        await sessionStore.getState().clearSession(error);
      }
      throw error;
    } finally {
      pendingRefreshesByToken.delete(refreshToken);
    }
  }

  /** Returns a newer access token of the same user. Concurrent callers share one refresh. */
  async function renewAccessToken(rejectedSession: Session): Promise<string> {
    const {refreshToken} = rejectedSession;
    if (isCurrentToken(refreshToken)) {
      const pendingRefresh =
        pendingRefreshesByToken.get(refreshToken) ??
        refreshSession(refreshToken);
      pendingRefreshesByToken.set(refreshToken, pendingRefresh);
      await pendingRefresh;
    }
    const {session} = sessionStore.getState();
    if (session?.user.id !== rejectedSession.user.id) {
      throw new ApiError('invalid_token', 401);
    }
    return session.accessToken;
  }

  return {
    async request(endpoint, input, options) {
      const {session} = sessionStore.getState();
      if (!session || endpoint.permission === 'public') {
        return sendRequest(endpoint, input, options);
      }
      try {
        return await sendRequest(endpoint, input, {
          ...options,
          accessToken: session.accessToken,
        });
      } catch (error) {
        if (!isSessionRejected(error)) {
          throw error;
        }
        return sendRequest(endpoint, input, {
          ...options,
          accessToken: await renewAccessToken(session),
        });
      }
    },
  };
}
