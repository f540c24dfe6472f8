import {
  editableShipmentSchema,
  isMeasure,
  shipmentFields,
  type EditableShipmentField,
  type FieldChange,
  type ShipmentEvent,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';

/** Returns a function that gives one line for each field that an event changed. */
export function useChangeDescriber(): (event: ShipmentEvent) => string[] {
  const {t} = useTranslation();
  const {
    formatNumber,
    formatMeasure,
    formatShortDate,
    formatTimeOfDay,
    formatAmount,
  } = useFormatters();

  function getFieldLabel(field: EditableShipmentField): string {
    switch (field) {
      case 'clientId':
        return t('shipmentField.clientName');
      case 'zoneId':
        return t('shipmentField.zoneName');
      case 'instructionId':
        return t('records.instruction.label');
      default:
        return t(`shipmentField.${field}`);
    }
  }

  function formatValue(
    {field, currency}: FieldChange,
    value: FieldChange['oldValue'],
  ): string {
    if (typeof value === 'number') {
      return isMeasure(field)
        ? formatMeasure(field, value)
        : formatNumber(value);
    }
    if (!value) {
      return t('timeline.emptyValue');
    }
    switch (field) {
      case 'type':
        return t(`shipmentType.${shipmentFields.type.parse(value)}`);
      case 'collectAmount':
        return formatAmount(value, currency);
      case 'serviceDate':
        return formatShortDate(value);
      case 'windowStart':
      case 'windowEnd':
        return formatTimeOfDay(value);
      default:
        return value;
    }
  }

  function describeChange(change: FieldChange): string {
    return t('timeline.change', {
      field: getFieldLabel(change.field),
      oldValue: formatValue(change, change.oldValue),
      newValue: formatValue(change, change.newValue),
    });
  }

  return ({type, details}) => {
    if (type === 'edited' && !details.changes) {
      // Version 1.0.0 kept only the names of the fields.
      return editableShipmentSchema
        .keyof()
        .options.filter(field => details.fields.split(',').includes(field))
        .map(getFieldLabel);
    }
    return 'changes' in details
      ? (details.changes ?? []).map(describeChange)
      : [];
  };
}
