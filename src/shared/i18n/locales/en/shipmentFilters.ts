export const shipmentFilters = {
  shipmentFilters: {
    count_one: '{{count, number}} shipment',
    count_other: '{{count, number}} shipments',
    countAbove: 'More than {{limit, number}} shipments',
    location: 'Location',
    doubtfulLocation: 'Doubtful location',
    doubtfulLocationHint: 'No pin, or one that may be far from the door',
  },
};
