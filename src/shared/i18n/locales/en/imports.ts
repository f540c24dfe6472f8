import {shipments} from './shipments';

export const imports = {
  import: {
    title: 'Import shipments',
    chooseFile: 'Choose a file',
    chooseSheet: 'Choose a sheet',
    explanation:
      'Excel, CSV or JSON, as the client sends it. Each row needs an address.',
    uploading: 'Uploading: {{percent}}%',
    reading: 'Reading rows and locating addresses',
    shareTemplate: 'Share a template',
    templateFileName: 'shipments-template.xlsx',
    recent: 'Recent imports',
    emptyTitle: 'No imports yet',
    emptyMessage:
      'Choose a client and a file. You review the rows before anything is saved.',
  },
  importField: {
    ...shipments.shipmentField,
    type: 'Type',
    lat: 'Latitude',
    lng: 'Longitude',
    barcodes: 'Box barcodes',
    instruction: 'Instruction',
    zone: 'Zone',
    lastName: 'Last name',
    houseNumber: 'House number',
    addressDetail: 'Address line 2',
    urbanization: 'Urbanization',
    city: 'City',
    state: 'State',
    weightUnit: 'Weight unit',
    weightOunces: 'Added ounces',
    phonePrefix: 'Area code',
    window: 'Time window',
    pickupFlag: 'Pickup (yes or no)',
    orderNumber: 'Order number',
    alternateName: 'Other name',
    alternatePhone: 'Other phone',
    country: 'Country',
    status: 'Order status',
    canceledFlag: 'Cancellation',
    item: 'Item of the order',
  },
  importColumns: {
    title: 'Columns',
    unnamed: 'Column {{number}}',
    ignored: 'Not used',
    missing: 'Choose a column for: {{fields}}',
    tapToChange: 'Tap a column to change it',
    remembered:
      'Your choices also apply to the next files from {{clientName}}.',
    omittedLines: 'Titles and totals left out',
    apply: 'Use these columns',
  },
  importExclusions: {
    title: 'Orders left out',
    count_one: '{{count, number}} order left out',
    count_other: '{{count, number}} orders left out',
    countLabel_one: 'left out',
    countLabel_other: 'left out',
    reason: {
      canceled: 'Canceled',
      refunded: 'Refunded',
      foreign: 'Goes to another country',
      dropped: 'Left out by hand',
    },
    reasonCount: {
      canceled_one: '{{count, number}} canceled',
      canceled_other: '{{count, number}} canceled',
      refunded_one: '{{count, number}} refunded',
      refunded_other: '{{count, number}} refunded',
      foreign_one: '{{count, number}} to another country',
      foreign_other: '{{count, number}} to other countries',
      dropped_one: '{{count, number}} left out by hand',
      dropped_other: '{{count, number}} left out by hand',
    },
    include: 'Include',
    included: 'Order included',
    emptyTitle: 'No order is left out',
    emptyMessage: 'Go back to review the file and save it.',
  },
  importRow: {
    title: 'Row {{row}}',
    apply: 'Apply correction',
    stillInvalid: 'The row still has an error.',
    misalignedTitle: 'Check every value',
    misalignedMessage:
      'An extra separator may have moved values into the wrong fields.',
    blankChoice: {
      type: 'Same as the file',
      serviceDate: 'Same as the file',
      zone: 'By address',
      instruction: "The client's default",
    },
  },
  importValidation: {
    title: 'Review import',
    valid_one: 'valid',
    valid_other: 'valid',
    invalid_one: 'invalid',
    invalid_other: 'invalid',
    rows_one: '{{count, number}} row',
    rows_other: '{{count, number}} rows',
    validRows_one: '{{count, number}} valid row',
    validRows_other: '{{count, number}} valid rows',
    resentRows:
      '{{clientName}} already sent {{count, number}} of these shipments',
    fixRows: 'Fix these rows',
    nothingSaved: 'Nothing is saved yet',
    firstErrors: 'First {{listed, number}} of {{total, number}} errors',
    editRow: 'Edit row {{row}}',
    needsMapping: 'The address column was not recognized',
    chooseColumns: 'Choose columns',
    defaultDate: 'Date when blank',
    pastDate: 'This date has passed',
    pastDateMessage: 'Shipments that keep it will not count as on time.',
    defaultType: 'Type when blank',
    located_one: '{{count, number}} of {{total, number}} located precisely',
    located_other: '{{count, number}} of {{total, number}} located precisely',
    approximateCount_one: '{{count, number}} approximate',
    approximateCount_other: '{{count, number}} approximate',
    notLocated: '{{count, number}} without a location',
    usedColumns_one: '{{count, number}} column used',
    usedColumns_other: '{{count, number}} columns used',
    ignoredColumns: 'Not used: {{headers}}',
    skipInvalid: 'Skip invalid rows',
    saveValid: 'Save valid rows',
    saved_one: '{{count, number}} shipment saved',
    saved_other: '{{count, number}} shipments saved',
    skippedRows: 'Skipped rows',
    discard: 'Discard import',
    discardMessage: 'No shipment from this file will be saved.',
    discarded: 'This import was discarded',
    missingValue: {
      trackingCode: 'The tracking code is missing.',
      addressText: 'The address is missing.',
    },
    rowErrors: {
      duplicate_in_file: 'Row {{firstRow}} has the same code.',
      already_imported: 'This client already sent this shipment.',
      shipment_differs:
        'This client already sent this code with other details.',
      code_in_use: 'A shipment of {{clientName}} already uses this code.',
      damaged_number:
        'The spreadsheet turned this into a number and may have lost digits. Type it, or ask the client to export the column as Text.',
      ambiguous_number:
        'Thousands or decimals? Remove the separator (1234) or add a zero (1.2340).',
      ambiguous_date:
        'Day or month first? Choose the date, or answer for all rows in Check the columns.',
      invalid_date: 'This is not a valid date. Choose it in the calendar.',
      invalid_time: 'Type a time such as 14:00 or 2 PM.',
      reversed_window: 'The window ends before it starts.',
      invalid_amount:
        'Type an amount such as 1250.50, with no thousands separator.',
      spreadsheet_error:
        'The formula in this cell has no result. Type the value.',
      misaligned_row: 'This row has more cells than the header.',
      invalid_characters:
        'Use a single code, without accents or special symbols.',
      invalid_postal_code: 'A ZIP code has 5 digits, or 5 + 4.',
      invalid_type: 'Must be delivery or pickup.',
      barcode_count:
        'Each box needs its own barcode. Separate them with commas.',
      far_from_depot:
        'Over {{limit, number}} km from the depot. Latitude and longitude may be swapped.',
      unknown_name: 'Your company has none with this name.',
    },
  },
  errors: {
    import_not_in_review: 'This import was already saved or discarded.',
    import_changed: 'Someone else just changed this import. Try again.',
    import_has_errors: 'Some rows still have errors.',
    too_many_rows:
      'The file has more than {{limit, number}} rows. Split it and import each part.',
    too_many_columns:
      'The file has more than {{limit, number}} columns. Remove the ones you do not need.',
    too_many_boxes_in_file:
      'The file has more than {{limit, number}} boxes. Check the boxes column, or split the file.',
    workbook_too_large:
      'The workbook holds more than {{limit, number}} MB of data. Save only the sheet of shipments.',
    file_empty: 'The file has no rows.',
    file_corrupt:
      'The file is damaged or incomplete. Ask the client to send it again.',
    file_password_protected:
      'The file is protected by a password. Ask the client for a copy without one.',
    file_unsupported:
      'This is not an Excel, CSV or JSON file. Ask the client to save it as .xlsx.',
    file_invalid_json:
      'The file is not valid JSON. Ask the client to export it again.',
    file_unclosed_quote:
      'On line {{line}}, a cell starts with a quotation mark and does not end with one.',
    file_several_sheets:
      'The file has several sheets with data. Import them one at a time.',
  },
};
