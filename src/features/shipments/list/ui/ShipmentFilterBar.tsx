import {PRECISIONS, SHIPMENT_STATES, type ShipmentFilter} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClients, useZones} from '@/entities/company/model/settingsLists';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {createRangeFormatter} from '@/shared/lib/createRangeFormatter';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {Button} from '@/shared/ui/Button';
import {DateRangePicker} from '@/shared/ui/DateRangePicker';
import {FilterBar, FilterChip, OptionFilter} from '@/shared/ui/FilterBar';
import {Row} from '@/shared/ui/layout';
import {Sheet} from '@/shared/ui/Sheet';

interface ShipmentFilterBarProps {
  filter: ShipmentFilter;
  onChange: (changes: ShipmentFilter) => void;
}

function DateFilter({
  filter: {dateFrom, dateTo, scope},
  onChange,
}: ShipmentFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {today} = useCompany();
  const formatRange = createRangeFormatter(useRelativeDateFormatter());
  const sheet = useDisclosure();
  const label = t('shipmentField.serviceDate');

  function selectDates(
    selection: Pick<ShipmentFilter, 'dateFrom' | 'dateTo' | 'scope'>,
  ): void {
    sheet.close();
    onChange({
      dateFrom: undefined,
      dateTo: undefined,
      scope: undefined,
      ...selection,
    });
  }

  return (
    <>
      <FilterChip
        label={label}
        valueText={
          scope
            ? t('shipmentList.todayScope')
            : dateFrom && dateTo && formatRange(dateFrom, dateTo)
        }
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        message={t('period.calendarHint')}>
        <DateRangePicker
          initialRange={[dateFrom ?? today, dateTo ?? today]}
          onApply={([firstDate, lastDate]) =>
            selectDates({dateFrom: firstDate, dateTo: lastDate})
          }
        />
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('shipmentList.anyDate')}
            onPress={() => selectDates({})}
          />
          <Button
            fill
            variant="outline"
            label={t('shipmentList.todayScope')}
            onPress={() => selectDates({scope: 'today'})}
          />
        </Row>
      </Sheet>
    </>
  );
}

export function ShipmentFilterBar({
  filter,
  onChange,
}: ShipmentFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {data: clients = []} = useClients();
  const {data: zones = []} = useZones();

  return (
    <FilterBar>
      <OptionFilter
        label={t('shipmentField.state')}
        options={SHIPMENT_STATES.map(value => ({
          value,
          label: t(`shipmentState.${value}`),
        }))}
        value={filter.state}
        onChange={state => onChange({state})}
      />
      <DateFilter filter={filter} onChange={onChange} />
      <OptionFilter
        label={t('shipmentField.clientName')}
        options={clients.map(({id, name}) => ({value: id, label: name}))}
        value={filter.clientId}
        onChange={clientId => onChange({clientId})}
      />
      <OptionFilter
        label={t('shipmentField.zoneName')}
        options={[
          {value: 'none', label: t('shipment.noZone')},
          ...zones.map(({id, name}) => ({value: id, label: name})),
        ]}
        value={filter.zoneId}
        onChange={zoneId => onChange({zoneId})}
      />
      <OptionFilter
        label={t('shipmentField.type')}
        options={listShipmentTypeOptions(t)}
        value={filter.type}
        onChange={type => onChange({type})}
      />
      <OptionFilter
        label={t('shipmentFilters.location')}
        options={[
          {
            value: 'doubtful',
            label: t('shipmentFilters.doubtfulLocation'),
            description: t('shipmentFilters.doubtfulLocationHint'),
          },
          ...PRECISIONS.map(value => ({value, label: t(`precision.${value}`)})),
        ]}
        value={filter.precision}
        onChange={precision => onChange({precision})}
      />
    </FilterBar>
  );
}
