import {expect, test} from 'vitest';
import {describeError} from './script.ts';

test('a rejection that is no Error is described by its properties', () => {
  expect(describeError({code: 'ENOSPC'})).toBe("{ code: 'ENOSPC' }");
});
