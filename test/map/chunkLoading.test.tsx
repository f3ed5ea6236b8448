import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { buildIncident } from '../../dev/apiStandIn/sampleData';
import { launchApp } from '../support/launchApp';

function mockLoadFailure() {
  throw new Error('The chunk failed to load');
}

// If anything outside the lazily loaded chunk imported these modules, the app would not start here.
jest.mock('@/assets/geo/districts.json', () => mockLoadFailure());
jest.mock('@gorhom/bottom-sheet', () => mockLoadFailure());
jest.mock('react-native-gesture-handler', () => mockLoadFailure());
jest.mock('react-native-reanimated', () => mockLoadFailure());

test("the list works when the map's chunk cannot be loaded", async () => {
  await launchApp({ api: new ApiStandIn([buildIncident({ typeText: 'Kellerbrand' })]) });

  expect(screen.getByText('Kellerbrand')).toBeVisible();
  expect(screen.getByText(/^The map could not be loaded/)).toBeVisible();
});
