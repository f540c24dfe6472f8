import type {Party, Rate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Icon} from '@/shared/ui/Icon';
import {Touchable} from '@/shared/ui/Touchable';
import {useSampleQuote} from '../model/useSampleQuote';

export function QuoteLink({
  party,
  rates,
}: {
  party: Party;
  rates: Rate[];
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const formatCargo = useCargoFormatter();
  const {cargo, quote} = useSampleQuote(party.partyId);
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ShipmentQuote', {party, rates, cargo})
      }>
      <Banner
        tone="brand"
        icon="calculator-variant-outline"
        title={t('shipmentQuote.title')}
        message={
          quote
            ? `${formatCargo(cargo)} → ${formatAmount(quote.total, quote.currency)}`
            : t('shipmentQuote.hint')
        }
        trailing={<Icon name="chevron-right" color="brand" />}
      />
    </Touchable>
  );
}
