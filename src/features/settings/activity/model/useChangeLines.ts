import type {ActivityChange, ActivityEntry} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {isEmpty, useValueFormatter} from './useValueFormatter';

interface ChangeLine {
  label: string;
  text: string;
}

function joinItemsNotIn(items: unknown[], otherItems: unknown[]): string {
  const others = new Set(otherItems);
  return items.filter(item => !others.has(item)).join(', ');
}

/** Returns one line per field. A field that the catalog lacks, as a newer server can send, shows under its own name. */
export function useChangeLines({
  action,
  changes,
  rate,
}: ActivityEntry): ChangeLine[] {
  const {t} = useTranslation();
  const formatValue = useValueFormatter(rate?.currency);

  function describeChange({field, oldValue, newValue}: ActivityChange): string {
    if (action !== 'changed') {
      return formatValue(field, newValue ?? oldValue);
    }
    if (oldValue === null && newValue === null) {
      return t('activity.secretChanged');
    }
    if (
      field === 'postalCodes' &&
      Array.isArray(oldValue) &&
      Array.isArray(newValue)
    ) {
      const added = joinItemsNotIn(newValue, oldValue);
      const removed = joinItemsNotIn(oldValue, newValue);
      if (added || removed) {
        return joinDetails(
          added && t('activity.addedItems', {items: added}),
          removed && t('activity.removedItems', {items: removed}),
        );
      }
    }
    return `${formatValue(field, oldValue)} → ${formatValue(field, newValue)}`;
  }

  return changes
    .filter(
      ({oldValue, newValue}) =>
        action === 'changed' || !isEmpty(newValue ?? oldValue),
    )
    .map(change => ({
      label: t(`activity.field.${change.field}`, {defaultValue: change.field}),
      text: describeChange(change),
    }));
}
