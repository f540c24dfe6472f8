import {
  countExcludedRows,
  DOUBTFUL_PRECISIONS,
  sumBy,
  type ImportBatch,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {DateField} from '@/entities/company/ui/DateField';
import {ColumnsRow} from '@/entities/import/ui/ColumnsRow';
import {ExcludedRowsLink} from '@/entities/import/ui/ExcludedRowsLink';
import {usePinQueue} from '@/entities/location/model/doubtfulPinHooks';
import {AddressPointsNotice} from '@/entities/location/ui/AddressPointsNotice';
import {DoubtfulPinsBanner} from '@/entities/location/ui/DoubtfulPinsBanner';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useCompany} from '@/shared/services/SessionContext';
import {SPACING} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {SelectField} from '@/shared/ui/SelectField';
import type {ImportValidation} from '../model/useImportValidation';

function LocationRow({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  const {exact, street, manual, area, approximate, none} =
    batch.precisionCounts;
  const preciseCount = exact + street + manual;
  const impreciseCount = area + approximate;
  return (
    <ListRow
      leading={
        preciseCount === batch.validRowCount ? (
          <Icon name="map-marker-check" color="success" />
        ) : (
          <Icon name="map-marker-alert" color="warning" />
        )
      }
      title={t('importValidation.located', {
        count: preciseCount,
        total: batch.validRowCount,
      })}
      subtitle={joinDetails(
        impreciseCount > 0 &&
          t('importValidation.approximateCount', {count: impreciseCount}),
        none > 0 && t('importValidation.notLocated', {count: none}),
      )}
    />
  );
}

function LocationAdvice({batch}: {batch: ImportBatch}): ReactElement | null {
  const {openQueue, isOpening} = usePinQueue({batchId: batch.id});
  const count = sumBy(
    DOUBTFUL_PRECISIONS,
    precision => batch.precisionCounts[precision],
  );
  return count > 0 ? (
    <>
      <DoubtfulPinsBanner
        count={count}
        isBusy={isOpening}
        onPress={openQueue}
      />
      <AddressPointsNotice />
    </>
  ) : null;
}

export function ImportOptionsSection({
  batch,
  review,
}: {
  batch: ImportBatch;
  review: ImportValidation;
}): ReactElement {
  const {t} = useTranslation();
  const {today} = useCompany();
  return (
    <Column gap="md" style={styles.section}>
      <Row align="flex-end">
        <Column fill>
          <SelectField
            label={t(
              batch.columnMapping.includes('type')
                ? 'importValidation.defaultType'
                : 'importField.type',
            )}
            options={listShipmentTypeOptions(t)}
            value={batch.defaultType}
            onChange={defaultType => review.updateOptions({defaultType})}
          />
        </Column>
        <Column fill>
          <DateField
            label={t(
              batch.columnMapping.includes('serviceDate')
                ? 'importValidation.defaultDate'
                : 'shipmentField.serviceDate',
            )}
            value={batch.serviceDate}
            onChange={serviceDate => review.updateOptions({serviceDate})}
          />
        </Column>
      </Row>
      {batch.serviceDate < today && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={t('importValidation.pastDate')}
          message={t('importValidation.pastDateMessage')}
        />
      )}
      <RowCard>
        {batch.validRowCount > 0 && <LocationRow batch={batch} />}
        {countExcludedRows(batch) > 0 && <ExcludedRowsLink batch={batch} />}
        <ColumnsRow batch={batch} onPress={review.openColumns} />
      </RowCard>
      <LocationAdvice batch={batch} />
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
