import {
  addDays,
  CLIENT_STATUSES,
  getClientStatus,
  PORTAL_PATH,
  shipmentEndpoints,
  sumBy,
  type ClientStatus,
  type PageQuery,
  type Shipment,
  type ShipmentFilter,
} from '@tramo/domain';
import {z} from 'zod';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {exportShipments} from '../../shipments/search/exportShipments.ts';
import {
  listShipments,
  listStatusGroups,
} from '../../shipments/search/listShipments.ts';
import type {
  StatusFilter,
  StatusGroup,
} from '../../shipments/search/searchQueries.ts';
import {attachClientStatuses} from '../../shipments/tracking/clientStatusQueries.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Figure, Row} from '../pages/pageParts.ts';
import {buildQueryString} from '../pages/sendPage.ts';
import {STATUS_APPEARANCES} from '../pages/shipmentParts.ts';
import {parseFields} from './forms.ts';
import {
  buildNextHref,
  defineDownload,
  sendPortalPage,
  type PortalPage,
  type PortalRequest,
  type ReportView,
} from './portalPage.ts';

const DEFAULT_DAY_COUNT = 7;

const listQuerySchema = shipmentEndpoints.list.query
  .pick({search: true, dateFrom: true, dateTo: true, cursor: true, limit: true})
  .extend({status: z.enum(CLIENT_STATUSES).optional()});

interface Selection {
  filter: ShipmentFilter;
  page: PageQuery;
  status?: ClientStatus;
  /** Null when there are too many shipments to count. `status` then has no effect. */
  groups: StatusGroup[] | null;
}

function selectGroups(
  groups: StatusGroup[],
  status: ClientStatus,
): StatusGroup[] {
  return groups.filter(({facts}) => getClientStatus(facts) === status);
}

/** Without a search or a date, it selects the last week and every later day. */
async function readSelection({
  context,
  request,
  company,
}: PortalRequest): Promise<Selection> {
  const {status, cursor, limit, ...fields} = parseFields(
    listQuerySchema,
    request.query,
  );
  const filter = Object.values(fields).some(Boolean)
    ? fields
    : {dateFrom: addDays(company.today, 1 - DEFAULT_DAY_COUNT)};
  return {
    filter,
    status,
    page: {cursor, limit},
    groups: await listStatusGroups(context, filter),
  };
}

function buildCriteria({
  filter,
  status,
  groups,
}: Selection): ShipmentFilter & StatusFilter {
  return status && groups
    ? {
        ...filter,
        statusFacts: selectGroups(groups, status).map(group => group.facts),
      }
    : filter;
}

function buildCounts(
  {text, formatCount}: PageFormat,
  {filter, groups, status: currentStatus}: Selection,
): Figure[] {
  if (!groups) {
    return [];
  }
  return [undefined, ...CLIENT_STATUSES]
    .map(status => ({
      status,
      count: sumBy(
        status ? selectGroups(groups, status) : groups,
        group => group.count,
      ),
    }))
    .filter(({count}) => count > 0)
    .map(({status, count}) => ({
      value: formatCount(count),
      label: status ? text.status[status] : text.shipments.all,
      tone: status ? STATUS_APPEARANCES[status].tone : 'brand',
      href: buildQueryString({...filter, status}),
      isCurrent: status === currentStatus,
    }));
}

function buildRow(
  {text, formatDates}: PageFormat,
  shipment: Shipment & {clientStatus: ClientStatus},
): Row {
  const {
    id,
    trackingCode,
    recipientName,
    addressText,
    serviceDate,
    clientStatus,
  } = shipment;
  return {
    href: `${PORTAL_PATH}/shipments/${id}`,
    title: trackingCode,
    details: [recipientName, addressText, formatDates(serviceDate)],
    badge: {
      label: text.status[clientStatus],
      tone: STATUS_APPEARANCES[clientStatus].tone,
    },
  };
}

async function showShipments(portalRequest: PortalRequest): Promise<void> {
  const {context, format, request} = portalRequest;
  const {text} = format;
  const selection = await readSelection(portalRequest);
  const {filter, status, page, groups} = selection;
  const {items, nextCursor} = await listShipments(context, {
    ...buildCriteria(selection),
    ...page,
  });
  const shipments = await attachClientStatuses(context, items);
  const exportLink = {
    label: text.shipments.export,
    href: `${PORTAL_PATH}/export${buildQueryString({...filter, status})}`,
  };

  sendPortalPage<ReportView & {filter: ShipmentFilter}>(
    portalRequest,
    'shipments',
    'shipments',
    {
      title: text.tabs.shipments,
      filter,
      download: items.length > 0 ? exportLink : undefined,
      banner: groups
        ? undefined
        : {tone: 'brand', icon: 'alert', title: text.shipments.tooManyToCount},
      figures: buildCounts(format, selection),
      lists: [
        {
          rows: shipments.map(shipment => buildRow(format, shipment)),
          emptyText: text.shipments.empty,
        },
      ],
      nextHref: buildNextHref(request, nextCursor),
    },
  );
}

async function createExport(portalRequest: PortalRequest): Promise<FileResult> {
  const {context, format} = portalRequest;
  return exportShipments(
    context,
    buildCriteria(await readSelection(portalRequest)),
    format.locale,
  );
}

export const shipmentListPages: PortalPage[] = [
  {method: 'get', path: '/', handleRequest: showShipments},
  defineDownload('/export', createExport),
];
