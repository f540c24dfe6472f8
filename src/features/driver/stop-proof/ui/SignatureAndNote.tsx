import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {getEvidenceRules, needsPaymentNote} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';
import {NoteSection} from './NoteSection';
import {SignatureSection} from './SignatureSection';

/** The signature and the note. On a delivery, each is a collapsed row until it is required or opened. */
export function SignatureAndNote({
  proof,
  onDrawingChange,
}: {
  proof: StopProof;
  onDrawingChange: (isDrawing: boolean) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {draft} = proof;
  const [isSignatureOpened, setIsSignatureOpened] = useState(
    draft.signature !== null,
  );
  const [isNoteOpened, setIsNoteOpened] = useState(
    draft.kind !== 'delivered' || draft.note !== '',
  );
  const {acceptsSignature, requireSignature} = getEvidenceRules(
    draft,
    proof.visit.stops,
  );
  const isSignatureOpen =
    isSignatureOpened || requireSignature || draft.signature !== null;
  const hasSignatureRow = acceptsSignature && !isSignatureOpen;

  if (!isNoteOpened && needsPaymentNote(draft, proof.visit.stops)) {
    setIsNoteOpened(true);
  }

  return (
    <>
      {acceptsSignature && isSignatureOpen && (
        <SignatureSection proof={proof} onDrawingChange={onDrawingChange} />
      )}
      {(hasSignatureRow || !isNoteOpened) && (
        <RowCard>
          {hasSignatureRow && (
            <ListRow
              leading={<Icon name="draw" />}
              title={t('mediaKind.signature')}
              trailing={t('common.optional')}
              onPress={() => setIsSignatureOpened(true)}
            />
          )}
          {!isNoteOpened && (
            <ListRow
              leading={<Icon name="note-text-outline" />}
              title={t('stopProof.note')}
              trailing={t('common.optional')}
              onPress={() => setIsNoteOpened(true)}
            />
          )}
        </RowCard>
      )}
      {isNoteOpened && <NoteSection proof={proof} />}
    </>
  );
}
