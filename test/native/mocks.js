// No test reaches a server unless it starts one and puts its address here.
jest.mock('../../config', () => ({ serverUrl: '' }));
// Node has no XMLHttpRequest, so streams stay silent.
jest.mock('react-native-sse');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

jest.mock('react-native-keychain', () => {
  let entry = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: async () => entry,
    setGenericPassword: async (username, password) => (entry = { username, password }),
    resetGenericPassword: async () => (entry = false),
  };
});

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => true, unlink: jest.fn() },
  ios: { presentPreview: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));
