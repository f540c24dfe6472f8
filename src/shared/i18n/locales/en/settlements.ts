export const settlements = {
  rateUnit: {
    package: {
      name: 'Per package',
      line: 'Packages',
      explanation: 'Each shipment, whatever its boxes.',
    },
    stop: {
      name: 'Per stop',
      line: 'Stops',
      explanation: 'Each completed stop: one per shipment.',
    },
    box: {
      name: 'Per box',
      line: 'Boxes',
      explanation: 'Each box delivered or picked up.',
    },
    address: {
      name: 'Per address',
      line: 'Addresses',
      explanation: 'Each door, once per route.',
    },
    lb: {
      name: 'Per pound',
      line: 'Weight',
      explanation: 'Each pound delivered or picked up.',
    },
    kg: {
      name: 'Per kilogram',
      line: 'Weight',
      explanation: 'Each kilogram delivered or picked up.',
    },
    ft3: {
      name: 'Per cubic foot',
      line: 'Volume',
      explanation: 'Each cubic foot delivered or picked up.',
    },
    m3: {
      name: 'Per cubic meter',
      line: 'Volume',
      explanation: 'Each cubic meter delivered or picked up.',
    },
    route: {
      name: 'Per route',
      line: 'Routes',
      explanation: 'Each route with a completed stop.',
    },
    day: {
      name: 'Per day',
      line: 'Days worked',
      explanation: 'Each day with a completed stop.',
    },
  },
  rates: {
    title: 'Rates',
    subtitle: {driver: 'What you pay', client: 'What you charge'},
    status: {current: 'In effect', upcoming: 'Upcoming', ended: 'Ended'},
    none: 'No rate',
    inactive: 'Inactive',
    allUnsettledWork: 'All unsettled work',
    fromDate: 'From {{date}}',
    untilDate: 'Until {{date}}',
    emptyTitle: 'No rates yet',
    emptyMessage:
      'Work needs a rate before it can be settled. Rates add up: per stop plus per day, for example.',
    gapTitle: '“{{unit}}” has no rate for {{period}}',
    gapMessage:
      'Work on those days goes without it. Add a rate for them, even a rate of 0.',
    deleteTitle: 'Delete this rate?',
    deleteMessage:
      'It will not apply to any unsettled work. Closed settlements do not change.',
  },
  rateForm: {
    title: {
      create: 'Add rate',
      change: 'Change from a date',
      end: 'End rate',
      correct: 'Correct rate',
    },
    effect: {
      change: 'Earlier work keeps the current amount.',
      end: 'It does not apply after its last day.',
      correct: 'Reprices its unsettled work.',
    },
    unit: 'Unit',
    amount: 'Amount',
    amountHint: 'Up to 4 decimals. Use 0 for work at no charge.',
    amountInvalid: 'Enter an amount with up to 4 decimals, like 2.50.',
    currency: 'Currency',
    currencyHint: 'Later rates use the same one.',
    firstDay: 'First day',
    lastDay: 'Last day',
    noEnd: 'No end date',
  },
  rateCopy: {
    title: 'Copy rates',
    open: {driver: 'Copy to other drivers', client: 'Copy to other clients'},
    confirm: {
      driver_one: 'Copy to {{count, number}} driver',
      driver_other: 'Copy to {{count, number}} drivers',
      client_one: 'Copy to {{count, number}} client',
      client_other: 'Copy to {{count, number}} clients',
    },
    dateHint: 'From then on, these rates replace the ones they have.',
    selectAll: 'Select all',
    done: 'Rates copied',
    emptyTitle: 'Nobody to copy to',
    emptyMessage: {
      driver: 'There are no other active drivers.',
      client: 'There are no other active clients.',
    },
  },
  period: {
    label: 'Period',
    preset: {
      untilToday: 'Until today',
      untilYesterday: 'Until yesterday',
      lastWeek: 'Last week',
      lastHalfMonth: 'Last half month',
      lastMonth: 'Last month',
      lastSevenDays: 'Last 7 days',
      thisMonth: 'This month',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
    sinceLastClose: 'Since the last close',
    lastCloseUntil: 'From the last close to {{date}}',
    chooseDates: 'Choose dates',
    calendarHint: 'Tap the first day, then the last.',
    apply: 'Use {{period}}',
  },
  settlements: {
    tab: {driver: 'Drivers', client: 'Clients', closed: 'Closed'},
    settled: 'Settled',
    overlaps: 'Overlaps',
    withAdjustments: 'With adjustments',
    earlierWork: 'Older work',
    rateGap: 'Rate gap',
    noParties: 'Nobody here yet',
    noClosedTitle: 'No closed settlements',
    noClosedMessage: 'Choose a driver or a client to close the first one.',
  },
  settlement: {
    title: 'Settlement',
    numbered: 'Settlement {{number}}',
    state: {draft: 'Draft', closed: 'Closed'},
    document: {driver: 'Driver statement', client: 'Pre-invoice'},
    view: {driver: 'View statement', client: 'View pre-invoice'},
    total: {driver: 'Total to pay', client: 'Total to bill'},
    section: {
      period: 'Lines',
      prior: 'Prior periods',
      correction: 'Corrections',
      reversal: 'Voided proofs',
      extra: 'Extras and taxes',
      adjustment: 'Adjustments',
    },
    quantityTimesRate: 'Quantity × rate',
    subtotal: 'Subtotal',
    noWork: 'No stops to settle in this period.',
    noStops: 'This line no longer has stops.',
    overlapHint: 'Choose dates that are not closed yet.',
    notStartedHint: 'Choose earlier dates, or close it from {{date}} on.',
    showEarlierWork: 'Show {{period}}',
    unrated_one: '{{count, number}} stop has no rate',
    unrated_other: '{{count, number}} stops have no rate',
    unratedHint:
      'To close, every completed stop needs a rate, even a rate of 0.',
    warningTitle: 'Before you close',
    warning: {
      earlier_work_unsettled:
        'Work from before this period is unsettled, and is not included.',
      open_routes_one: '{{count, number}} route is still open.',
      open_routes_other: '{{count, number}} routes are still open.',
      proofs_pending_review_one: '{{count, number}} proof awaits review.',
      proofs_pending_review_other: '{{count, number}} proofs await review.',
      pickups_pending_review_one:
        'The box count of {{count, number}} pickup awaits review. Until then, the boxes collected count.',
      pickups_pending_review_other:
        'The box counts of {{count, number}} pickups await review. Until then, the boxes collected count.',
      pickups_without_proof_one:
        '{{count, number}} pickup has no proof, so it is not included.',
      pickups_without_proof_other:
        '{{count, number}} pickups have no proof, so they are not included.',
      rate_gap_one:
        '“{{unit}}” has no rate for {{period}}, so {{count, number}} stop goes without it.',
      rate_gap_other:
        '“{{unit}}” has no rate for {{period}}, so {{count, number}} stops go without it.',
      period_not_ended:
        'The period has not ended. Later work joins the next settlement.',
    },
    editRates: 'Edit rates',
    preview: 'Preview the PDF',
    viewInLanguage: {
      en: 'View the PDF in English',
      es: 'View the PDF in Spanish',
    },
    exportXlsxHint: 'The lines and every stop.',
    close: 'Close settlement',
    closeHint: 'Closing assigns a number and locks the settlement.',
    adminOnly: 'Only an administrator can close it.',
    closeTitle: 'Close this settlement?',
    closeMessage:
      '{{name}}, {{period}}. It cannot be changed or reopened afterwards.',
    endsEarlyTitle: {
      today: 'Closing ends the period today',
      firstDay: 'Closing ends the period on its first day',
    },
    endsEarlyMessage:
      'The days until {{date}} stay open for the next settlement.',
    emptyTitle: 'This settlement is empty',
    emptyMessage:
      'It has no work and no adjustments. Closing it still uses a number and locks its dates.',
    closeEmpty: 'Close it empty',
  },
  adjustment: {
    add: 'Add adjustment',
    sign: {plus: 'Add', minus: 'Deduct'},
    amount: 'Amount',
    amountInvalid: 'Enter an amount above 0, like 14.50.',
    description: 'Description',
    descriptionHint: 'It appears on the document.',
    deleteTitle: 'Delete this adjustment?',
    deleteMessage: '“{{description}}” will no longer count in the total.',
  },
  myStatements: {
    emptyTitle: 'No statements yet',
    emptyMessage: 'They appear here when the office closes your settlement.',
  },
  errors: {
    rate_overlap:
      'Another rate of this unit could apply to the same shipment. Change the conditions or the dates of one of them.',
    rate_measure_overlap:
      'A rate in the other system of units already charges this weight or volume. End that rate first.',
    rate_condition_not_allowed:
      'This kind of rate does not take that condition.',
    invalid_weight_band: 'The upper weight must be above the lower one.',
    too_many_rates:
      'A client or driver has at most {{limit, number}} rates. Delete some that ended.',
    too_many_charges: 'A shipment takes at most {{limit, number}} charges.',
    charge_without_work:
      'This shipment ended with no work to add it to. Use an adjustment in the settlement.',
    rate_currency_mismatch: 'This client or driver is settled in {{currency}}.',
    rate_change_out_of_range:
      'Choose a date within this rate, after its first day, or use Correct rate.',
    invalid_date_range: 'The last day cannot be before the first day.',
    settlement_closed: 'This settlement is already closed as {{number}}.',
    settlement_period_overlap:
      'Settlement {{number}} already covers part of this period.',
    settlement_period_not_started:
      'A period that starts after tomorrow cannot be closed yet.',
    settlement_total_changed:
      'The total has changed. Check it before you close.',
    settlement_has_unrated_work: 'No rate applies to some stops.',
    too_many_adjustments:
      'A settlement takes at most {{limit, number}} adjustments.',
  },
};
