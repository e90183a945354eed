import 'react-native-gesture-handler/jestSetup';

// Each factory runs only in a test file that imports the module.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

// React Navigation and the bottom sheet log these under Jest, whatever the app does.
const LIBRARY_WARNING_PATTERN = /InteractionManager has been deprecated|scrollable node handle/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) logWarning(message, ...details);
};
