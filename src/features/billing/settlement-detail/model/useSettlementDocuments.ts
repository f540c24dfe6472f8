import {
  foldText,
  settlementEndpoints,
  type Locale,
  type SettlementView,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {getSettlementSource} from '@/entities/settlement/model/getSettlementSource';
import {useDocumentViewer, useFileSharing} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import {joinDetails} from '@/shared/lib/joinDetails';

interface PdfRequest {
  settlement: SettlementView;
  /** Defaults to the app's language. */
  locale?: Locale;
  /** Makes Back skip this screen, and lead to the next party to settle. */
  replacesScreen?: boolean;
}

interface SettlementDocuments {
  otherLocale: Locale;
  openPdf: (request: PdfRequest) => void;
  shareXlsx: (settlement: SettlementView) => void;
  isOpeningPdf: boolean;
  isSharingXlsx: boolean;
}

export function useSettlementDocuments(): SettlementDocuments {
  const {t} = useTranslation();
  const appLocale = useLocale();
  const closedPdf = useDocumentViewer(settlementEndpoints.getPdf);
  const draftPdf = useDocumentViewer(settlementEndpoints.getPreviewPdf);
  const closedXlsx = useFileSharing(settlementEndpoints.getXlsx);
  const draftXlsx = useFileSharing(settlementEndpoints.getPreviewXlsx);

  function getReference({number, partyName}: SettlementView): string {
    return joinDetails(number ?? t('settlement.state.draft'), partyName);
  }

  function openPdf({
    settlement,
    locale = appLocale,
    replacesScreen,
  }: PdfRequest): void {
    const source = getSettlementSource(settlement);
    const request = {
      fileName: `${foldText(getReference(settlement))}.pdf`,
      title: t(`settlement.document.${settlement.partyType}`),
      subtitle: getReference(settlement),
      replacesScreen,
    };
    if ('settlementId' in source) {
      closedPdf.openDocument({
        ...request,
        input: {params: {id: source.settlementId}, query: {locale}},
      });
    } else {
      draftPdf.openDocument({...request, input: {query: {...source, locale}}});
    }
  }

  function shareXlsx(settlement: SettlementView): void {
    const source = getSettlementSource(settlement);
    const fileName = `${foldText(getReference(settlement))}.xlsx`;
    const query = {locale: appLocale};
    if ('settlementId' in source) {
      closedXlsx.shareFile({
        fileName,
        input: {params: {id: source.settlementId}, query},
      });
    } else {
      draftXlsx.shareFile({fileName, input: {query: {...source, ...query}}});
    }
  }

  return {
    otherLocale: appLocale === 'es' ? 'en' : 'es',
    openPdf,
    shareXlsx,
    isOpeningPdf: closedPdf.isOpening || draftPdf.isOpening,
    isSharingXlsx: closedXlsx.isSharing || draftXlsx.isSharing,
  };
}
