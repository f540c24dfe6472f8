import type {Collection, Refunder} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldError} from '@/shared/ui/Field';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {useCashFormatters} from '../model/useCashFormatters';

interface RefundChoiceProps<Value extends Refunder> {
  collections: Collection[];
  refunders: Value[];
  /** Null when the money was not returned, and undefined until the user answers. */
  value: Value | null | undefined;
  onChange: (refundedBy: Value | null) => void;
  error: string | undefined;
}

/** Asks whether the money of a voided delivery was returned, and by whom. */
export function RefundChoice<Value extends Refunder>({
  collections,
  refunders,
  value,
  onChange,
  error,
}: RefundChoiceProps<Value>): ReactElement {
  const {t} = useTranslation();
  const {formatTotal} = useCashFormatters();
  const options = [...refunders, null].map(refunder => {
    const name: Refunder | 'nobody' = refunder ?? 'nobody';
    return {
      value: refunder,
      label: t(`refund.${name}.label`),
      description: t(`refund.${name}.description`),
    };
  });
  return (
    <Section title={t('refund.question')} detail={formatTotal(collections)}>
      {error ? <FieldError message={t('refund.missing')} /> : null}
      <OptionList options={options} value={value} onChange={onChange} />
    </Section>
  );
}
