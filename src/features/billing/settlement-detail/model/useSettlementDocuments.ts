import {
  foldText,
  settlementEndpoints,
  type Locale,
  type Settlement,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useDocumentViewer, useFileSharing} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';
import {joinDetails} from '@/shared/lib/joinDetails';

interface PdfRequest {
  settlement: Settlement;
  /** Defaults to the app's language. */
  locale?: Locale;
  /** Makes Back skip this screen, and lead to the next party to settle. */
  replacesScreen?: boolean;
}

interface SettlementDocuments {
  otherLocale: Locale;
  openPdf: (request: PdfRequest) => void;
  shareXlsx: (settlement: Settlement) => void;
  isOpeningPdf: boolean;
  isSharingXlsx: boolean;
}

export function useSettlementDocuments(): SettlementDocuments {
  const {t} = useTranslation();
  const appLocale = useLocale();
  const {openDocument, isOpening} = useDocumentViewer(
    settlementEndpoints.getPdf,
  );
  const {shareFile, isSharing} = useFileSharing(settlementEndpoints.getXlsx);

  function getReference({number, partyName}: Settlement): string {
    return joinDetails(number ?? t('settlement.state.draft'), partyName);
  }

  return {
    otherLocale: appLocale === 'es' ? 'en' : 'es',
    openPdf: ({settlement, locale = appLocale, replacesScreen}) =>
      openDocument({
        input: {params: {id: settlement.id}, query: {locale}},
        fileName: `${foldText(getReference(settlement))}.pdf`,
        title: t(`settlement.document.${settlement.partyType}`),
        subtitle: getReference(settlement),
        replacesScreen,
      }),
    shareXlsx: settlement =>
      shareFile({
        input: {params: {id: settlement.id}, query: {locale: appLocale}},
        fileName: `${foldText(getReference(settlement))}.xlsx`,
      }),
    isOpeningPdf: isOpening,
    isSharingXlsx: isSharing,
  };
}
