import {proofEndpoints, type Proof} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useDocumentViewer} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';

export function useProofDocument(
  proof: Proof,
  trackingCode: string,
): {openPdf: () => void; isOpening: boolean} {
  const {t} = useTranslation();
  const locale = useLocale();
  const {openDocument, isOpening} = useDocumentViewer(proofEndpoints.getPdf);

  function openPdf(): void {
    openDocument({
      input: {params: {id: proof.id}, query: {locale}},
      fileName: `${t('shipmentDetail.proofFileName')}-${trackingCode}.pdf`,
      title: t(`proof.title.${proof.kind}`),
      subtitle: trackingCode,
    });
  }

  return {openPdf, isOpening};
}
