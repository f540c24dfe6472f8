import {formatPercentage} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation, type StackParams} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function TermsSection(props: StackParams['PartyTerms']): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {localeTag} = useFormatters();
  const {minimumPerShipment, percentageLines} = props.terms;

  function openForm(): void {
    navigation.navigate('PartyTerms', props);
  }

  return (
    <Section title={t('partyTerms.title')}>
      <RowCard>
        {minimumPerShipment !== null && (
          <ListRow
            title={t('partyTerms.minimum')}
            trailing={
              <AmountText
                amount={minimumPerShipment}
                currency={props.currency}
              />
            }
            onPress={openForm}
          />
        )}
        {percentageLines.map(({label, kind, percent}, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={t(`partyTerms.kind.${kind}`)}
            trailing={
              <AppText weight="bold">
                {formatPercentage(percent, localeTag)}
              </AppText>
            }
            onPress={openForm}
          />
        ))}
        {minimumPerShipment === null && percentageLines.length === 0 && (
          <Button
            variant="text"
            icon="plus"
            label={t('partyTerms.add')}
            onPress={openForm}
          />
        )}
      </RowCard>
    </Section>
  );
}
