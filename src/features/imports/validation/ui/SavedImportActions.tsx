import type {ImportBatch, ImportedCounts} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {useSavedImport, type SavedImport} from '../model/useSavedImport';

interface ActionSheetProps {
  savedImport: SavedImport;
  counts: ImportedCounts;
}

function UndoSheet({
  savedImport: {undoSheet, undoImport, isUndoing},
  counts: {shipmentCount, undoableCount},
}: ActionSheetProps): ReactElement {
  const {t} = useTranslation();
  const keptCount = shipmentCount - undoableCount;
  return (
    <ConfirmSheet
      isOpen={undoSheet.isOpen}
      onClose={undoSheet.close}
      title={t('savedImport.undo')}
      message={
        undoableCount > 0
          ? t('savedImport.undoMessage', {count: undoableCount})
          : t('savedImport.nothingToUndo')
      }
      confirmButton={{
        variant: 'danger',
        label: t('savedImport.undo'),
        disabled: undoableCount === 0,
        isBusy: isUndoing,
        onPress: undoImport,
      }}>
      {undoableCount > 0 && keptCount > 0 && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title={t('savedImport.undoKept', {count: keptCount})}
        />
      )}
    </ConfirmSheet>
  );
}

function MoveSheet({
  savedImport: {moveSheet, moveImport, isMoving},
  counts: {shipmentCount, movableCount},
  currentClientId,
}: ActionSheetProps & {currentClientId: string}): ReactElement {
  const {t} = useTranslation();
  const [clientId, setClientId] = useState(currentClientId);
  const keptCount = shipmentCount - movableCount;
  return (
    <ConfirmSheet
      isOpen={moveSheet.isOpen}
      onClose={moveSheet.close}
      title={t('savedImport.move')}
      message={
        movableCount > 0
          ? t('savedImport.moveMessage', {count: movableCount})
          : t('savedImport.nothingToMove')
      }
      confirmButton={{
        label: t('savedImport.confirmMove'),
        disabled: clientId === currentClientId,
        isBusy: isMoving,
        onPress: () => moveImport(clientId),
      }}>
      {movableCount > 0 && (
        <ClientField value={clientId} onChange={setClientId} />
      )}
      {movableCount > 0 && keptCount > 0 && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title={t('savedImport.moveKept', {count: keptCount})}
        />
      )}
    </ConfirmSheet>
  );
}

/** Offers the repairs of a saved import, while any of its shipments exists. */
export function SavedImportActions({
  batch,
}: {
  batch: ImportBatch;
}): ReactElement | null {
  const {t} = useTranslation();
  const savedImport = useSavedImport(batch.id);
  const {counts} = savedImport;
  if (!counts || counts.shipmentCount === 0) {
    return null;
  }
  return (
    <>
      <RowCard>
        <ListRow
          leading={<Icon name="swap-horizontal" color="brand" />}
          title={t('savedImport.move')}
          trailing={<Icon name="chevron-right" />}
          onPress={savedImport.moveSheet.open}
        />
        <ListRow
          leading={<Icon name="undo-variant" color="danger" />}
          title={t('savedImport.undo')}
          trailing={<Icon name="chevron-right" />}
          onPress={savedImport.undoSheet.open}
        />
      </RowCard>
      <MoveSheet
        savedImport={savedImport}
        counts={counts}
        currentClientId={batch.clientId}
      />
      <UndoSheet savedImport={savedImport} counts={counts} />
    </>
  );
}
