import {pageQuerySchema, PORTAL_PATH, type Settlement} from '@tramo/domain';
import {
  exportSettlementPdf,
  exportSettlementXlsx,
} from '../../billing/settlements/documents/exportSettlement.ts';
import {
  getSettlement,
  listSettlements,
} from '../../billing/settlements/readSettlements.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Row} from '../pages/pageParts.ts';
import {parseFields} from './forms.ts';
import {
  buildNextHref,
  defineDownload,
  readId,
  sendReport,
  type PortalPage,
  type PortalRequest,
} from './portalPage.ts';

function buildRow(
  {text, formatDates, formatAmount}: PageFormat,
  {
    id,
    number,
    periodFrom,
    periodTo,
    total,
    currency,
    collectionTotals,
    paidOn,
  }: Settlement,
): Row {
  return {
    title: number ?? '',
    details: [
      formatDates(periodFrom, periodTo),
      `${text.invoices.total}: ${formatAmount(total, currency)}`,
      ...collectionTotals.map(
        collected =>
          `${text.invoices.collected}: ${formatAmount(collected.amount, collected.currency)}`,
      ),
      paidOn ? text.invoices.formatPayment(formatDates(paidOn)) : '',
    ],
    downloads: [
      {label: 'PDF', href: `${PORTAL_PATH}/invoices/${id}/pdf`},
      {label: 'Excel', href: `${PORTAL_PATH}/invoices/${id}/xlsx`},
    ],
  };
}

async function showInvoices(portalRequest: PortalRequest): Promise<void> {
  const {context, format, request} = portalRequest;
  const {items, nextCursor} = await listSettlements(
    context,
    parseFields(pageQuerySchema, request.query),
  );
  sendReport(portalRequest, 'invoices', {
    title: format.text.tabs.invoices,
    lists: [
      {
        rows: items.map(settlement => buildRow(format, settlement)),
        emptyText: format.text.invoices.empty,
      },
    ],
    nextHref: buildNextHref(request, nextCursor),
  });
}

export const invoicePages: PortalPage[] = [
  {method: 'get', path: '/invoices', handleRequest: showInvoices},
  defineDownload('/invoices/:id/pdf', ({context, request, format}) =>
    exportSettlementPdf(
      context,
      snapshot => getSettlement(snapshot, readId(request)),
      format.locale,
    ),
  ),
  defineDownload('/invoices/:id/xlsx', ({context, request, format}) =>
    exportSettlementXlsx(
      context,
      snapshot => getSettlement(snapshot, readId(request)),
      format.locale,
    ),
  ),
];
