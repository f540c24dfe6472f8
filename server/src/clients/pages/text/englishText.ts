import {CLIENT_STATUS_LABELS, SHIPMENT_VOCABULARY} from '@tramo/domain';

export const ENGLISH_TEXT = {
  ...SHIPMENT_VOCABULARY.en,
  status: {...CLIENT_STATUS_LABELS.en, rescheduled: 'Rescheduled'},
  otherLanguage: 'Español',
  today: 'Today',
  yesterday: 'Yesterday',
  history: 'History',
  show: 'Show',
  showEarlier: 'Show earlier ones',
  errorTitle: 'That did not work',
  backToPortal: 'Back to the portal',
  formatBetween: (start: string, end: string) => `between ${start} and ${end}`,
  formatAfter: (time: string) => `after ${time}`,
  formatBefore: (time: string) => `before ${time}`,
  formatBoxes: (count: number) => `${count} ${count === 1 ? 'box' : 'boxes'}`,
  tracking: {
    sender: {delivery: 'Shipment from', pickup: 'Pickup for'},
    arrivesToday: {delivery: 'Arrives today', pickup: 'Pickup today'},
    formatStopsAhead: (driver: string, count: number) =>
      count === 0
        ? `Yours is ${driver}'s next stop`
        : `${driver} has ${count} ${count === 1 ? 'stop' : 'stops'} before yours`,
    formatSchedule: (date: string) => `Scheduled for ${date}`,
    formatAmountDue: (amount: string) => `Have ${amount} ready`,
    amountHint: 'You pay when the driver arrives.',
    formatDestination: (boxes: string, postalCode: string) =>
      `${boxes} for ${postalCode}`,
    formatDeliveredPart: (count: number, total: number) =>
      `${count} of ${total} boxes delivered`,
    formatCall: (company: string) => `Call ${company}`,
    formatUpdate: (time: string) => `Updated at ${time}`,
    followRemainder: 'Track the other boxes',
    leftAtDoor: 'Left at the door',
    photo: 'Where the package was left',
    hints: {
      delayed:
        'We could not make it as planned, and will schedule another visit.',
      attempt_failed: 'We could not complete the visit, and will try again.',
      on_hold: 'Contact us or the shop to arrange what happens next.',
      returning: 'Contact the shop about your order.',
      returned_to_sender: 'Contact the shop about your order.',
      lost: 'We are sorry. Contact the shop about your order.',
      canceled: 'Contact the shop about your order.',
    },
    unknownLinkTitle: 'This link is not active',
    unknownLinkMessage:
      'It is incomplete, has expired or was replaced. Ask the shop or the courier for a new one.',
  },
  tabs: {
    shipments: 'Shipments',
    proofs: 'Proofs',
    uploads: 'Upload a file',
    manifests: 'Receiving',
    invoices: 'Pre-invoices',
    account: 'Account',
  },
  account: {
    portal: 'Client portal',
    signIn: 'Sign in',
    signOut: 'Sign out',
    email: 'Email',
    password: 'Password',
    forgotPassword: 'Forgot your password? Ask your courier for a new one.',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    repeatedPassword: 'Repeat the new password',
    passwordMismatch: 'The two new passwords are different.',
    passwordChanged: 'Password changed',
  },
  shipments: {
    searchLabel: 'Code, name, phone or address',
    search: 'Search',
    dateFrom: 'From',
    dateTo: 'To',
    all: 'All',
    export: 'Export to Excel',
    empty: 'No shipment matches. Try other dates or another search.',
    tooManyToCount: 'There are too many shipments to count. Choose fewer days.',
    details: 'Details',
    collectedAmount: 'Amount collected',
    downloadPdf: 'Download PDF',
    trackingPage: "Open the recipient's page",
    formatRemainder: (code: string) => `Undelivered boxes: ${code}`,
    formatOriginal: (code: string) => `Original order: ${code}`,
  },
  proofs: {
    subtitle:
      "A day's deliveries, pickups, failed attempts and handovers, one PDF each.",
    date: 'Day',
    formatDownload: (count: string) => `Download all (${count})`,
    formatFirstRows: (count: number) => `The first ${count}`,
    handover: 'At the warehouse',
    empty: 'There is no proof for this day. Choose another.',
  },
  invoices: {
    total: 'Total',
    formatPayment: (date: string) => `Paid on ${date}`,
    collected: 'Collected for you',
    empty: 'Your pre-invoices will appear here when your courier closes them.',
  },
  manifests: {
    lastDate: 'Two weeks up to',
    enteredByHand: 'Orders without a file',
    report: 'Receiving report',
    formatProgress: (count: string, total: string) =>
      `Boxes received: ${count} of ${total}`,
    complete: 'Complete',
    formatShortage: (count: string) => `${count} not received`,
    expected: 'Boxes expected',
    received: 'Received',
    missing: 'Not received',
    extra: 'Arrived that day on no manifest',
    allReceived: 'Every box arrived',
    formatBox: (number: number, total: number) => `Box ${number} of ${total}`,
    empty: 'There is no manifest in these two weeks.',
  },
  uploads: {
    subtitle:
      'Your courier reviews the file before any shipment is saved. Each row needs an address.',
    file: 'Excel, CSV or JSON file',
    serviceDate: 'Date when blank',
    defaultType: 'Type when blank',
    sheet: 'Sheet',
    send: 'Send the file',
    template: 'Download a template',
    listTitle: 'Your files',
    state: {review: 'In review', saved: 'Saved', discarded: 'Not saved'},
    stateHint: {
      review:
        'Your courier has the file. Come back here to see what was saved.',
      saved: 'Your courier has reviewed the file.',
      discarded:
        'Your courier discarded the file, or did not review it within a week.',
    },
    partlySaved: 'Partly saved',
    rowCount: 'Rows',
    savedCount: 'Saved',
    unsavedCount: 'Not saved',
    undoneCount: 'Removed afterwards',
    unsavedRows: 'Rows that were not saved',
    formatRow: (number: number) => `Row ${number}`,
    otherFields: {
      lat: 'Latitude',
      lng: 'Longitude',
      barcodes: 'Box barcodes',
      instruction: 'Instruction',
      zone: 'Zone',
    },
    missingValue: 'missing',
    invalidValue: 'not valid',
    reasons: {
      duplicate_in_file: 'An earlier row has the same code',
      already_imported: 'You had already sent this shipment',
      shipment_differs: 'You had already sent this code with other details',
      code_in_use: 'This code is not available',
      misaligned_row: 'The row has more cells than the header',
      canceled: 'The order is canceled',
      refunded: 'The order is refunded',
      foreign: 'It goes to another country',
      dropped: 'Your courier left it out',
    },
  },
  errors: {
    internal_error: 'Something failed on our side. Try again in a moment.',
    not_found: 'This page does not exist.',
    invalid_request:
      'Something is missing or not valid. Check it and try again.',
    forbidden:
      'This form did not come from the portal. Open the portal and try again.',
    too_many_requests:
      'There are too many requests. Wait a minute and try again.',
    invalid_credentials: 'The email or the password is incorrect.',
    incorrect_password: 'This is not your current password.',
    account_disabled: 'This account is disabled. Contact your courier.',
    app_account:
      'This portal is for clients. Your account signs in to the Tramo app.',
    too_many_attempts:
      'Too many failed attempts. Try later, or ask your courier for a new password.',
    export_too_large:
      'An export holds up to {limit} shipments. Choose fewer days.',
    too_many_open_imports:
      'Too many files are waiting for review. Contact your courier.',
    file_too_large:
      'The file is larger than {limit} MB. Split it and send each part.',
    too_many_rows:
      'The file has more than {limit} rows. Split it and send each part.',
    too_many_columns:
      'The file has more than {limit} columns. Remove the ones you do not need.',
    too_many_boxes_in_file:
      'The file has more than {limit} boxes. Check the boxes column, or split the file.',
    workbook_too_large:
      'The workbook holds more than {limit} MB of data. Send only the sheet of shipments.',
    too_much_text:
      'The file holds more than {limit} MB of text. Split it and send each part.',
    file_empty: 'The file has no rows.',
    file_corrupt: 'The file is damaged or incomplete. Export it again.',
    file_password_protected:
      'The file is protected by a password. Send a copy without one.',
    file_unsupported:
      'This is not an Excel, CSV or JSON file. Save it as .xlsx.',
    file_invalid_json: 'The file is not valid JSON. Export it again.',
    file_unclosed_quote:
      'A cell starts with a quotation mark and does not end with one.',
    file_several_sheets:
      'The file has several sheets with data. Choose the file again, and one of its sheets.',
  },
};
