import {PAYMENT_METHOD_TEXT} from '@tramo/domain';

export const cash = {
  payment: {
    method: PAYMENT_METHOD_TEXT.en,
    methodMissing: 'Choose how it was paid.',
    otherAmount: 'Another amount',
    fullAmount: 'Full amount',
    amount: 'Amount paid',
    amountHint: 'Enter 0 if nothing was paid.',
    amountInvalid: 'Enter an amount with at most 2 decimals.',
    note: 'Why the amount differs',
    none: 'No payment',
    due: '{{amount}} due',
    collected: 'Collected: {{amount}}',
    returned: 'The money was returned.',
    correctedTo: 'Corrected to {{payment}}',
    corrected: 'Payment corrected',
    correctionMessage:
      "Enter what was really paid. The driver's balance and the client's settlement follow it.",
    count_one: '{{count, number}} payment',
    count_other: '{{count, number}} payments',
    routeCount_one: '{{count, number}} payment on this route',
    routeCount_other: '{{count, number}} payments on this route',
    undoMessage:
      'Money was collected, so the office decides. The stop stays finished, and the payment stays recorded until then.',
    undoAction: 'Ask the office',
    undoRequested: 'Saved for the office to decide',
  },
  refund: {
    question: 'Was the money returned?',
    missing: 'Choose what happened to the money.',
    driver: {
      label: 'Returned by the driver, or never collected',
      description: "It leaves the driver's balance, and is due again.",
    },
    office: {
      label: 'Returned by the office',
      description: "No driver's balance changes, and it is due again.",
    },
    nobody: {
      label: 'Not returned',
      description: 'The payment stands, and is not collected again.',
    },
  },
  cash: {
    money: 'Money',
    carried: '{{amount}} to hand in',
    toHandIn: 'Cash and checks to hand in',
    electronic: 'Paid by mobile or card',
    negativeBalance:
      'More was handed in than collected. It counts toward the next payments.',
    withDrivers: 'With drivers',
    showAllDrivers: 'Show all drivers',
    entries: 'Transactions',
    entry: {
      collection: 'Payment',
      refund: 'Payment reversal',
      deposit: 'Deposit',
      deposit_reversal: 'Deposit reversal',
      deduction: 'Deducted from pay',
    },
    reversed: 'Reversed',
    counter: 'Counter',
    recordedBy: 'Recorded by {{name}}',
    emptyTitle: 'No payments',
    emptyMessage: 'Money collected on delivery shows up here.',
  },
  deposit: {
    action: 'Record a deposit',
    message: 'Count the cash and checks that {{driverName}} hands in.',
    amount: 'Handed in',
    all: 'All of it: {{amount}}',
    short: {
      title: '{{amount}} short',
      message: 'It stays on the balance of {{driverName}}.',
    },
    over: {
      title: '{{amount}} over',
      message:
        'It is credited to {{driverName}}, whose phone may still have payments to upload.',
    },
    done: 'Deposit recorded',
  },
  cashReversal: {
    deposit: {
      title: 'Reverse this deposit?',
      message:
        "{{amount}} goes back on the driver's balance. Both transactions stay in the history.",
      action: 'Reverse the deposit',
    },
    collection: {
      title: 'Was this payment returned?',
      message:
        "{{amount}} is taken off the client's collections. Both transactions stay in the history.",
      action: 'Record a refund',
    },
  },
  shortage: {
    title: '{{amount}} not handed in',
    message:
      "If you deduct it, it leaves the driver's balance when this settlement closes.",
    deduct: 'Deduct {{amount}}',
  },
  collections: {
    title: 'Collected on delivery',
    net: {client: 'Net due to the client', company: 'Net due from the client'},
  },
  errors: {
    cash_entry_not_reversible:
      'This transaction is already reversed, or cannot be.',
    cash_deduction_too_large:
      'The cash deduction is more than the driver owes now. Delete it from the adjustments, and deduct again.',
    settlement_collections_changed:
      'The collections have changed. Check them, and close again.',
    payment_not_in_handover:
      'A payment is for a shipment that this recipient is not taking.',
  },
};
