import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RECORD_ICONS} from '../model/recordIcons';
import {useZones} from '../model/settingsLists';
import {RecordField, type RecordFieldProps} from './RecordField';

interface ZoneFieldProps extends Omit<RecordFieldProps, 'onClear'> {
  /** Null leaves the zone to the address. */
  onChange: (zoneId: string | null) => void;
}

export function ZoneField(props: ZoneFieldProps): ReactElement {
  const {t} = useTranslation();
  const query = useZones();
  return (
    <RecordField
      label={t('shipmentField.zoneName')}
      icon={RECORD_ICONS.zone}
      query={query}
      describeRecord={zone => ({label: zone.name})}
      clearLabel={t('shipmentForm.zoneByAddress')}
      onClear={() => props.onChange(null)}
      {...props}
    />
  );
}
