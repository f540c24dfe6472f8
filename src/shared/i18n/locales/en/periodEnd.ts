export const periodEnd = {
  closeAll: {
    open: 'Close all',
    title_one: 'Close {{count, number}} settlement?',
    title_other: 'Close {{count, number}} settlements?',
    message:
      'Each closes at the total shown, and cannot be changed or reopened afterwards.',
    confirm_one: 'Close {{count, number}} settlement',
    confirm_other: 'Close {{count, number}} settlements',
    progress: 'Closing {{position, number}} of {{total, number}}',
    noneReadyTitle: 'None is ready to close',
    noneReadyMessage:
      'Open each one to fix it, or to close it with its warning.',
    flagged: 'These stay open',
    resultTitle_one: '{{count, number}} settlement closed',
    resultTitle_other: '{{count, number}} settlements closed',
    done: 'Done',
  },
  periodExport: {
    title: 'Export for the accountant',
    message:
      'One workbook with the closed settlements that end in the period, and their lines.',
  },
  paymentStatus: {
    all: 'All',
    paid: 'Paid',
    unpaid: 'Unpaid',
    paidOn: 'Marked on {{date}}',
    unpaidHint: 'Turn it on once the payment is made.',
    nonePendingTitle: 'Nothing is unpaid',
    nonePendingMessage:
      'A closed settlement stays here until you mark it paid.',
  },
  payEstimate: {
    title: 'This period so far',
    badge: 'Estimate',
    hint: 'Before adjustments. It can change until the office closes your settlement.',
  },
  billingDetails: {
    title: 'Billing details',
    purpose: {
      company:
        'Printed on pre-invoices and driver statements. Closed ones do not change.',
      client:
        'Printed on this client’s pre-invoices. Closed ones do not change.',
    },
    field: {
      legalName: 'Legal name',
      address: 'Address',
      taxNumber: 'Tax number',
      phone: 'Phone',
      email: 'Email',
      terms: 'Payment terms',
    },
  },
  errors: {
    settlement_has_warnings: 'It has a new warning. Open it to check.',
    settlement_not_closed: 'Close the settlement before you mark it paid.',
    too_many_settlements:
      'A workbook holds at most {{limit, number}} settlements. Choose a shorter period.',
  },
};
