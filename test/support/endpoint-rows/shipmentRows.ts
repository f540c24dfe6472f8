import {DESTINATION, readManifestFixture} from '../builders.ts';
import {MANAGERS, OFFICE, OFFICE_AND_KEY} from './roles.ts';

const ADDRESS = {addressText: '254 Calle Luna'};

export const SHIPMENT_ROWS = [
  ['GET /import-template', OFFICE],
  ['GET /imports', OFFICE],
  [
    'POST /imports',
    OFFICE,
    {clientId: '{client}'},
    readManifestFixture('clean.csv'),
  ],
  ['GET /imports/{batch}', OFFICE],
  ['PATCH /imports/{batch}', OFFICE],
  ['GET /imports/{batch}/rows', OFFICE],
  ['GET /imports/{batch}/rows/1', OFFICE],
  ['GET /imports/{batch}/doubtful-pins', OFFICE],
  ['PUT /imports/{batch}/rows/1/location', OFFICE, DESTINATION],
  ['PATCH /imports/{batch}/rows/1', OFFICE],
  [
    'PUT /imports/{batch}/column-mapping',
    OFFICE,
    {
      columnMapping: [
        'trackingCode',
        null,
        null,
        'addressText',
        null,
        null,
        null,
        null,
      ],
    },
  ],
  ['PUT /imports/{batch}/code-prefix', OFFICE, {codePrefix: 'AC-'}],
  ['POST /imports/{batch}/save', OFFICE],
  ['GET /imports/{batch}/shipment-counts', OFFICE],
  ['POST /imports/{batch}/move', OFFICE, {clientId: '{client}'}],
  ['POST /imports/{batch}/undo', OFFICE],
  ['POST /imports/{batch}/discard', OFFICE],

  ['GET /dashboard', OFFICE],
  ['GET /shipments', OFFICE_AND_KEY],
  ['GET /shipment-count', OFFICE],
  ['GET /shipment-export', OFFICE],
  [
    'POST /shipments',
    OFFICE_AND_KEY,
    {
      ...ADDRESS,
      trackingCode: '{unique}',
      clientId: '{client}',
      instructionId: '{instruction}',
      zoneId: '{zone}',
    },
  ],
  ['GET /shipments/{shipment}', OFFICE_AND_KEY],
  [
    'PATCH /shipments/{shipment}',
    OFFICE_AND_KEY,
    {clientId: '{client}', instructionId: '{instruction}', zoneId: '{zone}'},
  ],
  ['POST /shipments/{shipment}/replace-tracking-link', OFFICE],
  ['POST /shipments/{shipment}/restore', OFFICE],
  ['GET /doubtful-pins', OFFICE],
  ['GET /address-coverage', OFFICE],
  ['PUT /shipments/{shipment}/location', OFFICE, DESTINATION],
  ['GET /shipments/{shipment}/proof-position', OFFICE],
  ['POST /shipments/{pickup}/delivery', OFFICE, ADDRESS],

  ['POST /receiving/scans', OFFICE, {code: '{barcode}'}],
  [
    'POST /receiving/unmanifested-packages',
    OFFICE,
    {
      ...ADDRESS,
      scannedCode: '{unique}',
      trackingCode: '{unique}',
      clientId: '{client}',
    },
  ],
  ['GET /receiving/progress', OFFICE],
  ['GET /receiving/summary', OFFICE],
  ['POST /labels', OFFICE, {boxIds: ['{box}']}],
  ['POST /labels/zpl', OFFICE, {boxIds: ['{box}'], dpi: 203}],
  ['POST /labels/printed', OFFICE, {boxIds: ['{box}']}],
  ['GET /boxes', OFFICE],
  ['PATCH /boxes/{box}', OFFICE, {labelPrinted: true}],
  ['POST /boxes/{box}/undo-receipt', OFFICE],
  ['POST /boxes/{box}/write-off', MANAGERS],
];
