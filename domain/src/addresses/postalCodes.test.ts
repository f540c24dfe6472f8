import {expect, test} from 'vitest';
import {extractPostalCode, normalizePostalCode} from './postalCodes.ts';

test.for([
  ['901', 'US', '00901'],
  ['00901-1234', 'US', '00901'],
  ['9011234', 'US', '00901'],
  ['8001', 'ES', '08001'],
  ['1010', 'AT', '1010'],
])(
  'the postal code %s of %s is normalized to %s',
  ([text, country, expected]) => {
    expect(normalizePostalCode(text, country)).toBe(expected);
  },
);

test.for([
  ['254 Calle Luna, San Juan, PR 00901-1234', 'US', '00901'],
  ['Calle Luna 254, 00901 San Juan', 'US', '00901'],
  ['12345 Main St Houston TX 77002 USA', 'US', '77002'],
  ['Calle Hoya 2, 38500 Güímar', 'ES', '38500'],
])('"%s" in %s holds the postal code %s', ([text, country, expected]) => {
  expect(extractPostalCode(text, country).postalCode).toBe(expected);
});

test.for([
  '12345 Main St',
  'Acme, 12345 Main St',
  'HC 1 Box 12345',
  '9 Oak St Suite 10200',
])('"%s" holds no postal code', text => {
  expect(extractPostalCode(text, 'US').postalCode).toBe('');
});
