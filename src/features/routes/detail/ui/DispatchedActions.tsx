import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheetGroup} from '@/shared/lib/useSheetGroup';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import type {StopSelection} from '../model/useStopSelection';
import {CloseRouteSheet} from './CloseRouteSheet';
import {SelectionButtons} from './SelectionButtons';
import {TransferSheet} from './TransferSheet';

interface DispatchedActionsProps {
  route: Route;
  selection: StopSelection;
  onAddStops: () => void;
}

export function DispatchedActions({
  route,
  selection,
  onAddStops,
}: DispatchedActionsProps): ReactElement {
  const {t} = useTranslation();
  const {openSheet, getSheetProps} = useSheetGroup<'transfer' | 'close'>();
  const stopCount = selection.stops.length;

  function openTransferSheet(): void {
    openSheet('transfer');
  }

  return (
    <>
      {selection.isChoosing ? (
        <SelectionButtons
          selection={selection}
          onContinue={openTransferSheet}
        />
      ) : (
        <>
          <Row align="stretch">
            <Button
              fill
              variant="soft"
              label={t('routeDetail.addStops')}
              onPress={onAddStops}
            />
            <Button
              fill
              variant={stopCount > 0 ? 'soft' : 'primary'}
              icon="flag-checkered"
              label={t('closeRoute.action')}
              onPress={() => openSheet('close')}
            />
          </Row>
          {stopCount > 0 && (
            <Button
              icon="swap-horizontal"
              label={t('transfer.action')}
              onPress={openTransferSheet}
            />
          )}
        </>
      )}
      <TransferSheet
        {...getSheetProps('transfer')}
        route={route}
        selection={selection}
      />
      <CloseRouteSheet
        {...getSheetProps('close')}
        route={route}
        onTransfer={stopCount > 0 ? openTransferSheet : undefined}
      />
    </>
  );
}
