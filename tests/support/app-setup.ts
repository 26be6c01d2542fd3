// What stands in for the phone's native parts in every component test.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { connection } from '@/services/client/connection';
import { fakeApi } from './fake-api';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('./fake-api').fakeApi.fetch }));
jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Europe/Berlin' }] }));
// Nothing is laid out here, so a list is told that it has room for its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(844),
    measureFirstChildLayout: size(844),
    measureItemLayout: size(60),
  };
});

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  fakeApi.reset();
  connection.setState({ reachable: true, slowReads: 0 });
  await AsyncStorage.clear();
});
