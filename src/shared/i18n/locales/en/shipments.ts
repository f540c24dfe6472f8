export const shipments = {
  shipmentField: {
    trackingCode: 'Tracking code',
    recipientName: 'Recipient',
    phone: 'Phone',
    addressText: 'Address',
    postalCode: 'Postal code',
    weightLb: 'Weight (lb)',
    volumeFt3: 'Volume (ft³)',
    boxCount: 'Boxes',
    notes: 'Notes',
  },
  shipmentType: {
    delivery: 'Delivery',
    pickup: 'Pickup',
  },
  shipmentState: {
    manifested: 'Manifested',
    received: 'Received',
    routed: 'Routed',
    loaded: 'Loaded',
    out: 'Out',
    delivered: 'Delivered',
    failed: 'Failed',
    returned: 'Returned',
    picked: 'Picked up',
    canceled: 'Canceled',
  },
  precision: {
    exact: 'Exact',
    street: 'Street',
    manual: 'Manual',
    area: 'Area',
    approximate: 'Approximate',
    none: 'No location',
  },
  shipment: {
    noZone: 'No zone',
    boxOfTotal: 'Box {{number}} of {{total}}',
  },
  shipmentList: {
    allStates: 'All',
    emptyTitle: 'No shipments here',
    emptyMessage: "Import a client's file to add shipments.",
  },
  errors: {
    code_in_use: 'Another shipment already uses the code {{code}}.',
    invalid_shipment_state:
      'Shipment {{trackingCode}} has changed and no longer allows this.',
  },
};
