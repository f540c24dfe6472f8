import {
  ADMIN,
  DRIVER,
  EVERYONE,
  MANAGERS,
  MANAGERS_AND_DRIVER,
  OFFICE,
} from './roles.ts';

const PARTY = {partyType: 'driver', partyId: '{driver}'};
const PERIOD = {periodFrom: '2099-01-01', periodTo: '2099-01-07'};
const DATES = {dateFrom: '2000-01-01', dateTo: '2099-01-07'};

export const BILLING_ROWS = [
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
