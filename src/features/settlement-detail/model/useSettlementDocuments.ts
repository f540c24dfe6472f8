import {
  foldText,
  settlementEndpoints,
  type Locale,
  type Settlement,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import type {LocalFile} from '@/shared/device/files';
import {useLocale} from '@/shared/i18n/useLocale';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

const ENDPOINTS = {
  pdf: settlementEndpoints.getPdf,
  xlsx: settlementEndpoints.getXlsx,
};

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
  const services = useServices();
  const navigation = useAppNavigation();
  const appLocale = useLocale();

  function getReference({number, partyName}: Settlement): string {
    return joinDetails(number ?? t('settlement.state.draft'), partyName);
  }

  function downloadDocument(
    settlement: Settlement,
    extension: keyof typeof ENDPOINTS,
    locale = appLocale,
  ): Promise<LocalFile> {
    return downloadFile(
      services,
      ENDPOINTS[extension],
      {params: {id: settlement.id}, query: {locale}},
      `${foldText(getReference(settlement))}.${extension}`,
    );
  }

  const pdfAction = useAction(
    async ({settlement, locale, replacesScreen}: PdfRequest) => {
      const params = {
        title: t(`settlement.document.${settlement.partyType}`),
        subtitle: getReference(settlement),
        file: await downloadDocument(settlement, 'pdf', locale),
      };
      if (navigation.isFocused()) {
        navigation[replacesScreen ? 'replace' : 'push']('Document', params);
      }
    },
  );
  const xlsxAction = useAction(async (settlement: Settlement) =>
    services.device.sharing.shareFile(
      await downloadDocument(settlement, 'xlsx'),
    ),
  );

  return {
    otherLocale: appLocale === 'es' ? 'en' : 'es',
    openPdf: pdfAction.mutate,
    shareXlsx: xlsxAction.mutate,
    isOpeningPdf: pdfAction.isPending,
    isSharingXlsx: xlsxAction.isPending,
  };
}
