import {randomUUID} from 'node:crypto';
import {apiRouter} from '@tramo/server/app/apiRouter.ts';
import {TEST_PASSWORD} from '../../dev/sample/testLogins.ts';
import {DESTINATION, readManifestFixture, readSampleImage} from './builders.ts';

export const PUBLIC = null;
const ADMIN = ['admin'];
const MANAGERS = ['admin', 'manager'];
const OFFICE = ['admin', 'manager', 'dispatcher'];
const DRIVER = ['driver'];
const MANAGERS_AND_DRIVER = [...MANAGERS, ...DRIVER];
const EVERYONE = [...OFFICE, ...DRIVER];
const OFFICE_AND_KEY = [...OFFICE, 'apiKey'];
const EVERYONE_AND_KEY = [...EVERYONE, 'apiKey'];

const PARTY = {partyType: 'driver', partyId: '{driver}'};
const PERIOD = {periodFrom: '2099-01-01', periodTo: '2099-01-07'};
const DATES = {dateFrom: '2000-01-01', dateTo: '2099-01-07'};
const ADDRESS = {addressText: '254 Calle Luna'};

/**
 * Each row holds an endpoint, the roles that may call it, and a well-formed request.
 * `{name}` stands for that record of `createRecords`, and `{unique}` for a new UUID.
 */
const ROWS = [
  ['GET /health', PUBLIC],
  ['GET /openapi.json', PUBLIC],
  ['POST /auth/login', PUBLIC, {email: '{unique}@test.example', password: 'x'}],
  ['POST /auth/refresh', PUBLIC, {refreshToken: 'x'}],
  ['POST /auth/logout', PUBLIC, {refreshToken: 'x'}],
  [
    'POST /auth/change-password',
    EVERYONE,
    // The correct password would end the session that the other rows share.
    {currentPassword: 'incorrect', newPassword: TEST_PASSWORD},
  ],

  ['GET /auth/user', EVERYONE],
  ['GET /company', EVERYONE],
  ['PATCH /company', ADMIN],
  ['POST /company/preview', ADMIN, {timeZone: 'Europe/Madrid', maxAttempts: 2}],
  ['GET /company/billing-details', OFFICE],
  ['PATCH /company/billing-details', ADMIN],
  ['GET /company/setup', OFFICE],
  ['GET /company/public-pages', OFFICE],
  ['GET /company/regional-options', OFFICE],
  ['GET /activity', ADMIN],
  ['GET /retention', ADMIN],
  ['GET /retention/preview', ADMIN, {recipientRetentionMonths: 12}],
  ['PATCH /retention', ADMIN, {mediaRetentionMonths: 12}],
  ['POST /shipments/erase-recipient', ADMIN, {shipmentIds: ['{shipment}']}],
  ['GET /users', OFFICE],
  [
    'POST /users',
    ADMIN,
    {
      name: 'U',
      email: '{unique}@test.example',
      role: 'driver',
      password: TEST_PASSWORD,
    },
  ],
  ['GET /users/{secondDriver}', OFFICE],
  ['PATCH /users/{secondDriver}', ADMIN],
  ['GET /users/{driver}/workload', OFFICE],
  [
    'POST /users/{secondDriver}/reset-password',
    MANAGERS,
    {password: TEST_PASSWORD},
  ],
  ['DELETE /users/{secondDriver}', ADMIN],
  ['GET /clients', OFFICE],
  ['GET /clients/{client}/billing-details', OFFICE],
  ['PATCH /clients/{client}/billing-details', ADMIN],
  [
    'POST /clients',
    ADMIN,
    {name: '{unique}', defaultInstructionId: '{instruction}'},
  ],
  ['GET /clients/{client}', OFFICE],
  ['PATCH /clients/{client}', ADMIN, {defaultInstructionId: '{instruction}'}],
  ['DELETE /clients/{client}', ADMIN],
  ['GET /zones', OFFICE],
  ['POST /zones', ADMIN, {name: '{unique}', defaultDriverId: '{driver}'}],
  ['POST /zone-preview', ADMIN, {id: '{zone}', active: false}],
  ['GET /zones/{zone}', OFFICE],
  ['PATCH /zones/{zone}', ADMIN, {defaultDriverId: '{driver}'}],
  ['DELETE /zones/{zone}', ADMIN],
  ['GET /instructions', OFFICE],
  ['POST /instructions', ADMIN, {label: '{unique}'}],
  ['GET /instructions/{instruction}', OFFICE],
  ['PATCH /instructions/{instruction}', ADMIN],
  ['DELETE /instructions/{instruction}', ADMIN],
  ['GET /failure-reasons', EVERYONE],
  ['POST /failure-reasons', ADMIN, {label: '{unique}'}],
  ['GET /failure-reasons/{failureReason}', OFFICE],
  ['PATCH /failure-reasons/{failureReason}', ADMIN],
  ['DELETE /failure-reasons/{failureReason}', ADMIN],

  ['GET /api-keys', ADMIN],
  ['POST /api-keys', ADMIN, {clientId: '{client}', name: 'Web shop'}],
  ['DELETE /api-keys/{apiKey}', ADMIN],
  ['GET /webhooks', ADMIN],
  ['POST /webhooks', ADMIN, {clientId: '{client}', url: 'https://shop.test'}],
  ['POST /webhooks/{webhook}/test', ADMIN],
  ['GET /webhooks/{webhook}/deliveries', ADMIN],
  ['POST /webhook-deliveries/{webhookDelivery}/resend', ADMIN],
  ['DELETE /webhooks/{webhook}', ADMIN],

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

  ['GET /route-board', OFFICE],
  ['GET /route-board/shipments', OFFICE, {type: 'delivery'}],
  ['GET /route-board/candidates', OFFICE, {type: 'delivery'}],
  ['GET /route-board/parts', OFFICE, {type: 'delivery'}],
  ['GET /routes', EVERYONE],
  ['GET /stops', EVERYONE],
  ['GET /assigned-routes', DRIVER],
  [
    'POST /routes',
    OFFICE,
    {driverId: '{driver}', date: '2099-01-01', shipmentIds: ['{shipment}']},
  ],
  ['GET /route-plan-options', OFFICE],
  ['POST /route-plans', OFFICE, {date: '2099-01-01', driverIds: ['{driver}']}],
  ['GET /route-plans/{plan}', OFFICE],
  [
    'POST /route-plans/{plan}/stops',
    OFFICE,
    {shipmentId: '{shipment}', driverId: '{driver}'},
  ],
  ['POST /route-plans/{plan}/accept', OFFICE],
  ['GET /routes/{route}', EVERYONE],
  ['GET /routes/{route}/estimate', EVERYONE],
  ['PATCH /routes/{draft}', OFFICE, {driverId: '{driver}'}],
  ['PUT /routes/{draft}/order', OFFICE, {stopIds: ['{draftStop}']}],
  ['POST /routes/{draft}/stops', OFFICE, {shipmentIds: ['{shipment}']}],
  ['GET /routes/{draft}/load-audit', EVERYONE],
  ['POST /routes/{draft}/load-scans', EVERYONE, {code: '{barcode}'}],
  ['POST /routes/{draft}/restart-loading', OFFICE],
  ['POST /routes/{draft}/leave-behind', OFFICE, {stopId: '{draftStop}'}],
  ['POST /routes/{draft}/put-back', OFFICE, {code: '{barcode}'}],
  ['POST /routes/{draft}/unload-scans', EVERYONE, {code: '{barcode}'}],
  ['POST /routes/{draft}/dispatch', OFFICE],
  [
    'POST /routes/{draft}/move-stops',
    OFFICE,
    {stopIds: ['{draftStop}'], driverId: '{driver}'},
  ],
  ['DELETE /routes/{draft}/stops/{draftStop}', OFFICE],
  ['DELETE /routes/{draft}', OFFICE],
  [
    'POST /routes/{route}/transfer',
    OFFICE,
    {
      driverId: '{secondDriver}',
      stopIds: ['{stop}'],
      targetRouteId: '{secondRoute}',
    },
  ],
  ['POST /routes/{route}/close', OFFICE],
  ['GET /routes/{route}/notifications', OFFICE],
  ['POST /notifications/{notification}/acknowledge', DRIVER],

  [
    'POST /media',
    EVERYONE,
    {id: '{unique}'},
    {name: 'photo.jpg', bytes: readSampleImage('doorstep.jpg')},
  ],
  ['GET /media/{media}', EVERYONE_AND_KEY],
  ['GET /proofs', EVERYONE_AND_KEY],
  [
    'POST /proofs',
    DRIVER,
    {
      ...DESTINATION,
      id: '{unique}',
      stopId: '{stop}',
      kind: 'delivered',
      at: '2027-01-01T12:00:00Z',
      receiverName: 'R',
      photoUrl: '/media/{media}',
    },
  ],
  ['GET /proofs/{proof}/pdf', OFFICE_AND_KEY],
  ['POST /proofs/{proof}/accept', MANAGERS],
  ['POST /proofs/{proof}/reject', MANAGERS],
  ['POST /proofs/{proof}/void', MANAGERS, {reason: 'Wrong door'}],
  ['POST /proofs/{proof}/clear-flags', MANAGERS],
  ['POST /proofs/{proof}/undo', DRIVER],
  ['POST /proofs/{proof}/decline-undo', MANAGERS],
  ['POST /shipments/{pickup}/waive-proof', MANAGERS],
  ['POST /shipments/{shipment}/clear-payment-flag', MANAGERS],
  ['GET /review-items', OFFICE],
  ['GET /review-items/count', OFFICE],
  [
    'POST /shipments/{shipment}/office-proof',
    MANAGERS,
    {receiverName: 'R', reason: 'Phone lost'},
  ],
  ['POST /shipments/{shipment}/grant-attempt', MANAGERS],
  [
    'POST /shipments/{pickup}/correct-pickup',
    MANAGERS,
    {boxCount: 1, weightLb: 1, volumeFt3: 1},
  ],
  [
    'POST /shipments/{shipment}/reschedule',
    OFFICE,
    {serviceDate: '2099-01-01'},
  ],
  ['POST /shipments/{shipment}/cancel', OFFICE_AND_KEY, {reason: 'lost'}],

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

  ['GET /parties', MANAGERS],
  ['GET /parties/{driver}/terms', MANAGERS],
  ['PUT /parties/{driver}/terms', MANAGERS, {minimumPerShipment: '8'}],
  ['GET /parties/{driver}/quote', MANAGERS, {zoneId: '{zone}'}],
  ['GET /shipments/{shipment}/charges', MANAGERS],
  [
    'POST /shipments/{shipment}/charges',
    MANAGERS,
    {partyType: 'client', label: 'Rush', amount: '5'},
  ],
  ['DELETE /shipments/{shipment}/charges/{charge}', MANAGERS],
  ['GET /rates', MANAGERS],
  ['POST /rates', MANAGERS, {...PARTY, unit: 'lb', amount: '0.05'}],
  [
    'POST /rates/copy',
    MANAGERS,
    {...PARTY, targetPartyIds: ['{secondDriver}']},
  ],
  ['GET /rates/{rate}', MANAGERS],
  ['PATCH /rates/{rate}', MANAGERS],
  [
    'POST /rates/{rate}/versions',
    MANAGERS,
    {amount: '3', effectiveFrom: '2099-01-01'},
  ],
  ['DELETE /rates/{rate}', MANAGERS],
  ['GET /settlement-balances', MANAGERS],
  [
    'POST /settlement-balances/close',
    ADMIN,
    {...PARTY, ...PERIOD, expectedTotal: '0.00'},
  ],
  ['GET /settlement-estimate', DRIVER],
  ['GET /settlement-export', MANAGERS, {...PERIOD, periodFrom: DATES.dateFrom}],
  ['GET /settlement-preview', MANAGERS, {...PARTY, ...PERIOD}],
  ['GET /settlement-preview/stops', MANAGERS, {...PARTY, ...PERIOD}],
  ['GET /settlement-preview/pdf', MANAGERS, {...PARTY, ...PERIOD}],
  ['GET /settlement-preview/xlsx', MANAGERS, {...PARTY, ...PERIOD}],
  ['GET /settlements', MANAGERS_AND_DRIVER],
  ['GET /settlements/{statement}', MANAGERS_AND_DRIVER],
  ['GET /settlements/{statement}/stops', MANAGERS_AND_DRIVER],
  ['GET /settlements/{statement}/pdf', MANAGERS_AND_DRIVER],
  ['GET /settlements/{statement}/xlsx', MANAGERS_AND_DRIVER],
  ['PUT /settlements/{statement}/payment-status', MANAGERS, {isPaid: true}],
  ['POST /settlements', MANAGERS, {...PARTY, ...PERIOD}],
  ['PATCH /settlements/{settlement}', MANAGERS, PERIOD],
  [
    'POST /settlements/{settlement}/adjustments',
    MANAGERS,
    {desc: 'Toll', amount: '1.50'},
  ],
  ['POST /settlements/{settlement}/close', ADMIN, {expectedTotal: '0.00'}],
  ['DELETE /settlements/{settlement}/adjustments/{adjustment}', MANAGERS],
  ['DELETE /settlements/{settlement}', MANAGERS],

  ['GET /reports/performance', MANAGERS, DATES],
  ['GET /reports/performance/xlsx', MANAGERS, DATES],
  ['GET /reports/performance/shipments', MANAGERS, {...DATES, groupBy: 'zone'}],
  [
    'GET /reports/performance/failed-shipments',
    MANAGERS,
    {...DATES, reason: 'Nobody home'},
  ],

  ['GET /cash-balances', EVERYONE],
  ['GET /cash-entries', EVERYONE],
  ['POST /cash-deposits', OFFICE, {driverId: '{driver}', amount: '5.00'}],
  ['POST /cash-entries/{deposit}/reverse', MANAGERS],
  [
    'POST /proofs/{proof}/correct-payment',
    MANAGERS,
    {payment: {method: 'cash', amount: '5.00'}, reason: 'Typo'},
  ],
  ['GET /routes/{route}/money', OFFICE],
  [
    'POST /settlements/{settlement}/cash-deductions',
    MANAGERS,
    {amount: '5.00'},
  ],
  ['GET /settlements/{settlement}/collections', MANAGERS],
  ['GET /settlement-preview/collections', MANAGERS, {...PARTY, ...PERIOD}],
];

const PLACEHOLDER = /{(\w+)}/g;

function matchPath(endpoint, path) {
  return new RegExp(
    `^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(path);
}

export const ENDPOINT_TABLE = ROWS.map(([title, roles, fields = {}, file]) => {
  const [method, path] = title.split(' ');
  const {endpoint} = apiRouter.find(
    handler =>
      handler.endpoint.method === method.toLowerCase() &&
      matchPath(handler.endpoint, path),
  );
  const template = JSON.stringify({
    params: matchPath(endpoint, path).groups,
    [method === 'GET' ? 'query' : 'body']: fields,
  });

  return {
    title,
    endpoint,
    roles,
    recordNames: [...template.matchAll(PLACEHOLDER)]
      .map(([, name]) => name)
      .filter(name => name !== 'unique'),
    /** A name that `records` lacks becomes a new UUID. */
    buildRequest: (records = {}) => ({
      ...JSON.parse(
        template.replace(
          PLACEHOLDER,
          (_, name) => records[name] ?? randomUUID(),
        ),
      ),
      file,
    }),
  };
});
