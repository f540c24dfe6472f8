export const warehouse = {
  scan: {
    placeholder: 'Scan or type a code',
    openCamera: 'Scan with the camera',
    closeCamera: 'Close the camera',
    torch: 'Flashlight',
    aim: 'Point at the barcode',
    cameraUnavailable: 'The camera is not available',
    cameraUnavailableMessage:
      'You can still type codes or use a handheld scanner.',
    muteSound: 'Turn sound off',
    unmuteSound: 'Turn sound on',
    unknownCode: 'Unknown code',
    rejected: 'Not accepted',
  },
  receiving: {
    outcomes: {
      received: 'Box received',
      already_received: 'Already received',
      confirmation_required: 'Is this the box?',
      set_aside: 'Set this box aside',
    },
    zone: 'Zone',
    confirmBox: 'Yes, receive it',
    reprint: 'Reprint',
    progress: 'of {{total}} boxes received',
    remaining_one: '{{count}} left',
    remaining_other: '{{count}} left',
    recentScans: 'Recent scans',
    notReceived: 'Not received',
    emptyTitle: 'Ready to scan',
    emptyMessage:
      'Scan each box as it arrives. Its zone shows here and its label prints.',
  },
  loadAudit: {
    title: 'Load audit',
    placeholder: 'Scan the next box',
    outcomes: {
      loaded: 'Loaded for stop',
      already_loaded: 'Already loaded for stop',
    },
    progress: '{{loaded}} of {{total}}',
    loaded: 'loaded',
    missing_one: '{{count}} missing',
    missing_other: '{{count}} missing',
    complete: 'Complete',
    missingBoxes: 'Missing boxes',
    lastStopFirst: 'Last stop first',
    dispatchBlocked_one: 'Dispatch · {{count}} box missing',
    dispatchBlocked_other: 'Dispatch · {{count}} boxes missing',
  },
  errors: {
    unknown_code: 'It is not on any manifest. Nothing changed.',
    box_on_other_route:
      'This box goes on route {{routeNumber}}, with {{driverName}}.',
    box_not_on_route: 'This box is not on any route.',
    box_barcode_required:
      'This shipment has {{boxCount}} boxes. Scan the label of each box.',
  },
};
