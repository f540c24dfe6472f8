export * from './barcodes.ts';
export * from './getAddressKey.ts';
export * from './shipment.ts';
export * from './shipmentEndpoints.ts';
export * from './shipmentEvent.ts';
export * from './shipmentTransitions.ts';
