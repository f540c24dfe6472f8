import {expect, test} from 'vitest';
import {isSameBuilding} from './isSameBuilding.ts';

const LAS_LOMAS = 'Urb. Las Lomas, Calle 31 A-17, San Juan';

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
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 31 A17, San Juan'],
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 31 A 17, San Juan'],
  [LAS_LOMAS, 'Urb. Las Lomas, C/ 31 A-17, San Juan'],
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 31 A-17, San Juan, PR'],
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 31 A-17, San Juan, PR 00911'],
  [LAS_LOMAS, 'urb las lomas calle 31 a17 apto 2 san juan pr'],
  [LAS_LOMAS, 'A17 Calle 31, Las Lomas, Río Piedras'],
  ['5 Gregory Drive, South Burlington, VT', '5 gregory dr south burlington vt'],
  ['12 US Highway Route 9', '12 US-9'],
  ['254 Calle Luna, San Juan', 'Calle Luna #254'],
])('%s and %s are in one building', (first, second) => {
  expect(isSameBuilding(buildAddress(first), buildAddress(second), 'US')).toBe(
    true,
  );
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
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 31 B-17, San Juan'],
  [LAS_LOMAS, 'Urb. Las Lomas, Calle 32 A-17, San Juan'],
  [LAS_LOMAS, 'Urb. Villa Nevárez, Calle 31 A-17, San Juan'],
  [LAS_LOMAS, 'Calle 31 A-17, San Juan'],
  ['HC 2 Box 5012, Utuado', 'HC 2 Box 7340, Utuado'],
  ['5 N Union St', '5 S Union St'],
  ['5 Union St', '5 Union Ave'],
  ['12 Pine St', '12 Vine St'],
  ['12 Main St, Barre', '12 Main St, Berlin'],
  ['12 Main St, Bldg A', '12 Main St, Bldg B'],
  ['Carr. 2 Km 14.4', 'Carr. 2 Km 20.1'],
  ['12 US Highway Route 9', '12 US Highway Route 7'],
])('%s and %s are two buildings', (first, second) => {
  expect(isSameBuilding(buildAddress(first), buildAddress(second), 'US')).toBe(
    false,
  );
});

test('one street address in two postal codes is two buildings', () => {
  expect(
    isSameBuilding(
      buildAddress('1 Calle Sol', '00901'),
      buildAddress('1 Calle Sol', '00730'),
      'US',
    ),
  ).toBe(false);
});
