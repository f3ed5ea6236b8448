import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottomSheet'));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('./mocks/dateTimePicker'),
);
jest.mock('react-native-maps', () => jest.requireActual('./mocks/reactNativeMaps'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({ getInitialURL: jest.fn() }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: 'NavigationBar' }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

// Hermes lacks these constructors.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;

beforeEach(async () => {
  jest.clearAllTimers();
  jest.setSystemTime(new Date('2027-01-12T14:30:00+01:00'));
  await AsyncStorage.clear();
});
