import {DESTINATION, readSampleImage} from '../builders.ts';
import {
  DRIVER,
  EVERYONE,
  EVERYONE_AND_KEY,
  MANAGERS,
  OFFICE,
  OFFICE_AND_KEY,
} from './roles.ts';

export const PROOF_ROWS = [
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
];
