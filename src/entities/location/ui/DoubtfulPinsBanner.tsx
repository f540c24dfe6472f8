import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {usePalette} from '@/shared/theme/themeHooks';
import {Banner} from '@/shared/ui/Banner';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';
import {
  useDoubtfulPinCount,
  usePinQueue,
  type PinFilter,
} from '../model/doubtfulPinHooks';

interface DoubtfulPinsBannerProps {
  count: number;
  message?: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** Leads to Correct locations. Renders nothing for a `count` of 0. */
export function DoubtfulPinsBanner({
  count,
  message,
  isBusy = false,
  onPress,
}: DoubtfulPinsBannerProps): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  if (count === 0) {
    return null;
  }
  return (
    <Touchable disabled={isBusy} onPress={onPress}>
      <Banner
        tone="warning"
        icon="map-marker-alert"
        title={t('pins.doubtfulCount', {count})}
        message={message ?? t('route.correctLocations')}
        trailing={
          isBusy ? (
            <ActivityIndicator color={palette.warning} />
          ) : (
            <Icon name="chevron-right" color="warning" />
          )
        }
      />
    </Touchable>
  );
}

/** The same for the shipments of `filter`, which the server counts. */
export function ShipmentPinsBanner({
  filter,
  message,
}: {
  filter: PinFilter;
  message?: string;
}): ReactElement {
  const count = useDoubtfulPinCount(filter);
  const {openQueue, isOpening} = usePinQueue(filter);
  return (
    <DoubtfulPinsBanner
      count={count}
      message={message}
      isBusy={isOpening}
      onPress={openQueue}
    />
  );
}
