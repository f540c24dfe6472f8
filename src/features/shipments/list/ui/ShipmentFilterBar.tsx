import {SHIPMENT_STATES, type ShipmentFilter} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useClients, useZones} from '@/entities/company/model/settingsLists';
import {useCompany} from '@/entities/company/model/useCompany';
import {useRelativeDateFormatter} from '@/entities/company/model/useRelativeDateFormatter';
import {listShipmentTypeOptions} from '@/entities/shipment/model/shipmentAppearance';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {DateSheet} from '@/shared/ui/DateSheet';
import {FilterBar, FilterChip, OptionFilter} from '@/shared/ui/FilterBar';
import {Row} from '@/shared/ui/layout';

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
      <DateSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        value={serviceDate ?? today}
        onChange={date => selectDates({serviceDate: date})}>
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
      </DateSheet>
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
        options={zones.map(({id, name}) => ({value: id, label: name}))}
        value={filter.zoneId}
        onChange={zoneId => onChange({zoneId})}
      />
      <OptionFilter
        label={t('shipmentField.type')}
        options={listShipmentTypeOptions(t)}
        value={filter.type}
        onChange={type => onChange({type})}
      />
    </FilterBar>
  );
}
