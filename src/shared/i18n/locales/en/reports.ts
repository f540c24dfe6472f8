export const reports = {
  reports: {
    completed: 'completed',
    firstAttempt: 'first attempt',
    onTime: 'on time',
    billed: 'billed',
    driverPay: 'driver pay',
    margin: 'margin',
    stopsPerDay: 'Stops per day',
    completedCount_one: '{{count, number}} done',
    completedCount_other: '{{count, number}} done',
    busiestDay: 'Busiest day: {{stopCount, number}}',
    group: {client: 'Clients', driver: 'Drivers', zone: 'Zones'},
    failedCount_one: '{{count, number}} failed',
    failedCount_other: '{{count, number}} failed',
    firstAttemptRate: '{{rate}} first attempt',
    marginRate: '{{rate}} margin',
    amounts: 'Billed {{billed}} · Pay {{driverPay}}',
    adjustmentsHint: 'Entered in settlements, so they have no shipments.',
    currencyHint:
      'Amounts include only the clients and drivers settled in {{currency}}.',
    footnote:
      'Amounts include surcharges and exclude tax. Work that is not settled yet counts at today’s rates, or as 0 if it has none.',
    emptyTitle: 'No stops in this period',
    emptyMessage: 'The report fills in as drivers finish their stops.',
    changePeriod: 'Choose another period',
    noShipments: 'This row no longer has shipments.',
  },
};
