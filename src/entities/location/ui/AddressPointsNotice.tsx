import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';
import {useLacksAddressPoints} from '../model/doubtfulPinHooks';

/** Says what to do when the server has no address points around the depot. */
export function AddressPointsNotice(): ReactElement | null {
  const {t} = useTranslation();
  const lacksAddressPoints = useLacksAddressPoints();
  return lacksAddressPoints ? (
    <Banner
      tone="brand"
      icon="information-outline"
      title={t('pins.noAddressPoints.title')}
      message={t('pins.noAddressPoints.message')}
    />
  ) : null;
}
