import 'react-native-gesture-handler/jestSetup';

// FlashList measures native views, which Jest has none of; FlatList takes the same props.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  CameraView: jest.requireActual('react-native').View,
  useCameraPermissions: jest.fn(),
}));
