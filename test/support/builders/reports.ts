import {reportEndpoints, settlementEndpoints, sumAmounts} from '@tramo/domain';
import {getPastDate} from './settlements.ts';

/** The seven days that end today. */
export function getReportPeriod(company) {
  return {dateFrom: getPastDate(company, 6), dateTo: company.today};
}

export function getReport(company, query = {}) {
  return company.admin.request(reportEndpoints.getPerformance, {
    query: {...getReportPeriod(company), ...query},
  });
}

export function buildBalanceClosing({
  partyType,
  partyId,
  periodFrom,
  periodTo,
  total,
  collectionTotals,
}) {
  return {
    partyType,
    partyId,
    periodFrom,
    periodTo,
    expectedTotal: total,
    expectedCollectedAmount: sumAmounts(collectionTotals),
  };
}

export function setPaid(company, {id}, isPaid = true) {
  return company.admin.request(settlementEndpoints.setPaymentStatus, {
    params: {id},
    body: {isPaid},
  });
}
