import type {ShipmentType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShipmentAssignment} from '@/entities/route/model/useShipmentAssignment';
import {AssignmentOutcome} from '@/entities/route/ui/AssignmentOutcome';
import {FormCard} from '@/shared/ui/FormCard';
import {SelectField} from '@/shared/ui/SelectField';

interface AssignmentFieldsProps {
  assignment: ShipmentAssignment;
  type: ShipmentType;
}

export function AssignmentFields({
  assignment,
  type,
}: AssignmentFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {options, emptyMessage} = assignment.drivers;
  const noDriver = {value: null, label: t('assignment.nobody')};

  return (
    <FormCard>
      <SelectField<string | null>
        label={t('assignment.action')}
        icon="account-arrow-right-outline"
        placeholder={noDriver.label}
        options={options.length > 0 ? [noDriver, ...options] : []}
        emptyMessage={emptyMessage}
        value={assignment.driverId}
        onChange={assignment.setDriverId}
      />
      <AssignmentOutcome
        assignment={assignment}
        shipment={{type, state: 'manifested'}}
      />
    </FormCard>
  );
}
