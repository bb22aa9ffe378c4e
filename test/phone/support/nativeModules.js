// The native code that jest-expo leaves out, by each library's own mock where it ships one.
import { format } from 'node:util';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
// Only the bottom sheet uses these. Gesture Handler works without them, and they are slow to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => ({}));
jest.mock('expo-crypto', () => {
  let count = 0;
  return { randomUUID: () => `id-${(count += 1)}` };
});

// As FlashList's own jestSetup has it, which in 2.0.2 also swaps in an export that doesn't exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

// With an empty cache, a test may first have to transform all of React Native.
jest.setTimeout(240_000);

// What would be a red or yellow box on a phone fails the test.
const complaints = [];
for (const level of ['error', 'warn']) console[level] = (...parts) => complaints.push(format(...parts));
beforeEach(() => jest.clearAllMocks());
afterEach(() => expect(complaints.splice(0)).toEqual([]));
