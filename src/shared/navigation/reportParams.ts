import type {ReportGrouping, ReportPeriod} from '@tramo/domain';

/** Selects the shipments of one row of a report: a group, or a failure reason. */
export type ReportRowFilter =
  {groupBy: ReportGrouping; groupId?: string} | {reason: string};

export type ReportParams = {
  ReportShipments: {title: string; query: ReportPeriod & ReportRowFilter};
};
