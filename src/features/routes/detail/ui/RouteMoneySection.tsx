import {sumBy, type RouteMoney} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCashFormatters} from '@/entities/cash/model/useCashFormatters';
import {DepositField} from '@/entities/cash/ui/DepositField';
import {AppText} from '@/shared/ui/AppText';
import {RowCard} from '@/shared/ui/Card';
import {FormField} from '@/shared/ui/formFields';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import type {RouteClosingForm} from '../model/useRouteClosing';

interface RouteMoneySectionProps extends Pick<RouteClosingForm, 'control'> {
  money: RouteMoney;
}

/** The driver's balance and the route's payments, with a field for the amount handed in. */
export function RouteMoneySection({
  money,
  control,
}: RouteMoneySectionProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatTotal} = useCashFormatters();
  const balances = money.balances.filter(({amount}) => Number(amount) > 0);
  const heldTotals = money.paymentTotals.filter(total => !total.isElectronic);
  const electronicTotals = money.paymentTotals.filter(
    total => total.isElectronic,
  );
  if (balances.length === 0 && money.paymentTotals.length === 0) {
    return null;
  }
  return (
    <Section title={t('cash.money')}>
      <RowCard>
        <ListRow
          title={t('cash.toHandIn')}
          subtitle={t('payment.routeCount', {
            count: sumBy(heldTotals, total => total.count),
          })}
          trailing={
            <AppText size="subtitle" weight="bold">
              {formatTotal(balances)}
            </AppText>
          }
        />
        {electronicTotals.length > 0 && (
          <ListRow
            title={t('cash.electronic')}
            subtitle={t('payment.routeCount', {
              count: sumBy(electronicTotals, total => total.count),
            })}
            trailing={formatTotal(electronicTotals)}
          />
        )}
      </RowCard>
      {balances.map(balance => (
        <FormField
          key={balance.currency}
          control={control}
          name={`amountsByCurrency.${balance.currency}`}>
          {field => (
            <DepositField
              {...field}
              value={field.value ?? ''}
              balance={balance}
            />
          )}
        </FormField>
      ))}
    </Section>
  );
}
