import type {Collection} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError} from '@/shared/ui/Field';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {useCashFormatters} from '../model/useCashFormatters';

const CHOICES = [
  {name: 'returned', isReturned: true},
  {name: 'kept', isReturned: false},
] as const;

interface RefundChoiceProps {
  collections: Collection[];
  /** Undefined until the user answers. */
  value: boolean | undefined;
  onChange: (isReturned: boolean) => void;
  error: string | undefined;
}

/** Asks whether the money of a voided delivery was returned. */
export function RefundChoice({
  collections,
  value,
  onChange,
  error,
}: RefundChoiceProps): ReactElement {
  const {t} = useTranslation();
  const {formatTotal} = useCashFormatters();
  return (
    <Section title={t('refund.question')} detail={formatTotal(collections)}>
      {error ? <FieldError message={t('refund.missing')} /> : null}
      <OptionList
        options={CHOICES.map(({name}) => ({
          value: name,
          label: t(`refund.${name}.label`),
          description: t(`refund.${name}.description`),
        }))}
        value={CHOICES.find(({isReturned}) => isReturned === value)?.name}
        onChange={name => onChange(name === 'returned')}
      />
    </Section>
  );
}
