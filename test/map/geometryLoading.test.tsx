import { screen } from '@testing-library/react-native';
import { openMap } from './support/openMap';
import { listRowTitles } from './support/queries';

// If anything outside the lazily loaded chunk imported the geometry, the app would not start here.
jest.mock('@/assets/geo/districts.json', () => {
  throw new Error('The chunk failed to load');
});

test('the list works when the geometry cannot be loaded', async () => {
  await openMap([{ typeText: 'Kellerbrand' }]);

  expect(listRowTitles()).toEqual(['Kellerbrand']);
  expect(screen.getByText(/^The map could not be loaded/)).toBeVisible();
});
