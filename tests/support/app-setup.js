// The mocks that native libraries need under Jest.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

// Acceptance checks wait for a real server.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// The preset's mock records each call, and React reads this clock for every component.
performance.now = Date.now;

// react-native-toast-notifications 3.4.0 renders React Native's deprecated SafeAreaView.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) warn(message, ...details);
};
