import {expect, test} from 'vitest';
import {ROLES} from '../index.ts';
import {canReceiveChange} from './changeMessage.ts';

test.for([
  ['settings_changed', ['admin', 'manager', 'dispatcher', 'driver']],
  ['shipments_changed', ['admin', 'manager', 'dispatcher']],
  ['settlements_changed', ['admin', 'manager']],
])('%s reaches only %j', ([type, expectedRoles]) => {
  expect(
    ROLES.filter(role => canReceiveChange({id: 'user', role}, {type})),
  ).toEqual(expectedRoles);
});

test('a closed settlement reaches its own driver, and no other', () => {
  const message = {type: 'settlements_changed', partyId: 'diego'};

  expect(
    ['diego', 'elena'].filter(id =>
      canReceiveChange({id, role: 'driver'}, message),
    ),
  ).toEqual(['diego']);
});
