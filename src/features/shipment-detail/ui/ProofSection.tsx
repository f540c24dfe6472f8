import {isAppliedSuccess, proofEndpoints, type Proof} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProofCard} from '@/entities/proof/ui/ProofCard';
import {VoidProofSheet} from '@/entities/proof/ui/VoidProofSheet';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';
import {usePermission} from '@/shared/services/storeHooks';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';

export function ProofSection({
  proof,
  trackingCode,
}: {
  proof: Proof;
  trackingCode: string;
}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const locale = useLocale();
  const voidSheet = useDisclosure();
  const canVoid = usePermission('resolveReview') && isAppliedSuccess(proof);
  const title = t(`proof.title.${proof.kind}`);

  const download = useAction(
    () =>
      downloadFile(
        services,
        proofEndpoints.getPdf,
        {params: {id: proof.id}, query: {locale}},
        `${t('shipmentDetail.proofFileName')}-${trackingCode}.pdf`,
      ),
    {
      onSuccess: file =>
        navigation.navigate('Document', {title, subtitle: trackingCode, file}),
    },
  );

  return (
    <ProofCard proof={proof}>
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          icon="file-pdf-box"
          label={t('shipmentDetail.viewProof')}
          isBusy={download.isPending}
          onPress={download.mutate}
        />
        {canVoid && (
          <Button
            fill
            variant="outline"
            icon="cancel"
            label={t('voidProof.action')}
            onPress={voidSheet.open}
          />
        )}
      </Row>
      <VoidProofSheet
        proof={proof}
        isOpen={voidSheet.isOpen}
        onClose={voidSheet.close}
      />
    </ProofCard>
  );
}
