import {
  RECIPIENT_TYPES,
  type HandoverSelection,
  type RecipientType,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanErrorCard} from '@/entities/scan/ui/ScanErrorCard';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {ScanQueueStatus} from '@/entities/scan/ui/ScanQueueStatus';
import {SoundToggle} from '@/entities/scan/ui/SoundToggle';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {CardList} from '@/shared/ui/VirtualList';
import {describeSelections} from '../model/describeSelections';
import type {HandoverScans} from '../model/useHandoverScans';

const RECIPIENT_ICONS = {
  customer: 'account-outline',
  client: 'storefront-outline',
} as const;

interface SelectionRowProps {
  selection: HandoverSelection;
  onRemove: () => void;
}

function SelectionRow({
  selection: {shipment, boxes},
  onRemove,
}: SelectionRowProps): ReactElement {
  const {t} = useTranslation();
  const {trackingCode, recipientName, clientName, boxCount} = shipment;
  const isPartial = boxes.length < boxCount;
  return (
    <Row gap="xs">
      <Column fill>
        <ListRow
          title={trackingCode}
          subtitle={joinDetails(
            recipientName,
            clientName,
            !isPartial && t('counts.boxes', {count: boxCount}),
          )}
          trailing={
            isPartial && (
              <Badge
                tone="warning"
                label={t('inventory.boxesOfTotal', {
                  count: boxes.length,
                  total: boxCount,
                })}
              />
            )
          }
        />
      </Column>
      <IconButton
        icon="close"
        label={t('handover.remove', {trackingCode})}
        onPress={onRemove}
      />
    </Row>
  );
}

interface ScanStepProps {
  scans: HandoverScans;
  onChoose: (recipientType: RecipientType) => void;
}

export function ScanStep({
  scans: {selections, scanQueue, removeShipment},
  onChoose,
}: ScanStepProps): ReactElement {
  const {t} = useTranslation();
  const {selectedScan, hasOutstandingScans} = scanQueue;
  const hasBoxes = selections.length > 0;

  return (
    <Screen
      title={t('handover.title')}
      subtitle={hasBoxes ? describeSelections(t, selections) : undefined}
      headerRight={<SoundToggle />}
      footer={
        <>
          <AppText size="small" color="muted" align="center">
            {t('handover.recipientQuestion')}
          </AppText>
          <Row align="stretch">
            {RECIPIENT_TYPES.map(recipientType => (
              <Button
                key={recipientType}
                fill
                icon={RECIPIENT_ICONS[recipientType]}
                label={t(`handover.${recipientType}.name`)}
                disabled={!hasBoxes || hasOutstandingScans}
                onPress={() => onChoose(recipientType)}
              />
            ))}
          </Row>
        </>
      }>
      <CardList
        keyboardShouldPersistTaps="always"
        items={selections}
        getKey={({shipment}) => shipment.id}
        header={
          <>
            <ScanField onScan={scanQueue.submitCode} />
            <ScanQueueStatus queue={scanQueue} />
            {selectedScan?.result?.isRepeat && (
              <Banner
                tone="warning"
                icon="repeat"
                title={t('handover.alreadyScanned')}
                message={selectedScan.result.barcode}
              />
            )}
            <ScanErrorCard queue={scanQueue} />
          </>
        }
        renderItem={selection => (
          <SelectionRow
            selection={selection}
            onRemove={() => removeShipment(selection.shipment.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="hand-extended-outline"
            title={t('handover.emptyTitle')}
            message={t('handover.emptyMessage')}
          />
        }
      />
      <DiscardGuard isDirty={hasBoxes} isSaving={false} />
    </Screen>
  );
}
