export const dashboard = {
  dashboard: {
    toReview: '{{count, number}} to review',
    deliveredToday: 'Delivered today',
    outCount: '{{count, number}} out',
    failedCount_one: '{{count, number}} failed',
    failedCount_other: '{{count, number}} failed',
    boxesReceived: 'Boxes received',
    percentOfExpected: '{{percent}}% of expected',
    countToday: '{{total, number}} today',
    scansPerHour: 'Scans per hour',
    failures: {delivery: 'Failed deliveries', pickup: 'Failed pickups'},
    emptyTitle: 'Nothing for today yet',
    emptyMessage: "Import a client's file to start the day.",
  },
};
