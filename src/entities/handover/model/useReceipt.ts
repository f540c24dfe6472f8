import {getLocalDate, handoverEndpoints, type Handover} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useDocumentViewer, useFileSharing} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import {useCompany} from '@/shared/services/SessionContext';

interface ReceiptModel {
  openReceipt: () => void;
  isOpening: boolean;
  shareReceipt: () => void;
  isSharing: boolean;
}

export function useReceipt({id, at, receiverName}: Handover): ReceiptModel {
  const {t} = useTranslation();
  const {openDocument, isOpening} = useDocumentViewer(handoverEndpoints.getPdf);
  const {shareFile, isSharing} = useFileSharing(handoverEndpoints.getPdf);
  const date = getLocalDate(new Date(at), useCompany().timeZone);
  const request = {
    input: {params: {id}, query: {locale: useLocale()}},
    fileName: `${t('handover.receipt')}-${date}-${id.slice(-6)}.pdf`,
  };

  return {
    openReceipt: () =>
      openDocument({
        ...request,
        title: t('handover.receipt'),
        subtitle: receiverName,
      }),
    isOpening,
    shareReceipt: () => shareFile(request),
    isSharing,
  };
}
