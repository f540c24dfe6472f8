export const shipmentFilters = {
  shipmentFilters: {
    countAbove: 'More than {{limit, number}} shipments',
    location: 'Location',
    doubtfulLocation: 'Doubtful location',
    doubtfulLocationHint: 'No pin, or one that may be far from the door',
  },
};
