import {expect, test} from 'vitest';
import {isSameBuilding} from './isSameBuilding.ts';

function buildAddress(addressText, postalCode = '00911') {
  return {addressText, postalCode};
}

test.each([
  ['1857 Calle Loíza, Apt. 2B', '1857 CALLE LOIZA APTO 5-C'],
  ['1857 Calle Loíza #2B', '1857 Calle Loíza, 6A, San Juan, PR 00911'],
  ['1857 Calle Loíza', 'Apt 3, 1857 Calle Loíza'],
  ['Calle Loíza #1857, Apt 1', 'Calle Loíza 1857 PH-2'],
  ['350 5th Avenue, Suite #300', '350 5th Ave, 3rd floor'],
  ['Cond. El Monte, Apt 1201', 'Condominio El Monte Apt B'],
  ['Carrera 7 # 45-10, Oficina 301', 'Carrera 7 # 45-10 Piso 2'],
  ['Calle Mayor 5, 3º B', 'Calle Mayor 5, 1º izquierda'],
])('%s and %s are in one building', (first, second) => {
  expect(isSameBuilding(buildAddress(first), buildAddress(second))).toBe(true);
});

test.each([
  ['1857 Calle Loíza, Apt 2', '1859 Calle Loíza, Apt 2'],
  ['Calle Loíza #1857', 'Calle Loíza #1859'],
  ['5 de Mayo #12', '5 de Mayo #14'],
  ['Calle Mayor, 5', 'Calle Mayor, 7'],
  ['Urb. Las Lomas, Calle 5, Casa 12', 'Urb. Las Lomas, Calle 5, Casa 14'],
  ['Cond. El Monte, Torre A, Apt 1', 'Cond. El Monte, Torre B, Apt 1'],
  ['165 Ave Hostos, Torre A, Apt 1', '165 Ave Hostos, Torre B, Apt 1'],
  ['12 Unity St', '12 Intel St'],
])('%s and %s are two buildings', (first, second) => {
  expect(isSameBuilding(buildAddress(first), buildAddress(second))).toBe(false);
});

test('one street address in two postal codes is two buildings', () => {
  expect(
    isSameBuilding(
      buildAddress('1 Calle Sol', '00901'),
      buildAddress('1 Calle Sol', '00730'),
    ),
  ).toBe(false);
});
