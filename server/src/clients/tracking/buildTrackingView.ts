import {
  countDeliveredBoxes,
  getAmountDue,
  isAppliedSuccess,
  isAwaitingVisit,
  listMilestones,
  listPhoneNumbers,
  type ClientStatus,
  type Company,
  type ShipmentDetail,
} from '@tramo/domain';
import type {ReadContext} from '../../platform/context.ts';
import {listTrackingUrls} from '../../shipments/tracking/trackingLinks.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Appearance, Banner, Link} from '../pages/pageParts.ts';
import type {PageView} from '../pages/sendPage.ts';
import {
  buildTimeline,
  describeWindow,
  STATUS_APPEARANCES,
  type TimelineEntry,
} from '../pages/shipmentParts.ts';
import {findArrival, type Arrival} from './findArrival.ts';

/** Bounds the page's size. */
const MAX_TIMELINE_ENTRY_COUNT = 15;
const SCHEDULED_STATUSES: ClientStatus[] = [
  'registered',
  'in_warehouse',
  'delayed',
  'attempt_failed',
];
const COMPLETED_STATUSES: ClientStatus[] = [
  'delivered',
  'partly_delivered',
  'picked_up',
];

interface Headline extends PageView {
  message?: string;
}

interface TrackingView extends Headline, Appearance {
  timeline: TimelineEntry[];
  remainderHrefs: string[];
  contents: string;
  call?: Link;
  updateText: string;
}

function describeArrival(
  {text, formatTime, formatDates}: PageFormat,
  {type}: ShipmentDetail,
  arrival: Arrival,
  today: string,
): Headline {
  return {
    title:
      arrival.date === today
        ? text.tracking.arrivesToday[type]
        : text.tracking.formatSchedule(formatDates(arrival.date)),
    subtitle: text.formatBetween(
      formatTime(arrival.startsAt),
      formatTime(arrival.endsAt),
    ),
    message: text.tracking.formatStopsAhead(
      arrival.driverFirstName,
      arrival.stopsAheadCount,
    ),
  };
}

function describeCompletion(
  {text, formatTimestamp}: PageFormat,
  shipment: ShipmentDetail,
): Headline {
  const {clientStatus, proofs} = shipment;
  const proof = proofs.find(isAppliedSuccess);
  const milestone = listMilestones(shipment).find(
    ({type}) => type === clientStatus,
  );
  const remarks = [
    proof &&
      clientStatus === 'partly_delivered' &&
      text.tracking.formatDeliveredPart(
        countDeliveredBoxes(proof),
        proof.snapshot.boxCount,
      ),
    proof?.isLeftAtDoor && text.tracking.leftAtDoor,
  ];
  return {
    title: text.status[clientStatus],
    subtitle: milestone && formatTimestamp(milestone.occurredAt),
    message: remarks.filter(Boolean).join(' · '),
  };
}

function describeStatus(
  format: PageFormat,
  shipment: ShipmentDetail,
  today: string,
): Headline {
  const {text, formatDates} = format;
  const {clientStatus, serviceDate} = shipment;
  if (COMPLETED_STATUSES.includes(clientStatus)) {
    return describeCompletion(format, shipment);
  }
  // Today's date is only the default of a new shipment, so it is no promise.
  if (SCHEDULED_STATUSES.includes(clientStatus) && serviceDate > today) {
    return {
      title: text.status[clientStatus],
      subtitle: text.tracking.formatSchedule(formatDates(serviceDate)),
      message: describeWindow(format, shipment) ?? undefined,
    };
  }
  const hints: Partial<Record<ClientStatus, string>> = text.tracking.hints;
  return {title: text.status[clientStatus], message: hints[clientStatus]};
}

function buildAmountBanner(
  {text, formatAmount}: PageFormat,
  shipment: ShipmentDetail,
): Banner | undefined {
  const {collectCurrency, clientStatus} = shipment;
  const amountDue = getAmountDue(shipment);
  if (
    !amountDue ||
    !isAwaitingVisit(shipment) ||
    clientStatus === 'returning'
  ) {
    return undefined;
  }
  return {
    tone: 'violet',
    icon: 'cash',
    title: text.tracking.formatAmountDue(
      formatAmount(amountDue, collectCurrency),
    ),
    message: text.tracking.amountHint,
  };
}

/** The second part of a postal code can identify a street, so it is left out. */
function describeContents(
  {text}: PageFormat,
  {type, boxCount, postalCode}: ShipmentDetail,
): string {
  const boxes = text.formatBoxes(boxCount);
  const [postalArea] = postalCode.split(/[ -]/);
  return type === 'delivery' && postalArea
    ? text.tracking.formatDestination(boxes, postalArea)
    : boxes;
}

function buildCallLink(
  {text}: PageFormat,
  {name, phone, country}: Company,
): Link | undefined {
  const [phoneNumber] = listPhoneNumbers(phone, country);
  return (
    phoneNumber && {
      label: text.tracking.formatCall(name),
      href: phoneNumber.getURI(),
    }
  );
}

/** Anyone who has the link sees this, so it holds no name, street or phone of the recipient. */
export async function buildTrackingView(
  context: ReadContext,
  format: PageFormat,
  shipment: ShipmentDetail,
): Promise<TrackingView> {
  const {company, now} = context;
  const arrival = await findArrival(context, shipment);
  const remainderUrls = await listTrackingUrls(
    context,
    shipment.remainders.map(remainder => remainder.id),
  );
  return {
    ...STATUS_APPEARANCES[shipment.clientStatus],
    ...(arrival
      ? describeArrival(format, shipment, arrival, company.today)
      : describeStatus(format, shipment, company.today)),
    banner: buildAmountBanner(format, shipment),
    remainderHrefs: [...remainderUrls.values()].map(
      url => `${url}?locale=${format.locale}`,
    ),
    timeline: buildTimeline(format, shipment).slice(
      0,
      MAX_TIMELINE_ENTRY_COUNT,
    ),
    contents: describeContents(format, shipment),
    call: buildCallLink(format, company),
    updateText: format.text.tracking.formatUpdate(format.formatTime(now)),
  };
}
