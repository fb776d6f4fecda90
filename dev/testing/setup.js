const { act, configure } = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The sheet positions itself from measured layout, and its CommonJS worklets throw under Jest.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout pass, and FlashList renders no row until it has measured a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// React Native provides these globals, and its Jest preset does not.
global.requestIdleCallback = (callback) => setTimeout(() => act(callback));
global.cancelIdleCallback = (timer) => clearTimeout(timer);

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => require('@react-native-async-storage/async-storage').clear());
