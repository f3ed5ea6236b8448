import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { reportExternalWrite } from '../support/reportExternalWrite';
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
  await storeFavorites([SAMPLE_DEPARTMENTS.gols]);
  await reportExternalWrite('einsatzblick:favorites');

  await setSwitch('Favorite', true);
  await relaunchApp({ path: '/search' });

  expect(listNames(getFavorites())).toEqual(['Gols', 'Horn']);
});
