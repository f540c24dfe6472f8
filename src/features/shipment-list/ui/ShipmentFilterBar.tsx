import {
  clientEndpoints,
  SHIPMENT_STATES,
  SHIPMENT_TYPES,
  zoneEndpoints,
  type ShipmentFilter,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {useListQuery} from '@/shared/api/queryHooks';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {FilterBar, FilterChip, OptionFilter} from '@/shared/ui/FilterBar';
import {Row} from '@/shared/ui/layout';
import {MonthCalendar} from '@/shared/ui/MonthCalendar';
import {Sheet} from '@/shared/ui/Sheet';

interface ShipmentFilterBarProps {
  filter: ShipmentFilter;
  onChange: (changes: ShipmentFilter) => void;
}

function DateFilter({
  filter: {serviceDate, scope},
  onChange,
}: ShipmentFilterBarProps): ReactElement {
  const {t} = useTranslation();
  const {today} = useCompany();
  const formatRelativeDate = useRelativeDateFormatter();
  const sheet = useDisclosure();
  const label = t('shipmentField.serviceDate');

  function selectDates(
    selection: Pick<ShipmentFilter, 'serviceDate' | 'scope'>,
  ): void {
    sheet.close();
    onChange({serviceDate: undefined, scope: undefined, ...selection});
  }

  return (
    <>
      <FilterChip
        label={label}
        valueText={
          scope
            ? t('shipmentList.todayScope')
            : serviceDate && formatRelativeDate(serviceDate)
        }
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <MonthCalendar
          firstDate={serviceDate ?? today}
          lastDate={serviceDate ?? today}
          onSelect={date => selectDates({serviceDate: date})}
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
  const {data: clients = []} = useListQuery(clientEndpoints.list, {query: {}});
  const {data: zones = []} = useListQuery(zoneEndpoints.list, {query: {}});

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
        options={zones.map(({id, name}) => ({value: id, label: name}))}
        value={filter.zoneId}
        onChange={zoneId => onChange({zoneId})}
      />
      <OptionFilter
        label={t('shipmentField.type')}
        options={SHIPMENT_TYPES.map(value => ({
          value,
          label: t(`shipmentType.${value}`),
        }))}
        value={filter.type}
        onChange={type => onChange({type})}
      />
    </FilterBar>
  );
}
