import { cleanup, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { runTeardown } from './teardown';

configure({ asyncUtilTimeout: 20_000 });

let consoleMessages = [];

beforeEach(() => {
  // The app runs on real I/O and timers, so React updates outside `act` and tests wait for results.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  console.error = (...args) => consoleMessages.push(format(...args));
  console.warn = console.error;
});

afterEach(async () => {
  cleanup();
  await runTeardown();
  // Any console warning or error fails the test.
  expect(consoleMessages).toEqual([]);
});
