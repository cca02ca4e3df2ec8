import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The drawer reads this deprecated export, whose getter logs a warning, and works without it.
Object.defineProperty(require('react-native'), 'InteractionManager', {value: undefined});

// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
