export const imports = {
  import: {
    title: 'Import shipments',
    chooseClient: 'Choose a client',
    chooseFile: 'Choose a file',
    explanationTitle: 'You review it first',
    explanation:
      'Each row needs a tracking code and an address. Nothing is saved until you have seen the result.',
  },
  importReview: {
    title: 'Review import',
    valid_one: 'valid',
    valid_other: 'valid',
    invalid_one: 'invalid',
    invalid_other: 'invalid',
    rows_one: '{{count}} row',
    rows_other: '{{count}} rows',
    invalidRows: 'Rows with errors',
    validRows: 'Valid rows',
    nothingSaved: 'Nothing is saved yet',
    row: 'Row {{row}}',
    skipInvalid: 'Skip invalid rows',
    saveValid: 'Save valid rows',
    saved_one: '{{count}} shipment saved',
    saved_other: '{{count}} shipments saved',
    discard: 'Discard import',
    discardMessage: 'No shipment from this file will be saved.',
    rowErrors: {
      duplicate_in_file: 'Row {{firstRow}} has the same tracking code.',
      already_imported: 'A shipment already has this tracking code.',
    },
  },
  errors: {
    import_not_in_review: 'This import was already saved or discarded.',
    too_many_rows:
      'The file has more than {{limit}} rows. Split it and import each part.',
    file_empty: 'The file has no rows.',
    file_unclosed_quote:
      'Row {{row}} opens a quotation mark and does not close it.',
    import_has_errors: 'Some rows still have errors.',
  },
};
