import type {Shipment} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';

/** Returns a function that gives "3 boxes · 21 lb". A weight of 0 is unknown, and is omitted. */
export function useCargoFormatter(): (
  cargo: Pick<Shipment, 'boxCount' | 'weightLb'>,
) => string {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();

  return ({boxCount, weightLb}) =>
    joinDetails(
      t('counts.boxes', {count: boxCount}),
      weightLb > 0 && formatWeight(weightLb),
    );
}
