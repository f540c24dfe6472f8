import {
  pinEndpoints,
  type DoubtfulPinQuery,
  type DoubtfulPins,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

export type PinFilter = Omit<DoubtfulPinQuery, 'limit'>;

/** The shipments of a filter, or the rows of an open import. */
type PinSource = PinFilter | {batchId: string};

export function useDoubtfulPinCount(filter: PinFilter): number {
  const {data} = useApiQuery(pinEndpoints.listDoubtful, {
    query: {...filter, limit: 0},
  });
  return data?.shipmentCount ?? 0;
}

/** The queue is read once, as it opens, so that its steps do not shift while pins are fixed. */
export function usePinQueue(source: PinSource): {
  openQueue: () => void;
  isOpening: boolean;
} {
  const {api, queryClient} = useServices();
  const navigation = useAppNavigation();
  const batchId = 'batchId' in source ? source.batchId : undefined;

  function fetchPins(): Promise<DoubtfulPins> {
    return 'batchId' in source
      ? api.request(pinEndpoints.listDoubtfulRows, {
          params: {id: source.batchId},
        })
      : api.request(pinEndpoints.listDoubtful, {query: source});
  }

  const {mutate, isPending} = useAction(fetchPins, {
    onSuccess({items: pins}) {
      if (pins.length === 0) {
        // Another user has fixed them, so the count on the screen is out of date.
        void queryClient.invalidateQueries();
      } else if (navigation.isFocused()) {
        navigation.navigate('CorrectLocation', {pins, batchId});
      }
    },
  });
  return {openQueue: () => mutate(), isOpening: isPending};
}

/** Returns a function that reports a route's success, as a warning while it has doubtful pins. */
export function useRouteToast(): (
  message: string,
  doubtfulPinCount: number,
) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return (message, count) =>
    count > 0
      ? showToast(
          joinDetails(message, t('pins.doubtfulCount', {count})),
          'warning',
        )
      : showToast(message);
}

export function useLacksAddressPoints(): boolean {
  return (
    useApiQuery(pinEndpoints.getCoverage, {}).data?.hasAddressPoints === false
  );
}
