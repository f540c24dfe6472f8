import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignaturePadHandle} from '@/shared/device/capture';
import {useDevice} from '@/shared/services/AppServices';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {DraftImage} from './DraftImage';
import {InputSection, type ProofPartProps} from './InputSection';

export function SignatureSection({
  visit,
  proof,
  onDrawingChange,
}: ProofPartProps & {
  onDrawingChange: (isDrawing: boolean) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {ink, paper} = usePalette();
  const {SignaturePad} = useDevice();
  const padRef = useRef<SignaturePadHandle>(null);
  const {signature} = proof.draft;
  const name = proof.draft.receiverName.trim();
  // A new pad is blank, so a signature that the draft already has shows as an image until it is cleared.
  const [earlierSignature, setEarlierSignature] = useState(signature);
  const isRequired = visit.stops.some(stop => stop.proofRules.requireSignature);

  function clearSignature(): void {
    padRef.current?.clearSignature();
    setEarlierSignature(null);
    proof.updateDraft({signature: null});
  }

  return (
    <InputSection
      title={t('mediaKind.signature')}
      detail={t(isRequired ? 'stopProof.required' : 'common.optional')}
      error={proof.getInputError('signatureUrl')}>
      <RowCard>
        {earlierSignature ? (
          <DraftImage
            kind="signature"
            bytes={earlierSignature}
            style={styles.pad}
          />
        ) : (
          <View style={styles.pad}>
            <SignaturePad
              ref={padRef}
              accessibilityLabel={t('stopProof.signHere')}
              inkColor={ink}
              paperColor={paper}
              onDrawingChange={onDrawingChange}
              onChange={pngBytes => proof.updateDraft({signature: pngBytes})}
            />
          </View>
        )}
        <Row justify="space-between" style={styles.footer}>
          <AppText size="small" color="muted">
            {signature && name
              ? t('stopProof.signedBy', {name})
              : t('stopProof.signHere')}
          </AppText>
          <Button
            variant="text"
            icon="eraser"
            label={t('common.clear')}
            onPress={clearSignature}
          />
        </Row>
      </RowCard>
    </InputSection>
  );
}

const styles = StyleSheet.create({
  pad: {height: 164},
  footer: {paddingLeft: SPACING.lg, paddingRight: SPACING.xs},
});
