import { act } from '@testing-library/react-native';
import { subscribeToExternalWrites } from '@/services/externalWrites';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import {
  getFavorites,
  listNames,
  openDepartment,
  setSwitch,
  storeFavorites,
} from './departmentScreens';

jest.mock('@/services/externalWrites');

test('adding a favorite keeps one that another browser tab has added', async () => {
  const { relaunchApp } = await openDepartment(SAMPLE_DEPARTMENTS.horn);
  const [, reportWrite] = subscribeToExternalWrites.mock.lastCall;
  await storeFavorites([SAMPLE_DEPARTMENTS.gols]);
  await act(reportWrite);

  await setSwitch('Favorite', true);
  await relaunchApp({ path: '/search' });

  expect(listNames(getFavorites())).toEqual(['Gols', 'Horn']);
});
