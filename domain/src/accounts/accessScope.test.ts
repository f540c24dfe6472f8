import {expect, test} from 'vitest';
import {getAccessScope, getScopedDriverId} from './accessScope.ts';

test('refuses a role that has no access scope', () => {
  expect(() => getAccessScope({id: 'user', role: 'auditor'})).toThrow(
    expect.objectContaining({code: 'forbidden'}),
  );
});

test('refuses a scope that has no rule for the records of drivers', () => {
  expect(() => getScopedDriverId({type: 'auditor'})).toThrow(
    expect.objectContaining({code: 'forbidden'}),
  );
});
