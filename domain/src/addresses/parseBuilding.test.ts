import {expect, test} from 'vitest';
import {parseBuilding} from './parseBuilding.ts';

function getHouseNumber(addressText) {
  return parseBuilding({addressText, postalCode: ''}, 'US').houseNumber;
}

test.each([
  ['Calle 5 #5, Ponce', '5'],
  ['Calle 5 Norte 12, Guayama', '12'],
  ['Calle A 17, Ponce', '17'],
  ['Carrera 7 # 45-10, Bogotá', '45-10'],
  ['Calle La Carrera 7, La Laguna', '7'],
  ['12 US Highway Route 9', '12'],
])('"%s" has the house number %s', (addressText, expected) => {
  expect(getHouseNumber(addressText)).toBe(expected);
});

test.each([
  'Calle Luna, San Juan',
  'Calle 31, San Juan',
  'Calle 5 Norte, Guayama',
  'Ave. 65 de Infantería, San Juan',
  'Ave. Ponce de León Pda. 22, San Juan',
  'Carr. 2 Km 14.4, Bayamón',
  'HC 2 Box 5012, Utuado',
  'HC-01 Box 5012, Utuado',
  'County Road 12, Stowe',
  'Carrera 7, Bogotá',
])('"%s" has no house number', addressText => {
  expect(getHouseNumber(addressText)).toBe('');
});
