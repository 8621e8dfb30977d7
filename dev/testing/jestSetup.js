import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest performs no layout, and FlashList renders only the rows that fit its measured size.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

// Metro resolves this entry point to its source, where Babel can find the gesture worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The preset reports version 1000, for which React Navigation loads a deprecated module.
require('react-native').Platform.constants.reactNativeVersion = { major: 0, minor: 86, patch: 3 };
