import {sumBy, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {AppText} from '@/shared/ui/AppText';

export function CargoTotals({
  items,
}: {
  items: Pick<Shipment, 'boxCount' | 'weightLb'>[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatWeight} = useFormatters();
  return (
    <AppText size="small" color="muted">
      {joinDetails(
        t('counts.boxes', {count: sumBy(items, item => item.boxCount)}),
        formatWeight(sumBy(items, item => item.weightLb)),
      )}
    </AppText>
  );
}
