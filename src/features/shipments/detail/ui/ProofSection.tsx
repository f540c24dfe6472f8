import {isAppliedSuccess, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PaymentCorrectionSheet} from '@/entities/proof/ui/PaymentCorrectionSheet';
import {ProofCard} from '@/entities/proof/ui/ProofCard';
import {VoidProofSheet} from '@/entities/proof/ui/VoidProofSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission} from '@/shared/services/storeHooks';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {useProofDocument} from '../model/useProofDocument';

export function ProofSection({
  proof,
  trackingCode,
}: {
  proof: Proof;
  trackingCode: string;
}): ReactElement {
  const {t} = useTranslation();
  const voidSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const canDecide =
    usePermission('resolveReview') && proof.erasedPart !== 'recipient';
  const canVoid = canDecide && isAppliedSuccess(proof);
  const canCorrectPayment =
    canDecide && Boolean(proof.payment ?? proof.amountDue);
  const {openPdf, isOpening} = useProofDocument(proof, trackingCode);

  return (
    <ProofCard proof={proof}>
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          icon="file-pdf-box"
          label={t('shipmentDetail.viewProof')}
          isBusy={isOpening}
          onPress={openPdf}
        />
        {canVoid && (
          <Button
            fill
            variant="outline"
            label={t('voidProof.action')}
            onPress={voidSheet.open}
          />
        )}
      </Row>
      {canCorrectPayment && (
        <>
          <Button
            variant="text"
            icon="cash-edit"
            label={t('review.action.correctPayment')}
            onPress={paymentSheet.open}
          />
          <PaymentCorrectionSheet
            key={proof.collection?.id}
            proof={proof}
            isOpen={paymentSheet.isOpen}
            onClose={paymentSheet.close}
          />
        </>
      )}
      <VoidProofSheet
        proof={proof}
        isOpen={voidSheet.isOpen}
        onClose={voidSheet.close}
      />
    </ProofCard>
  );
}
