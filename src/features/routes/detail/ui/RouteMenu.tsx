import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverOptions} from '@/entities/party/model/useDriverOptions';
import {UnloadBanner} from '@/entities/route/ui/UnloadBanner';
import {useSheetGroup} from '@/shared/lib/useSheetGroup';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {HeaderMenu} from '@/shared/ui/ActionSheet';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DateSheet} from '@/shared/ui/DateSheet';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {RouteDeletion} from '../model/useRouteDetail';
import {useRouteEditing} from '../model/useRouteEditing';

interface RouteMenuProps {
  route: Route;
  deletion: RouteDeletion;
  onAddStops: () => void;
  onMoveStops: () => void;
}

/** The less frequent actions of an undispatched route. */
export function RouteMenu({
  route,
  deletion,
  onAddStops,
  onMoveStops,
}: RouteMenuProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exitScreen = useScreenExit();
  const {openSheet, closeSheet, getSheetProps} = useSheetGroup<
    'driver' | 'date' | 'restart' | 'delete'
  >();
  const driverOptions = useDriverOptions({
    date: route.date,
    enabled: getSheetProps('driver').isOpen,
  });
  const editing = useRouteEditing(route.id, closeSheet);

  function leaveDeletedRoute(): void {
    closeSheet();
    exitScreen(t('routeDetail.deleted'));
  }

  return (
    <>
      <HeaderMenu
        title={t('route.number', {number: route.number})}
        isBusy={editing.isSaving}
        actions={[
          {icon: 'plus', label: t('routeDetail.addStops'), onPress: onAddStops},
          route.stopCount > 0 && {
            icon: 'swap-horizontal',
            label: t('moveStops.title'),
            onPress: onMoveStops,
          },
          {
            icon: 'account-switch-outline',
            label: t('routeDetail.changeDriver'),
            onPress: () => openSheet('driver'),
          },
          {
            icon: 'calendar',
            label: t('routeDetail.changeDate'),
            onPress: () => openSheet('date'),
          },
          route.state === 'loading' && {
            icon: 'barcode-scan',
            label: t('loadAudit.title'),
            onPress: () =>
              navigation.navigate('LoadAudit', {routeId: route.id}),
          },
          route.state === 'loading' && {
            icon: 'restart',
            label: t('routeDetail.restartLoading'),
            description: t('routeDetail.restartPurpose'),
            onPress: () => openSheet('restart'),
          },
          {
            icon: 'trash-can-outline',
            label: t('routeDetail.delete'),
            isDestructive: true,
            onPress: () => openSheet('delete'),
          },
        ]}
      />
      <OptionSheet
        {...getSheetProps('driver')}
        {...driverOptions}
        title={t('routeDetail.changeDriver')}
        value={route.driverId}
        onChange={driverId => editing.editRoute({driverId})}
      />
      <DateSheet
        {...getSheetProps('date')}
        title={t('routeDetail.changeDate')}
        value={route.date}
        onChange={date => editing.editRoute({date})}
      />
      <ConfirmSheet
        {...getSheetProps('restart')}
        title={t('routeDetail.restartTitle')}
        message={t('routeDetail.restartConsequence')}
        confirmButton={{
          variant: 'danger',
          label: t('routeDetail.restartLoading'),
          isBusy: editing.isRestarting,
          onPress: editing.restartLoading,
        }}
      />
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('routeDetail.deleteTitle')}
        message={t('routeDetail.deleteConsequence')}
        confirmButton={{
          variant: 'danger',
          label: t('routeDetail.delete'),
          isBusy: deletion.isDeleting,
          onPress: () => deletion.deleteRoute(leaveDeletedRoute),
        }}>
        <UnloadBanner boxCount={route.loadedBoxCount} />
      </ConfirmSheet>
    </>
  );
}
