import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { setSwitch } from '../departments/departmentScreens';
import { pressButton } from '../support/launchApp';
import { openIncident } from './openIncident';

test("Styria's single department is not presented as the complete list", async () => {
  await openIncident({ stateCode: 'ST' });

  expect(screen.getByText(/names only one department/)).toBeOnTheScreen();
});

test('missing departments in Lower Austria may be a pending or failed request', async () => {
  await openIncident({ stateCode: 'NO', departments: [] });

  expect(screen.getByText(/retrieving them is pending or has failed/)).toBeOnTheScreen();
});

test('departments with equal names show their districts', async () => {
  const api = new ApiStandIn();
  api.data.departments = [SAMPLE_DEPARTMENTS.baden, SAMPLE_DEPARTMENTS.horn].map((department) => ({
    ...department,
    name: 'Neudorf',
  }));

  await openIncident({ departments: api.data.departments }, { api });

  expect(screen.getByRole('button', { name: /Baden district/ })).toHaveTextContent(/^Neudorf/);
  expect(screen.getByRole('button', { name: /Horn district/ })).toHaveTextContent(/^Neudorf/);
});

test('departments with distinct names cause no request', async () => {
  const { api } = await openIncident();

  expect(api.requests.filter(({ url }) => url.includes('/departments'))).toEqual([]);
});

test('a favorite is marked among the departments', async () => {
  await openIncident();
  await pressButton('Baden-Stadt');
  await setSwitch('Favorite', true);

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Baden-Stadt' })).toHaveTextContent(/Favorite$/);
});
