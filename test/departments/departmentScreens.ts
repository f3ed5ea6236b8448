import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFavorite } from '@/store/favorites';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { advanceTime } from '../support/device';
import { launchApp } from '../support/launchApp';

export const openDepartments = (options = {}) => launchApp({ path: '/search', ...options });

export const openDepartment = ({ id }, options = {}) =>
  launchApp({ path: `/department/${id}`, ...options });

export async function searchDepartments(text) {
  fireEvent.changeText(screen.getByLabelText('Name or municipality'), text);
  await advanceTime(200);
}

const getSwitch = (name) => screen.getByLabelText(name);

/** The testing library's matchers do not know the props of the native switches. */
export function getSwitchState(name) {
  const { props } = getSwitch(name);
  return Platform.OS === 'ios'
    ? { isOn: props.value, isDisabled: props.disabled }
    : { isOn: props.on, isDisabled: !props.enabled };
}

export async function setSwitch(name, isOn) {
  fireEvent(getSwitch(name), 'valueChange', isOn);
  await advanceTime();
}

export const getFavorites = () => screen.getByTestId('favorites');
export const getResults = () => screen.getByTestId('search-results');

export const listNames = (section, testId = 'department-row') =>
  within(section)
    .queryAllByTestId(testId)
    .map((row) => within(row).getAllByText(/./)[0].props.children);

export const buildDepartments = (count) =>
  Array.from({ length: count }, (_, index) => ({
    ...SAMPLE_DEPARTMENTS.horn,
    id: `no-dorf-${index}`,
    name: `Dorf ${index}`,
  }));

/** Writes the first release's storage format, which every later release must read. */
export const storeFavoriteEntries = (entries) =>
  AsyncStorage.setItem(
    'einsatzblick:favorites',
    JSON.stringify({
      entries: JSON.stringify(entries),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );

export const storeFavorites = (departments) =>
  storeFavoriteEntries(departments.map(createFavorite));
