import './radio';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  '@react-native-community/netinfo',
  () => require('./deviceDoubles').netInfoDouble,
);
jest.mock(
  'react-native-keychain',
  () => require('./deviceDoubles').keychainDouble,
);
