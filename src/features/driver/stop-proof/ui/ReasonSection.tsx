import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {useFailureReasons} from '../model/useFailureReasons';
import type {StopProof} from '../model/useStopProof';
import {InputSection} from './InputSection';

export function ReasonSection({proof}: {proof: StopProof}): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const reasons = useFailureReasons();
  return (
    <InputSection
      title={t('stopProof.reason')}
      error={proof.getInputError('reason')}>
      <RowCard>
        {reasons.map(reason => (
          <ListRow
            key={reason}
            title={formatFailureReason(reason)}
            selection={{
              role: 'radio',
              isChecked: reason === proof.draft.reason,
            }}
            onPress={() => proof.updateDraft({reason})}
          />
        ))}
      </RowCard>
    </InputSection>
  );
}
