import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';

// Without native insets, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default
);

// The preset reports a fontScale of 2, which selects the layouts for large text.
const phoneMetrics = { width: 390, height: 844, scale: 2, fontScale: 1 };
Dimensions.set({ screen: phoneMetrics, window: phoneMetrics });

// The first launch in a test file also transforms the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 45_000 });

// The library's own hook yields to the event loop before it unmounts, so a due timer would update
// state outside act(). This hook is registered first and unmounts at once.
afterEach(cleanupAsync);
