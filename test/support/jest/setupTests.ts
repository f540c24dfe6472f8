import {format} from 'node:util';
import {configure} from '@testing-library/react-native';

/** The drawer and sheet libraries give these warnings only under Jest. */
const LIBRARY_WARNINGS = [
  /^InteractionManager has been deprecated/,
  /^Couldn't find the scrollable node handle id/,
];

configure({asyncUtilTimeout: 20_000});

// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 4;
// The preset's version is a mock that records each of the React scheduler's calls.
performance.now = Date.now;

const consoleMessages = [];
console.warn = console.error = (...values) =>
  consoleMessages.push(format(...values));

// Responses from a real server update the screens between a test's steps, outside any act() scope.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  const unexpectedMessages = consoleMessages
    .splice(0)
    .filter(
      message => !LIBRARY_WARNINGS.some(pattern => pattern.test(message)),
    );
  expect(unexpectedMessages).toEqual([]);
});

// A Reanimated animation keeps requesting frames after its view unmounts, which keeps the worker from exiting.
afterAll(() => {
  globalThis.requestAnimationFrame = () => 0;
});
