import { format } from 'node:util';

import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Any console warning or error fails the test that caused it.
let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  console.warn = console.error = (...values) => consoleMessages.push(format(...values));
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
