import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SignatureCard} from '@/entities/proof/ui/SignatureCard';
import {getEvidenceRules} from '../model/draftRules';
import type {StopProof} from '../model/useStopProof';
import {DraftImage} from './DraftImage';
import {InputSection} from './InputSection';

export function SignatureSection({
  proof,
  onDrawingChange,
}: {
  proof: StopProof;
  onDrawingChange: (isDrawing: boolean) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {signature} = proof.draft;
  const name = proof.draft.receiverName.trim();
  // A new pad is blank, so a signature that the draft already has shows as an image until it is cleared.
  const [earlierSignature, setEarlierSignature] = useState(signature);
  const isRequired = getEvidenceRules(
    proof.draft,
    proof.visit.stops,
  ).requireSignature;

  function changeSignature(pngBytes: Uint8Array | null): void {
    setEarlierSignature(null);
    proof.updateDraft({signature: pngBytes});
  }

  return (
    <InputSection
      title={t('mediaKind.signature')}
      detail={t(isRequired ? 'stopProof.required' : 'common.optional')}
      error={proof.getInputError('signatureUrl')}>
      <SignatureCard
        signerName={signature && name}
        image={
          earlierSignature && (
            <DraftImage
              kind="signature"
              bytes={earlierSignature}
              style={styles.image}
            />
          )
        }
        onChange={changeSignature}
        onDrawingChange={onDrawingChange}
      />
    </InputSection>
  );
}

const styles = StyleSheet.create({image: {flex: 1}});
