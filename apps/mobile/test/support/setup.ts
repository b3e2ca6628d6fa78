import 'react-native-gesture-handler/jestSetup';

// Without native insets, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default
);
