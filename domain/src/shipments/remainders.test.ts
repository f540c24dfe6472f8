import {expect, test} from 'vitest';
import {isRemainderHandled} from './remainders.ts';

test.for([
  ['today_moved_back', false],
  ['zone_changed', false],
  ['edited', true],
  ['received', true],
])('after the event %s, isRemainderHandled is %s', ([type, expected]) => {
  const events = [{type: 'manifested'}, {type: 'returned'}, {type}];

  expect(isRemainderHandled(events)).toBe(expected);
});
