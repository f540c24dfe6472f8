import {noteSchema} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@/shared/ui/TextField';
import type {StopProof} from '../model/useStopProof';
import {InputSection} from './InputSection';

export function NoteSection({proof}: {proof: StopProof}): ReactElement {
  const {t} = useTranslation();
  return (
    <InputSection
      title={t('stopProof.note')}
      error={proof.getInputError('note') ?? proof.getInputError('paymentNote')}>
      <TextField
        hideLabel
        multiline
        label={t('stopProof.note')}
        placeholder={t('stopProof.notePlaceholder')}
        maxLength={noteSchema.maxLength ?? undefined}
        value={proof.draft.note}
        onChangeText={note => proof.updateDraft({note})}
      />
    </InputSection>
  );
}
