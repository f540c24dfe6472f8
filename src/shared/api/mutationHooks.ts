import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Endpoint, EndpointResponse} from '@tramo/domain';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '@/shared/i18n/translateError';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';
import type {RequestInput} from './createTransport';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the default, a toast with the translated error. */
  onError?: (error: Error) => void;
}

/** Tracks asynchronous work that a control starts, and shows its failure. */
export function useAction<Input = void, Result = void>(
  performAction: (input: Input) => Promise<Result>,
  {onSuccess, onError}: ActionOptions<Result> = {},
): UseMutationResult<Result, Error, Input> {
  const {t} = useTranslation();
  const showToast = useToast();
  return useMutation({
    mutationFn: performAction,
    onSuccess,
    onError:
      onError ?? (error => showToast(translateError(t, error), 'danger')),
  });
}

/**
 * Sends a command, then refreshes every query. Repeating the same input after a failure reuses its
 * idempotency key, so a command whose response was lost does not run twice.
 */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options?: ActionOptions<EndpointResponse<E>>,
): UseMutationResult<EndpointResponse<E>, Error, RequestInput<E>> {
  const {api, device, queryClient} = useServices();
  const unconfirmedRequest = useRef<{
    serializedInput: string;
    idempotencyKey: string;
  }>(null);

  return useAction(async (input: RequestInput<E>) => {
    const serializedInput = JSON.stringify(input);
    if (unconfirmedRequest.current?.serializedInput !== serializedInput) {
      unconfirmedRequest.current = {
        serializedInput,
        idempotencyKey: device.generateId(),
      };
    }
    try {
      const response = await api.request(endpoint, input, {
        idempotencyKey: unconfirmedRequest.current.idempotencyKey,
      });
      unconfirmedRequest.current = null;
      return response;
    } finally {
      // A refusal usually means that the screen is out of date, so it refreshes too.
      void queryClient.invalidateQueries();
    }
  }, options);
}
