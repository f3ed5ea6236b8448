import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { storeFavorites } from '../departments/departmentScreens';
import { advanceTime, changeAppState, receiveLink, reconnectNetwork } from '../support/device';
import { launchApp, pressButton, PUBLIC_URL } from '../support/launchApp';

const coverScreen = () => receiveLink(`${PUBLIC_URL}/about`);

describe.each([
  ['History', '/archive', '/history'],
  ['Departments', '/search', '/states/B/incidents'],
  ['the Department Page', '/department/b-gols', '/departments/b-gols/incidents'],
])('%s', (_screenName, screenPath, apiPath) => {
  let api;
  const countRequests = () => api.requests.filter(({ url }) => url.includes(apiPath)).length;

  beforeEach(async () => {
    await storeFavorites([SAMPLE_DEPARTMENTS.gols]);
    ({ api } = await launchApp({ path: screenPath }));
  });

  test('polls while it is visible', async () => {
    await advanceTime(60_000);

    expect(countRequests()).toBe(2);
  });

  test('requests nothing while it is covered', async () => {
    await coverScreen();

    await advanceTime(120_000);
    await changeAppState('active');
    await reconnectNetwork();

    expect(countRequests()).toBe(1);
  });

  test('refreshes when it is uncovered after a missed poll', async () => {
    await coverScreen();
    await advanceTime(120_000);

    await pressButton('Back');

    expect(countRequests()).toBe(2);
  });

  test('does not refresh when it is uncovered before a poll is due', async () => {
    await coverScreen();
    await advanceTime(20_000);

    await pressButton('Back');

    expect(countRequests()).toBe(1);
  });
});
