import {
  getClosingPeriod,
  settlementEndpoints,
  sumAmounts,
  type Settlement,
  type SettlementView,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {isTransientError} from '@/shared/api/ApiError';
import {useAction, useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/AppServices';
import {useCompany} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';
import {useStoredDraft} from './useStoredDraft';

export interface SettlementClosingFlow {
  sheet: Disclosure;
  /** What closing stores. It is read once, so no later change reaches an open confirmation. */
  confirmedDraft: SettlementView | undefined;
  openConfirmation: () => void;
  isOpening: boolean;
  closeSettlement: (confirmedDraft: SettlementView) => void;
  isClosing: boolean;
}

export function useSettlementClosing(
  draft: SettlementView,
  onClosed: (settlement: Settlement) => void,
): SettlementClosingFlow {
  const {t} = useTranslation();
  const showToast = useToast();
  const {api, queryClient} = useServices();
  const {today} = useCompany();
  const sheet = useDisclosure();
  const {storeDraft, isStoring} = useStoredDraft(draft);
  const {partyType, partyId} = draft;

  const confirmation = useAction(
    () =>
      api.request(settlementEndpoints.getPreview, {
        query: {partyType, partyId, ...getClosingPeriod(draft, today)},
      }),
    {onSuccess: sheet.open},
  );
  const closing = useApiMutation(settlementEndpoints.close, {
    onSuccess(settlement) {
      sheet.close();
      cacheResponse(
        queryClient,
        settlementEndpoints.get,
        {params: {id: settlement.id}},
        settlement,
      );
      onClosed(settlement);
    },
    onError(error) {
      showToast(translateError(t, error), 'danger');
      // A refusal means that the confirmation is out of date.
      if (!isTransientError(error)) {
        sheet.close();
      }
    },
  });

  return {
    sheet,
    confirmedDraft: confirmation.data,
    openConfirmation: () => confirmation.mutate(),
    isOpening: confirmation.isPending,
    closeSettlement: ({periodFrom, periodTo, total, collectionTotals}) =>
      storeDraft(id =>
        closing.mutate({
          params: {id},
          body: {
            periodFrom,
            periodTo,
            expectedTotal: total,
            expectedCollectedAmount: sumAmounts(collectionTotals),
          },
        }),
      ),
    isClosing: isStoring || closing.isPending,
  };
}
