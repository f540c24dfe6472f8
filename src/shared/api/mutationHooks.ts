import {
  useMutation,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {Endpoint, EndpointResponse} from '@tramo/domain';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '@/shared/i18n/translateError';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';
import type {ToastState} from '@/shared/store/toastStore';
import type {RequestInput} from './createTransport';
import {runSuccessHandler} from './successHandler';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the default, a toast with the translated error. */
  onError?: (error: Error) => void;
}

/** Tracks asynchronous work that a control starts, and shows its failure until a retry succeeds. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  {onSuccess, onError}: ActionOptions<Result> = {},
): UseMutationResult<Result, Error, Input> {
  const {t} = useTranslation();
  const showToast = useToast();
  const {toastStore} = useServices();
  const errorToast = useRef<ToastState['toast']>(null);
  const showError =
    onError ?? (error => showToast(translateError(t, error), 'danger'));

  return useMutation({
    mutationFn: performAction,
    onSuccess(result) {
      const {toast, hideToast} = toastStore.getState();
      if (toast && toast === errorToast.current) {
        hideToast();
      }
      runSuccessHandler(() => onSuccess?.(result));
    },
    onError(error) {
      showError(error);
      errorToast.current = toastStore.getState().toast;
    },
  });
}

/** A request that got no successful response, and that the server may have run. */
interface UnconfirmedRequest {
  serializedInput: string;
  idempotencyKey: string;
  /** Unset while the request is in flight. */
  failedAt?: number;
}

/**
 * Once the screen has refreshed, the user sees whether the command ran, so sending it again is a new
 * decision. That does not hold for a request that creates a record, whose form hides the outcome.
 */
function isOutcomeShown(
  queryClient: QueryClient,
  endpoint: Endpoint,
  {failedAt}: UnconfirmedRequest,
): boolean {
  return (
    failedAt !== undefined &&
    endpoint.status !== 201 &&
    queryClient
      .getQueryCache()
      .getAll()
      .some(query => query.state.dataUpdatedAt > failedAt)
  );
}

/**
 * Sends a command, then refreshes every query. A retry of the same input reuses its idempotency key,
 * so a command whose response was lost does not run twice.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: ActionOptions<EndpointResponse<E>>,
): UseMutationResult<EndpointResponse<E>, Error, RequestInput<E>> {
  const {api, device, queryClient} = useServices();
  const unconfirmedRequest = useRef<UnconfirmedRequest>(null);

  return useAction(async (input: RequestInput<E>) => {
    const serializedInput = JSON.stringify(input);
    const previousRequest = unconfirmedRequest.current;
    const isRetry =
      previousRequest?.serializedInput === serializedInput &&
      !isOutcomeShown(queryClient, endpoint, previousRequest);
    const idempotencyKey = isRetry
      ? previousRequest.idempotencyKey
      : device.generateId();
    const request = {serializedInput, idempotencyKey};
    unconfirmedRequest.current = request;
    try {
      const response = await api.request(endpoint, input, {idempotencyKey});
      unconfirmedRequest.current = null;
      return response;
    } catch (error) {
      unconfirmedRequest.current = {...request, failedAt: Date.now()};
      throw error;
    } finally {
      // A refusal usually means that the screen is out of date, so it refreshes too.
      void queryClient.invalidateQueries();
    }
  }, options);
}
