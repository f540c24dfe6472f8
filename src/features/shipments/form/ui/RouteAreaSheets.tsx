import {getPendingStops, type Route, type Shipment} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RescheduleSheet} from '@/entities/shipment/ui/RescheduleSheet';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';

interface RouteAreaSheetsProps {
  shipment: Shipment;
  route: Route;
}

/** Asks what becomes of a stop whose saved address is outside its route's area. Every answer leaves the form. */
export function RouteAreaSheets({
  shipment,
  route,
}: RouteAreaSheetsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const exitScreen = useScreenExit();
  const [step, setStep] = useState<'choice' | 'date' | 'done'>('choice');

  function leaveForm(confirmation?: string): void {
    setStep('done');
    exitScreen(confirmation);
  }

  function keepStop(): void {
    leaveForm(t('shipmentForm.saved'));
  }

  function openRoute(): void {
    setStep('done');
    const stop = getPendingStops(route).find(
      ({shipmentId}) => shipmentId === shipment.id,
    );
    navigation.replace('RouteDetail', {
      routeId: route.id,
      checkedStopId: stop?.id,
    });
  }

  return (
    <>
      <Sheet
        isOpen={step === 'choice'}
        onClose={keepStop}
        title={t('routeArea.title')}
        message={t('routeArea.message', {driverName: route.driverName})}>
        <Button
          variant="soft"
          icon="calendar-arrow-right"
          label={t('reschedule.action')}
          onPress={() => setStep('date')}
        />
        <Button
          variant="soft"
          icon="swap-horizontal"
          label={t(
            route.state === 'dispatched'
              ? 'stopSelection.transfer.one'
              : 'stopSelection.move.one',
          )}
          onPress={openRoute}
        />
        <Button
          variant="outline"
          label={t('routeArea.keep')}
          onPress={keepStop}
        />
      </Sheet>
      <RescheduleSheet
        shipment={shipment}
        isOpen={step === 'date'}
        onClose={() => setStep('choice')}
        onRescheduled={leaveForm}
      />
    </>
  );
}
