import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheetGroup} from '@/shared/lib/useSheetGroup';
import {Button} from '@/shared/ui/Button';
import type {TransferSelection} from '../model/useTransferSelection';
import {CloseRouteSheet} from './CloseRouteSheet';
import {TransferSheet} from './TransferSheet';

interface DispatchedActionsProps {
  route: Route;
  selection: TransferSelection;
}

export function DispatchedActions({
  route,
  selection,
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
        <>
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={selection.stopChoosing}
          />
          <Button
            icon="swap-horizontal"
            label={t('transfer.continue', {count: stopCount})}
            disabled={stopCount === 0}
            onPress={openTransferSheet}
          />
        </>
      ) : (
        <>
          <Button
            variant={stopCount > 0 ? 'soft' : 'primary'}
            icon="flag-checkered"
            label={t('closeRoute.action')}
            onPress={() => openSheet('close')}
          />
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
