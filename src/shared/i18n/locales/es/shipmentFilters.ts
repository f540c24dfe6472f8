import type * as en from '../en/shipmentFilters';

export const shipmentFilters: typeof en.shipmentFilters = {
  shipmentFilters: {
    countAbove: 'Más de {{limit, number}} envíos',
    location: 'Ubicación',
    doubtfulLocation: 'Ubicación dudosa',
    doubtfulLocationHint:
      'Sin pin, o con uno que puede estar lejos de la puerta',
  },
};
