export const dashboard = {
  dashboard: {
    toReview: '{{count}} to review',
    deliveredToday: 'Delivered today',
    outCount: '{{count}} out',
    failedCount_one: '{{count}} failed',
    failedCount_other: '{{count}} failed',
    boxesReceived: 'Boxes received',
    percentOfExpected: '{{percent}}% of expected',
    countToday: '{{total}} today',
    scansPerHour: 'Scans per hour',
    failedDeliveries: 'Failed deliveries',
    emptyTitle: 'Nothing for today yet',
    emptyMessage: "Import a client's file to start the day.",
  },
};
