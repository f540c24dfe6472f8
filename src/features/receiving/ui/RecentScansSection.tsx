import type {ReceivingResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Scan} from '@/entities/scan/model/useScanQueue';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Badge} from '@/shared/ui/Badge';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {OUTCOME_APPEARANCE} from './outcomeAppearance';

function RecentScanRow({
  scan: {code, scannedAt, result},
}: {
  scan: Scan<ReceivingResult>;
}): ReactElement {
  const {t} = useTranslation();
  const time = useFormatters().formatTime(scannedAt);
  if (!result) {
    return (
      <ListRow
        leading={<Icon name="alert-circle" color="danger" />}
        title={code}
        subtitle={joinDetails(t('receiving.notReceived'), time)}
      />
    );
  }

  const {box, shipment, outcome} = result;
  return (
    <ListRow
      leading={
        <Icon
          name={OUTCOME_APPEARANCE[outcome].icon}
          color={OUTCOME_APPEARANCE[outcome].tone}
        />
      }
      title={box.barcode}
      subtitle={joinDetails(
        t('shipment.boxOfTotal', {
          number: box.number,
          total: shipment.boxCount,
        }),
        time,
      )}
      trailing={<Badge label={shipment.zoneName ?? t('shipment.noZone')} />}
    />
  );
}

export function RecentScansSection({
  scans,
}: {
  scans: Scan<ReceivingResult>[];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('receiving.recentScans')}>
      <RowCard>
        {scans.map(scan => (
          <RecentScanRow key={scan.id} scan={scan} />
        ))}
      </RowCard>
    </Section>
  );
}
