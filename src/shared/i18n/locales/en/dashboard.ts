export const dashboard = {
  dashboard: {
    deliveredToday: 'Delivered today',
    outAndFailed: '{{out}} out · {{failed}} failed',
    boxesReceived: 'Boxes received',
    percentOfExpected: '{{percent}}% of expected',
    countToday: '{{total}} today',
    failedDeliveries: 'Failed deliveries',
    emptyTitle: 'Nothing for today yet',
    emptyMessage: "Import a client's file to start the day.",
  },
};
