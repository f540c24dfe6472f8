export const importRepairs = {
  rowConflict: {
    shipmentValue: 'Saved: {{value}}',
    rowValue: 'This file: {{value}}',
    update: 'Update the shipment',
    cannotUpdate: 'The shipment has moved on, so this file cannot update it.',
    saveAsNew: 'Save as new',
    skip: 'Skip',
    updatesShipment: 'Updates a saved shipment',
    chooseAgain: 'Choose again',
  },
  rowDrop: {drop: 'Leave out row {{row}}'},
  codePrefix: {
    label: 'Code prefix',
    hint: 'For a client whose order numbers repeat those of another. Its own labels still scan.',
    offerTitle: 'Another client uses the same codes',
    offerMessage:
      'A prefix keeps the orders of {{clientName}} apart. If this file was saved under {{ownerName}} by mistake, move that import instead.',
    add: 'Add a prefix',
    sheetTitle: 'Prefix for {{clientName}}',
    sheetMessage:
      "It applies to this file and to the client's next shipments. Its own labels still scan.",
    example: '{{code}} becomes {{prefixedCode}}',
    confirm: 'Use this prefix',
  },
  scanChoice: {
    whichClient: 'Which client is this box from?',
    whichShipment: 'Who is this box for?',
  },
  savedImport: {
    undo: 'Undo import',
    undoMessage_one:
      '{{count, number}} shipment is deleted, and its code is free again.',
    undoMessage_other:
      '{{count, number}} shipments are deleted, and their codes are free again.',
    undoKept_one: '{{count, number}} was scanned or routed, and stays.',
    undoKept_other: '{{count, number}} were scanned or routed, and stay.',
    nothingToUndo: 'Every shipment was scanned or routed, so none is deleted.',
    undone: 'Undone',
    undoneCount_one: 'Import undone: {{count, number}} shipment deleted',
    undoneCount_other: 'Import undone: {{count, number}} shipments deleted',
    move: 'Move to another client',
    moveMessage_one:
      '{{count, number}} shipment moves, and is billed to the client that you choose.',
    moveMessage_other:
      '{{count, number}} shipments move, and are billed to the client that you choose.',
    moveKept_one: '{{count, number}} is already settled, and stays.',
    moveKept_other: '{{count, number}} are already settled, and stay.',
    nothingToMove: 'Every shipment is already settled, so none can move.',
    confirmMove: 'Move shipments',
    moved_one: '{{count, number}} shipment moved to {{clientName}}',
    moved_other: '{{count, number}} shipments moved to {{clientName}}',
  },
  errors: {
    ambiguous_code: 'Several open shipments have the code {{code}}.',
    code_prefix_in_use: '{{name}} already has this prefix.',
    import_not_saved: 'This import was not saved.',
  },
};
