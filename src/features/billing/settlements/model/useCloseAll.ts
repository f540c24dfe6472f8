import {
  getBalanceStatus,
  listPartyWarnings,
  settlementEndpoints,
  sumAmounts,
  type PartyBalance,
  type Period,
  type Settlement,
} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PeriodChoice} from '@/entities/settlement/model/periodPresets';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {isTransientError} from '@/shared/api/ApiError';
import {useAction} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import {useServices} from '@/shared/services/AppServices';

export interface FlaggedBalance {
  balance: PartyBalance;
  reason: string;
}

/** It is copied from the list when the confirmation opens, so no later change reaches it. */
interface ClosingPlan {
  ready: PartyBalance[];
  flagged: FlaggedBalance[];
}

interface ClosingResult {
  closed: Settlement[];
  flagged: FlaggedBalance[];
}

export interface CloseAllFlow {
  /** False when no party has anything to settle. */
  isAvailable: boolean;
  sheet: Disclosure;
  plan: ClosingPlan;
  result: ClosingResult | undefined;
  /** The index in `plan.ready` of the close in progress, or null. */
  currentIndex: number | null;
  openConfirmation: () => void;
  closeAll: () => void;
}

/** Returns the shortest period whose workbook holds all of `settlements`, or null without any. */
export function getExportPeriod(settlements: Settlement[]): Period | null {
  const endDates = settlements.map(({periodTo}) => periodTo).sort();
  const periodFrom = endDates[0];
  const periodTo = endDates[endDates.length - 1];
  return periodFrom && periodTo ? {periodFrom, periodTo} : null;
}

export function useCloseAll(period: PeriodChoice): CloseAllFlow {
  const {t} = useTranslation();
  const {formatWarning} = useSettlementFormatters();
  const {api, queryClient} = useServices();
  const sheet = useDisclosure();
  const balances =
    useApiQuery(settlementEndpoints.listBalances, {query: period}).data
      ?.items ?? [];
  const [plan, setPlan] = useState<ClosingPlan>({ready: [], flagged: []});
  const [currentIndex, setCurrentIndex] = useState(0);

  function describeFlags(balance: PartyBalance): string {
    const {unratedStopCount, overlappedSettlement, startsTooLate} = balance;
    return [
      unratedStopCount > 0 &&
        t('settlement.unrated', {count: unratedStopCount}),
      overlappedSettlement &&
        t('errors.settlement_period_overlap', {
          number: overlappedSettlement.number,
        }),
      startsTooLate && t('errors.settlement_period_not_started'),
      ...listPartyWarnings(balance).map(formatWarning),
    ]
      .filter(Boolean)
      .join('\n');
  }

  function closeBalance({
    partyType,
    partyId,
    periodFrom,
    periodTo,
    total,
    collectionTotals,
  }: PartyBalance): Promise<Settlement> {
    return api.request(settlementEndpoints.closeBalance, {
      body: {
        partyType,
        partyId,
        periodFrom,
        periodTo,
        expectedTotal: total,
        expectedCollectedAmount: sumAmounts(collectionTotals),
      },
    });
  }

  /** One request per party, so that a refusal affects no other, and the company's other commands run in between. */
  async function closeReadyBalances(): Promise<ClosingResult> {
    const closed: Settlement[] = [];
    const refused: FlaggedBalance[] = [];
    for (const [index, balance] of plan.ready.entries()) {
      setCurrentIndex(index);
      try {
        closed.push(await closeBalance(balance));
      } catch (error) {
        const reason = translateError(t, error);
        if (isTransientError(error)) {
          refused.push(
            ...plan.ready
              .slice(index)
              .map(unsent => ({balance: unsent, reason})),
          );
          break;
        }
        refused.push({balance, reason});
      }
    }
    return {closed, flagged: [...refused, ...plan.flagged]};
  }

  const closing = useAction(closeReadyBalances, {
    onSuccess() {
      // The user may have dismissed the sheet meanwhile.
      sheet.open();
      void queryClient.invalidateQueries();
    },
  });

  function openConfirmation(): void {
    if (!closing.isPending) {
      closing.reset();
      setPlan({
        ready: balances.filter(
          balance => getBalanceStatus(balance) === 'ready',
        ),
        flagged: balances
          .filter(balance => getBalanceStatus(balance) === 'flagged')
          .map(balance => ({balance, reason: describeFlags(balance)})),
      });
    }
    sheet.open();
  }

  return {
    isAvailable: balances.some(
      balance => getBalanceStatus(balance) !== 'empty',
    ),
    sheet,
    plan,
    result: closing.data,
    currentIndex: closing.isPending ? currentIndex : null,
    openConfirmation,
    closeAll: () => closing.mutate(),
  };
}
