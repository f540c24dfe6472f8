import {HELD_METHODS, sumByCurrency, type CurrencyAmount} from '@tramo/domain';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {useCompany, useSession} from '@/shared/services/SessionContext';
import {useQueuedProofs} from './useQueuedProofs';

/** Returns the driver's balances other than zero, with the payments that the phone has saved since it last read them. */
export function useHeldCash(): CurrencyAmount[] {
  const {user} = useSession();
  const company = useCompany();
  const {snapshot, confirmedOutcomes} = useStore(
    useServices().offline.routeCache.store,
  );
  const queueItems = useQueuedProofs();
  if (snapshot?.userId !== user.id) {
    return [];
  }

  const localProofs = [
    ...confirmedOutcomes.flatMap(({proof}) => proof ?? []),
    ...queueItems
      .filter(item => item.type === 'proof')
      .map(item => item.fields),
  ];
  const newProofsById = new Map(localProofs.map(proof => [proof.id, proof]));
  for (const {id} of snapshot.proofs) {
    newProofsById.delete(id);
  }

  const stops = snapshot.routes.flatMap(route => route.stops);
  const newAmounts = [...newProofsById.values()].flatMap(
    ({payment, stopId}) => {
      const currency =
        stops.find(({id}) => id === stopId)?.shipment.collectCurrency ??
        company.currency;
      return payment && HELD_METHODS.includes(payment.method)
        ? {amount: payment.amount, currency}
        : [];
    },
  );
  return sumByCurrency([...snapshot.cashBalances, ...newAmounts]).filter(
    ({amount}) => Number(amount) !== 0,
  );
}
