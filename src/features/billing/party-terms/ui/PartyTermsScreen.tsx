import {PERCENTAGE_KINDS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '@/entities/settlement/ui/AmountField';
import type {ScreenProps} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {usePartyTermsForm} from '../model/usePartyTermsForm';

export function PartyTermsScreen({
  route,
}: ScreenProps<'PartyTerms'>): ReactElement {
  const {party, terms, currency} = route.params;
  const {t} = useTranslation();
  const form = usePartyTermsForm(party.partyId, terms);
  const {control} = form;

  return (
    <FormScreen
      title={t('partyTerms.title')}
      subtitle={party.partyName}
      form={form}>
      <FormCard>
        <FormField control={control} name="minimumPerShipment">
          {({value, onChange, error}) => (
            <AmountField
              value={value ?? ''}
              onChange={amount => onChange(amount || null)}
              currency={currency}
              label={t('partyTerms.minimum')}
              hint={t('partyTerms.minimumHint')}
              error={error && t('partyTerms.minimumInvalid')}
            />
          )}
        </FormField>
      </FormCard>
      {form.lines.map(({id, kind}, index) => (
        <Section
          key={id}
          title={t(`partyTerms.kind.${kind}`)}
          detail={t('partyTerms.removeLine')}
          onDetailPress={() => form.removeLine(index)}>
          <FormCard>
            <FormTextField
              control={control}
              name={`percentageLines.${index}.label`}
              label={t('partyTerms.label')}
              placeholder={t(`partyTerms.labelExample.${kind}`)}
            />
            <FormField
              control={control}
              name={`percentageLines.${index}.percent`}>
              {field => (
                <AmountField
                  {...field}
                  value={field.value ?? ''}
                  currency="%"
                  label={t('partyTerms.percent')}
                  hint={t(`partyTerms.kindHint.${kind}`)}
                  error={field.error && t('partyTerms.percentInvalid')}
                />
              )}
            </FormField>
          </FormCard>
        </Section>
      ))}
      {form.canAddLine && (
        <Row align="stretch">
          {PERCENTAGE_KINDS.map(kind => (
            <Button
              key={kind}
              fill
              variant="outline"
              label={t(`partyTerms.addLine.${kind}`)}
              onPress={() => form.addLine(kind)}
            />
          ))}
        </Row>
      )}
      <AppText size="small" color="muted">
        {t('partyTerms.effect')}
      </AppText>
    </FormScreen>
  );
}
