import {countDeliveredBoxes, type Proof} from '@tramo/domain';
import type {TFunction} from 'i18next';

export function describePartialDelivery(t: TFunction, proof: Proof): string {
  return t('partialDelivery.delivered', {
    count: countDeliveredBoxes(proof),
    total: proof.snapshot.boxCount,
  });
}
