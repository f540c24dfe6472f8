import {INVENTORY_STATUS_NAMES} from '@tramo/domain';

export const inventory = {
  inventoryStatus: INVENTORY_STATUS_NAMES.en,
  inventory: {
    oldestFirst: 'Oldest first',
    allClients: 'All clients',
    daysHeld: '{{dayCount, number}} d',
    boxesOfTotal: '{{count, number}}\u00a0of\u00a0{{total, number}}\u00a0boxes',
    attempt: 'attempt {{number}}',
    count: 'Count',
    exportFileName: 'warehouse',
    emptyTitle: 'The warehouse is empty',
    emptyMessage:
      'A box is listed here from its scan in Receiving until it leaves.',
    noMatchMessage: 'Nothing in the warehouse meets these filters.',
  },
  inventoryCount: {
    title: 'Shelf count',
    hint: 'Scan every box on the shelves',
    started: 'Started {{time}}',
    progress_one: 'of {{count, number}} box counted',
    progress_other: 'of {{count, number}} boxes counted',
    outcomes: {
      counted: 'Counted',
      already_counted: 'Already counted',
      unexpected: 'Unexpected box',
    },
    missing: {
      tab: 'Missing {{boxCount, number}}',
      message: 'It is recorded in the warehouse, and has not been scanned.',
      emptyTitle: 'No box is missing',
      emptyMessage:
        'Every box that is recorded in the warehouse has been counted.',
    },
    unexpected: {
      tab: 'Unexpected {{boxCount, number}}',
      message: 'It was scanned here, and is not recorded in the warehouse.',
      emptyTitle: 'No unexpected box',
      emptyMessage:
        'A scanned box that is recorded elsewhere, or not at all, shows up here.',
    },
    actions: {
      count: 'It is here',
      countHint: 'Counts a box whose label cannot be scanned.',
      report: 'Report it missing',
      reportHint:
        'Its shipment leaves its route and waits in Review until the box turns up.',
      receive: 'Receive it',
      remove: 'Remove from the count',
      open: 'Open shipment',
    },
    reported: '{{barcode}} is in Review as missing.',
    finish: 'Finish count',
    finishTitle: 'Finish this count?',
    finishMessage: 'The shelves match the records.',
    finishWarning_one:
      '{{count, number}} difference is unresolved. Its record stays as it is, and the scans are discarded.',
    finishWarning_other:
      '{{count, number}} differences are unresolved. Their records stay as they are, and the scans are discarded.',
    keepCounting: 'Keep counting',
    finished: 'Count finished',
  },
  handover: {
    title: 'Hand over',
    emptyTitle: 'Scan the boxes that leave',
    emptyMessage:
      'For a recipient at the counter, or a client who takes returns and pickups.',
    alreadyScanned: 'Already scanned',
    remove: 'Remove {{trackingCode}}',
    recipientQuestion: 'Who takes them?',
    customer: {
      name: 'Recipient',
      title: 'Counter delivery',
      heading: 'This counts as a delivery',
      message: 'The client is billed, and no driver is paid.',
    },
    client: {
      name: 'Client',
      title: 'Handover to the client',
      heading: 'These boxes go to {{clientName}}',
      message: 'Each delivery among them ends as returned to the client.',
    },
    receiverName: 'Received by',
    signatureRequired: 'The person who takes the boxes has to sign.',
    confirm_one: 'Hand over {{count, number}} box',
    confirm_other: 'Hand over {{count, number}} boxes',
    done: 'Handed over to {{name}}',
    receipt: 'Receipt',
    viewReceipt: 'View receipt',
    shareReceipt: 'Share receipt',
  },
  voidHandover: {
    action: 'Void handover',
    title: 'Void this handover?',
    message: {
      customer:
        'The boxes count as in the warehouse again, and the delivery is no longer billed. This cannot be undone.',
      client:
        'The boxes count as in the warehouse again, and the shipment is as it was before. This cannot be undone.',
    },
    allItems: 'All {{itemCount, number}} shipments of the receipt',
    done: 'Handover voided',
  },
  hold: {
    editAddress: 'Edit address',
    lastFailure: 'Last visit: {{reason, failureReason}}',
    for_office: {
      title: 'On hold',
      message: 'It goes on no route until the office decides in Review.',
      sortingTitle: 'Hold',
    },
    for_client: {
      title: 'To be returned to the client',
      message: 'It stays in the warehouse until it is handed to the client.',
      sortingTitle: 'To client',
    },
    released: 'The hold is released',
    dueTomorrow: 'It goes out tomorrow.',
  },
  nextStep: {
    label: 'What happens next',
    retry: {
      name: 'Try again',
      description: 'The shipment is ready for a route again.',
    },
    hold: {
      name: 'Hold for the office',
      description: 'The shipment waits in Review and goes on no route.',
    },
  },
  errors: {
    handover_incomplete:
      '{{trackingCode}} has more boxes. Receive and scan all of them, or leave it out.',
    handover_requires_client:
      '{{trackingCode}} is canceled or is a pickup, so only its client can take it.',
    handover_mixed_clients:
      'The boxes are of several clients: {{trackingCode}} is of {{clientName}}. Hand over one client at a time.',
    handover_already_voided: 'This handover is already voided.',
    shipment_handed_over:
      '{{trackingCode}} was handed over at the warehouse. Void that handover first.',
  },
};
