import {getUnvisitedStops, listHeldBoxes, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BoxListSection} from '@/entities/scan/ui/BoxListSection';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {QueryView} from '@/shared/ui/QueryView';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useRouteClosing} from '../model/useRouteClosing';
import {useRouteMoney} from '../model/useRouteMoney';
import {RouteMoneySection} from './RouteMoneySection';
import {StopsInReviewBanner} from './StopsInReviewBanner';

interface CloseRouteSheetProps extends SheetProps {
  route: Route;
  /** Absent when no stop can be transferred. */
  onTransfer?: () => void;
}

export function CloseRouteSheet({
  route,
  onTransfer,
  ...sheetProps
}: CloseRouteSheetProps): ReactElement {
  const {t} = useTranslation();
  const unvisitedStops = getUnvisitedStops(route);
  const failPendingStops = unvisitedStops.length > 0;
  const {control, isSaving, submitForm} = useRouteClosing(
    route.id,
    failPendingStops,
    sheetProps.onClose,
  );
  const moneyQuery = useRouteMoney(route.id);
  const returnedStops = [
    ...unvisitedStops,
    ...route.stops.filter(({state}) => state === 'failed'),
  ];
  const returnTypes = [
    ...new Set(returnedStops.map(stop => stop.shipment.type)),
  ];

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('closeRoute.title')}
      message={
        returnTypes.map(type => t(`closeRoute.returns.${type}`)).join(' ') ||
        t('closeRoute.allDone')
      }
      confirmButton={{
        variant: failPendingStops ? 'danger' : 'primary',
        label: t(
          failPendingStops ? 'closeRoute.closeAnyway' : 'closeRoute.action',
        ),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      {failPendingStops && (
        <Banner
          tone="warning"
          icon="clock-outline"
          title={t('closeRoute.pendingStops', {count: unvisitedStops.length})}
          message={t('closeRoute.pendingConsequence')}
        />
      )}
      <StopsInReviewBanner route={route} command="close" />
      <BoxListSection
        title={t('heldBoxes.officeTitle')}
        boxes={listHeldBoxes(route)}
      />
      {moneyQuery && (
        <QueryView query={moneyQuery}>
          {money => <RouteMoneySection money={money} control={control} />}
        </QueryView>
      )}
      {onTransfer && (
        <Button
          variant="soft"
          icon="swap-horizontal"
          label={t('transfer.action')}
          onPress={onTransfer}
        />
      )}
    </ConfirmSheet>
  );
}
