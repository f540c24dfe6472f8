import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';

interface ChargeChoiceProps {
  isCharged: boolean;
  onChange: (isCharged: boolean) => void;
}

/** Asks whether a collected pickup is still billed and paid once it is canceled. */
export function ChargeChoice({
  isCharged,
  onChange,
}: ChargeChoiceProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('cancellation.charge.question')}>
      <OptionList
        options={(['charged', 'free'] as const).map(value => ({
          value,
          label: t(`cancellation.charge.${value}.label`),
          description: t(`cancellation.charge.${value}.description`),
        }))}
        value={isCharged ? 'charged' : 'free'}
        onChange={choice => onChange(choice === 'charged')}
      />
    </Section>
  );
}
