jest.mock('react-native-fs', () => require('./cameraDoubles').filesDouble);
jest.mock(
  'react-native-image-picker',
  () => require('./cameraDoubles').pickerDouble,
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-vision-camera',
  () => require('./cameraDoubles').visionDouble,
);
