export const doorstep = {
  partialDelivery: {
    delivered: '{{count, number}} of {{total, number}} boxes delivered',
    undeliveredBox: 'Not delivered: {{code}} ({{reason, failureReason}})',
    remainder_one: '{{count, number}} box continues as {{trackingCode}}.',
    remainder_other: '{{count, number}} boxes continue as {{trackingCode}}.',
    remainderOf: 'Remainder of {{trackingCode}}',
    open: 'Open {{trackingCode}}',
    boxes: 'Boxes · {{count, number}} of {{total, number}}',
    returns: '{{reason, failureReason}} · returns to the warehouse',
    reasonQuestion: 'Why is this box not delivered?',
    save: 'Deliver {{count, number}} of {{total, number}} boxes',
  },
  doorScan: {
    start: 'Scan',
    stop: 'Stop scanning',
    findStop: 'Scan a box',
    status: {
      scanned: 'Scanned',
      unreadable: 'Ticked by hand',
      awaiting_scan: 'Scan its label',
    },
    tickByHand: 'Unreadable label: deliver it',
    scannedBoxes: 'Scanned: {{codes}}',
    unreadableBoxes: 'Ticked by hand: {{codes}}',
    wrongStop: 'Wrong box: {{code}} is for stop {{seq}}',
    wrongRoute:
      'Wrong box: {{code}} is for stop {{seq}} of route {{routeNumber}}',
    unknown: '{{code}} is not on your route',
    repeated: 'That box is already scanned',
    sharedCode:
      '{{code}} is the code of the whole shipment. Scan the label of each box.',
    notDeparted: '{{code}} is for stop {{seq}}, which has not departed',
  },
  building: {
    otherStops_one: '{{count, number}} more stop in this building',
    otherStops_other: '{{count, number}} more stops in this building',
    add: 'Add others in this building ({{count, number}})',
    title: 'Also in this building',
    selectAll: 'Select all',
    leftAtDoor: 'Left at the door',
  },
  proofUndo: {
    openProof: 'View proof or undo',
    action: 'Undo',
    title: 'Undo this proof?',
    message:
      'The proof is voided and the stop is pending again. If the office has acted on it, a manager decides.',
    confirm: 'Undo the proof',
    confirmAll: 'Undo all {{count, number}} saved together',
    done: 'Undo saved',
    noProofTitle: 'No proof on this phone',
    noProofMessage:
      'The office completed this stop, or its proof needs a connection to load.',
    status: {
      undone: 'Undone by the driver',
      requested: 'Undo requested',
      declined: 'Undo declined',
    },
  },
};
