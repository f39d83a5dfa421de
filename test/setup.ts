import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine. FlashList gets a phone-sized window and rows of one height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

configure({ asyncUtilTimeout: 15_000 });

// The app updates itself from real sockets and timers, which no `act` call can enclose.
// Tests wait for results with `findBy` and `waitFor`; the library still uses `act` for events.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Any console error or warning fails the test that printed it.
const consoleMessages = [];
for (const level of ['error', 'warn']) {
  console[level] = (...args) => consoleMessages.push(format(...args));
}
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
