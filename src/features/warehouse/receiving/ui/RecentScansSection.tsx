import type {ReceivingResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecentTimeFormatter} from '@/entities/company/model/useRecentTimeFormatter';
import type {Scan} from '@/entities/scan/model/useScanQueue';
import {hasErrorCode} from '@/shared/api/ApiError';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge} from '@/shared/ui/Badge';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {
  getOutcomeAppearance,
  getOutcomeTitle,
} from '../model/outcomeAppearance';
import {useSorting} from '../model/useSorting';

function SortingBadge({result}: {result: ReceivingResult}): ReactElement {
  return <Badge label={useSorting(result).title} />;
}

interface RecentScanRowProps {
  scan: Scan<ReceivingResult>;
  onPress: () => void;
}

function RecentScanRow({
  scan: {code, scannedAt, result, error},
  onPress,
}: RecentScanRowProps): ReactElement {
  const {t} = useTranslation();
  const formatRecentTime = useRecentTimeFormatter();
  const time = formatRecentTime(scannedAt);
  if (!result) {
    return (
      <ListRow
        leading={<Icon name="alert-circle" color="danger" />}
        title={code}
        subtitle={joinDetails(t('receiving.notReceived'), time)}
        trailing={
          hasErrorCode(error, 'unknown_code') && (
            <Badge tone="danger" label={t('receiving.unknown')} />
          )
        }
        onPress={onPress}
      />
    );
  }

  const {box, shipment, outcome, kind} = result;
  const {icon, tone} = getOutcomeAppearance(result);
  const description =
    outcome === 'received' && kind === 'inbound'
      ? t('shipment.boxOfTotal', {number: box.number, total: shipment.boxCount})
      : getOutcomeTitle(t, result);
  return (
    <ListRow
      leading={<Icon name={icon} color={tone} />}
      title={box.barcode}
      subtitle={joinDetails(description, time)}
      trailing={<SortingBadge result={result} />}
      onPress={onPress}
    />
  );
}

interface RecentScansSectionProps {
  scans: Scan<ReceivingResult>[];
  onSelect: (scanId: string) => void;
}

export function RecentScansSection({
  scans,
  onSelect,
}: RecentScansSectionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('receiving.recentScans')}>
      <RowCard>
        {scans.map(scan => (
          <RecentScanRow
            key={scan.id}
            scan={scan}
            onPress={() => onSelect(scan.id)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
