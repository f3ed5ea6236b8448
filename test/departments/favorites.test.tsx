import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { Keyboard } from 'react-native';
import { createFavorite } from '@/store/favorites';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { pressButton } from '../support/launchApp';
import {
  buildDepartments,
  getFavorites,
  getResults,
  listNames,
  openDepartment,
  openDepartments,
  searchDepartments,
  storeFavoriteEntries,
  storeFavorites,
} from './departmentScreens';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

const { baden, horn, gols } = SAMPLE_DEPARTMENTS;

async function starDepartment(name) {
  await searchDepartments(name);
  await pressButton(`Add ${name} to favorites`);
}

test('acceptance check 6: department favorite', async () => {
  const { relaunchApp } = await openDepartments();
  expect(screen.getByText('Search for a fire department to follow it.')).toBeOnTheScreen();

  await searchDepartments('Ba');
  await pressButton('Add Baden-Stadt to favorites');
  expect(listNames(getFavorites(), 'favorite-chip')).toEqual(['Baden-Stadt']);

  await relaunchApp({ path: '/search' });
  expect(listNames(getFavorites())).toEqual(['Baden-Stadt']);
});

test('the star gives haptic feedback', async () => {
  await openDepartments();

  await starDepartment('Horn');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('no request names a favorite', async () => {
  const { api, relaunchApp } = await openDepartments();

  await starDepartment('Gols');
  await relaunchApp({ path: '/search' });

  expect(JSON.stringify(api.requests)).not.toContain(gols.id);
});

test('a removed favorite stays removed after a restart', async () => {
  await storeFavorites([baden, horn]);
  const { relaunchApp } = await openDepartments();

  await pressButton('Remove Horn from favorites');
  await relaunchApp({ path: '/search' });

  expect(listNames(getFavorites())).toEqual(['Baden-Stadt']);
});

test('a removal can be undone', async () => {
  await storeFavorites([horn]);
  await openDepartments();
  await pressButton('Remove Horn from favorites');

  await pressButton('Undo');

  expect(listNames(getFavorites())).toEqual(['Horn']);
});

test('favorites are listed offline', async () => {
  const { api, relaunchApp } = await openDepartments();
  await starDepartment('Gols');
  api.failure = 'networkError';

  await relaunchApp({ path: '/search' });

  expect(listNames(getFavorites())).toEqual(['Gols']);
});

test('the 50th favorite is added', async () => {
  await storeFavorites(buildDepartments(49));
  await openDepartments();

  await starDepartment('Gols');

  expect(listNames(getFavorites(), 'favorite-chip')[0]).toBe('Gols');
});

test('the 51st favorite is refused with a message', async () => {
  await storeFavorites(buildDepartments(50));
  await openDepartments();

  await starDepartment('Gols');

  expect(screen.getByText('Limit of 50 favorites reached')).toBeOnTheScreen();
  expect(getFavorites()).not.toHaveTextContent(/Gols/);
});

test('the limit message closes the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await storeFavorites(buildDepartments(50));
  await openDepartments();

  await starDepartment('Gols');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('during a search, 50 favorites put no rows above the results', async () => {
  await storeFavorites(buildDepartments(50));
  await openDepartments();

  await searchDepartments('Gols');

  expect(listNames(getFavorites())).toEqual([]);
  expect(listNames(getResults())).toEqual(['Gols']);
});

test('unreadable stored favorites lose no other', async () => {
  await storeFavoriteEntries([
    {
      departmentId: baden.id,
      addedAt: '2027-01-02T10:00:00.000Z',
      notify: false,
      department: baden,
    },
    createFavorite({ ...horn, stateCode: 'XX' }),
    42,
    createFavorite(gols),
  ]);

  await openDepartments();

  expect(listNames(getFavorites())).toEqual(['Baden-Stadt', 'Gols']);
});

describe('the stored name follows a rename', () => {
  const renamedHorn = { ...horn, name: 'Horn-Stadt' };
  let api;

  beforeEach(async () => {
    await storeFavorites([horn]);
    api = new ApiStandIn();
    api.data.departments = [renamedHorn];
  });

  async function listStoredNames({ relaunchApp }) {
    api.failure = 'networkError';
    await relaunchApp({ path: '/search' });
    return listNames(getFavorites());
  }

  test('in a search result', async () => {
    const app = await openDepartments({ api });
    await searchDepartments('Horn');

    expect(await listStoredNames(app)).toEqual(['Horn-Stadt']);
  });

  test('on the Department Page', async () => {
    const app = await openDepartment(horn, { api });

    expect(await listStoredNames(app)).toEqual(['Horn-Stadt']);
  });

  test('in an active incident', async () => {
    api.addIncident({ departments: [renamedHorn] });
    const app = await openDepartments({ api });

    expect(await listStoredNames(app)).toEqual(['Horn-Stadt']);
  });
});
