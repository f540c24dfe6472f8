import {MANAGERS, OFFICE} from './roles.ts';

export const INVENTORY_ROWS = [
  ['POST /shipments/{shipment}/hold-for-client', OFFICE],
  ['POST /shipments/{shipment}/release-hold', OFFICE],
  ['GET /inventory', OFFICE],
  ['GET /inventory/summary', OFFICE],
  ['GET /inventory-export', OFFICE],
  ['GET /inventory-count', OFFICE],
  ['GET /inventory-count/differences', OFFICE, {type: 'missing'}],
  ['POST /inventory-count/scans', OFFICE, {code: 'SHELF-1'}],
  ['DELETE /inventory-count/scans/{countScan}', OFFICE],
  ['DELETE /inventory-count', OFFICE],
  ['POST /boxes/{box}/report-missing', OFFICE],
  ['POST /handover-scans', OFFICE, {code: '{barcode}'}],
  [
    'POST /handovers',
    OFFICE,
    {
      recipientType: 'client',
      boxIds: ['{box}'],
      receiverName: 'R',
      signatureUrl: '/media/{signature}',
    },
  ],
  ['GET /shipments/{shipment}/handovers', OFFICE],
  ['GET /handovers/{handover}/pdf', OFFICE],
  ['POST /handovers/{handover}/void', MANAGERS, {reason: 'Wrong parcel'}],
];
