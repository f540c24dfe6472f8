import {
  listMilestones,
  type Milestone,
  type Shipment,
  type ShipmentDetail,
} from '@tramo/domain';
import type {PageFormat} from './createPageFormat.ts';
import type {Appearance} from './pageParts.ts';

export const STATUS_APPEARANCES: Record<Milestone['type'], Appearance> = {
  registered: {tone: 'neutral', icon: 'clock'},
  in_warehouse: {tone: 'brand', icon: 'box'},
  on_the_way: {tone: 'brand', icon: 'truck'},
  rescheduled: {tone: 'neutral', icon: 'clock'},
  delayed: {tone: 'warning', icon: 'clock'},
  attempt_failed: {tone: 'danger', icon: 'alert'},
  on_hold: {tone: 'danger', icon: 'alert'},
  returning: {tone: 'warning', icon: 'return'},
  partly_delivered: {tone: 'warning', icon: 'check'},
  delivered: {tone: 'success', icon: 'check'},
  picked_up: {tone: 'success', icon: 'check'},
  returned_to_sender: {tone: 'neutral', icon: 'return'},
  lost: {tone: 'danger', icon: 'alert'},
  canceled: {tone: 'neutral', icon: 'alert'},
};

export interface TimelineEntry extends Appearance {
  label: string;
  time: string;
}

export function buildTimeline(
  {text, formatTimestamp}: PageFormat,
  shipment: ShipmentDetail,
): TimelineEntry[] {
  return listMilestones(shipment).map(({type, occurredAt}) => ({
    ...STATUS_APPEARANCES[type],
    label: text.status[type],
    time: formatTimestamp(occurredAt),
  }));
}

export function describeWindow(
  {text, formatTimeOfDay}: PageFormat,
  {windowStart, windowEnd}: Shipment,
): string | null {
  if (windowStart && windowEnd) {
    return text.formatBetween(
      formatTimeOfDay(windowStart),
      formatTimeOfDay(windowEnd),
    );
  }
  if (windowStart) {
    return text.formatAfter(formatTimeOfDay(windowStart));
  }
  return windowEnd && text.formatBefore(formatTimeOfDay(windowEnd));
}
