import {
  BILLING_FIELDS,
  billingDetailsSchema,
  dateSchema,
  formatPercentage,
  percentageSchema,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useWeekdayOptions} from '@/entities/company/model/useWeekdayOptions';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';

const MONEY_FIELD = /amount$|^minimumPerShipment$/i;
const TIME_OF_DAY = /^\d\d:\d\d(?=:00$)/;

/** The catalog key that names each value of a field with a fixed set of values. */
const VALUE_KEYS: Record<string, (value: string) => string> = {
  role: value => `role.${value}`,
  locale: value => `settings.languages.${value}`,
  distanceMode: value => `distanceRule.modes.${value}`,
  nextStep: value => `nextStep.${value}.name`,
  unitSystem: value => `companyForm.unitSystems.${value}`,
  outcomes: value => `rateOutcome.${value}`,
  unit: value => `rateUnit.${value}.name`,
};

export function isEmpty(value: unknown): boolean {
  return (
    value === null ||
    value === '' ||
    (Array.isArray(value) && value.length === 0)
  );
}

/** Returns a function that formats any recorded value. `currency` is that of a rate or of terms. */
export function useValueFormatter(
  currency?: string,
): (field: string, value: unknown) => string {
  const {t} = useTranslation();
  const weekdays = useWeekdayOptions();
  const {localeTag, formatMeasure, formatTimeOfDay, formatAmount, formatDate} =
    useFormatters();

  function formatNumber(field: string, value: number): string {
    if (MONEY_FIELD.test(field) && currency) {
      // A rate has two decimals, or as many more as it needs.
      return formatAmount(value.toFixed(4).replace(/0{1,2}$/, ''), currency);
    }
    if (field === 'firstWeekday') {
      return weekdays.find(day => day.value === String(value))?.label ?? '';
    }
    if (field.endsWith('RetentionMonths')) {
      return t('retention.months', {count: value});
    }
    if (field.endsWith('Lb')) {
      return formatMeasure('weightLb', value);
    }
    if (field.endsWith('Ft3')) {
      return formatMeasure('volumeFt3', value);
    }
    return value.toLocaleString(localeTag, {maximumFractionDigits: 6});
  }

  function formatText(field: string, value: string): string {
    const key = VALUE_KEYS[field]?.(value);
    if (key) {
      return t(key, {defaultValue: value});
    }
    const time = TIME_OF_DAY.exec(value)?.[0];
    if (time) {
      return formatTimeOfDay(time);
    }
    return dateSchema.safeParse(value).success ? formatDate(value) : value;
  }

  function formatValue(field: string, value: unknown): string {
    if (isEmpty(value)) {
      return t(
        field.endsWith('RetentionMonths')
          ? 'retention.forever'
          : 'records.notSet',
      );
    }
    if (Array.isArray(value)) {
      return field === 'polygon'
        ? t('polygonEditor.cornerCount', {count: value.length})
        : value.map(item => formatValue(field, item)).join(', ');
    }
    const percentage = percentageSchema.safeParse(value).data;
    if (percentage) {
      const {label, percent, kind} = percentage;
      return `${label} ${formatPercentage(percent, localeTag)} (${t(`partyTerms.kind.${kind}`)})`;
    }
    const billingDetails = billingDetailsSchema.safeParse(value).data;
    if (billingDetails) {
      return joinDetails(...BILLING_FIELDS.map(name => billingDetails[name]));
    }
    switch (typeof value) {
      case 'boolean':
        return t(value ? 'activity.yes' : 'activity.no');
      case 'number':
        return formatNumber(field, value);
      case 'string':
        return formatText(field, value);
      default:
        return JSON.stringify(value);
    }
  }

  return formatValue;
}
