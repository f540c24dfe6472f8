import type {InventoryItem, InventoryStatus} from '@tramo/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDueDayFormatter} from '@/entities/company/model/useDueDayFormatter';
import type {Formatters} from '@/shared/i18n/formatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import type {Tone} from '@/shared/theme/palettes';
import {Badge} from '@/shared/ui/Badge';
import {ListRow} from '@/shared/ui/ListRow';

const STATUS_TONES: Record<InventoryStatus, Tone> = {
  on_hold: 'warning',
  to_client: 'violet',
  later: 'brand',
  incomplete: 'warning',
  collected: 'violet',
  ready: 'success',
  routed: 'neutral',
};

/** Returns the one fact that best explains why the shipment is still here. */
function describeItem(
  t: TFunction,
  {formatFailureReason}: Formatters,
  {
    status,
    lastFailureReason,
    storedBoxCount,
    boxCount,
    attempts,
  }: InventoryItem,
): string {
  if (status === 'on_hold' && lastFailureReason) {
    return formatFailureReason(lastFailureReason);
  }
  if (storedBoxCount < boxCount) {
    return t('inventory.boxesOfTotal', {
      count: storedBoxCount,
      total: boxCount,
    });
  }
  return status === 'ready' && attempts > 0
    ? t('inventory.attempt', {number: attempts + 1})
    : t('counts.boxes', {count: boxCount});
}

function StatusBadge({
  item: {status, serviceDate, routeNumber},
}: {
  item: InventoryItem;
}): ReactElement {
  const {t} = useTranslation();
  const formatDueDay = useDueDayFormatter();

  function getLabel(): string {
    switch (status) {
      case 'later':
        return formatDueDay(serviceDate);
      case 'routed':
        return t('route.number', {number: routeNumber});
      default:
        return t(`inventoryStatus.${status}`);
    }
  }

  return <Badge tone={STATUS_TONES[status]} label={getLabel()} />;
}

export function InventoryRow({item}: {item: InventoryItem}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const {shipmentId, trackingCode, recipientName, clientName, daysHeld} = item;
  return (
    <ListRow
      leading={
        <Badge
          tone="brand"
          label={t('inventory.daysHeld', {dayCount: daysHeld})}
        />
      }
      title={`${trackingCode}\n${recipientName}`.trim()}
      subtitle={joinDetails(clientName, describeItem(t, formatters, item))}
      trailing={<StatusBadge item={item} />}
      onPress={() => navigation.navigate('ShipmentDetail', {shipmentId})}
    />
  );
}
