import { screen, within } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { getTimestampMinutesAgo } from '../../dev/apiStandIn/sampleData';
import { advanceTime, changeAppState, receiveLink } from '../support/device';
import { openTab, pressButton, PUBLIC_URL } from '../support/launchApp';
import { selectState } from './support/actions';
import { BADEN, GRAZ, HORN, LINZ } from './support/fixtures';
import { openMap } from './support/openMap';
import { getChip } from './support/queries';

const listChipLabels = () =>
  within(screen.getByLabelText('State'))
    .getAllByRole('tab')
    .map(({ props }) => props.accessibilityLabel);

test('each of the six chips has its count or the reason why there is none', async () => {
  const api = new ApiStandIn();
  api.failSource('ST', getTimestampMinutesAgo(20));
  api.disconnectSource('T');

  await openMap([BADEN, HORN, LINZ, GRAZ], { api });

  expect(listChipLabels()).toEqual([
    'Lower Austria, 2 incidents',
    'Upper Austria, 1 incident',
    'Styria, source unreachable',
    'Tyrol, not connected',
    'Vorarlberg, None reported',
    'Burgenland, None reported',
  ]);
});

test("the selected chip counts the listed incidents, whatever the states' response says", async () => {
  const api = new ApiStandIn();
  const emptyApi = new ApiStandIn();
  const fetchMock = (url, init) => (url.endsWith('/states') ? emptyApi : api).fetch(url, init);

  await openMap([BADEN], { api, services: { fetch: fetchMock } });

  expect(getChip('Lower Austria')).toHaveAccessibleName('Lower Austria, 1 incident');
});

test("another state's count disappears when the connection is lost", async () => {
  const { api } = await openMap([LINZ]);
  api.failure = 'networkError';

  await pressButton('Refresh');

  expect(getChip('Upper Austria')).toHaveAccessibleName('Upper Austria, offline');
});

test("another state's count disappears when it is over three minutes old", async () => {
  await openMap([LINZ]);
  await changeAppState('background');

  await advanceTime(190_000);

  expect(getChip('Upper Austria')).toHaveAccessibleName('Upper Austria, updating');
});

test('the app reopens on the last used state', async () => {
  const { reopenMap } = await openMap();
  await selectState('Burgenland');

  await reopenMap();

  expect(getChip('Burgenland')).toBeSelected();
});

test('the selected state survives a tab switch', async () => {
  await openMap();
  await selectState('Tyrol');

  await openTab('Settings');
  await openTab('Map');

  expect(getChip('Tyrol')).toBeSelected();
});

test.each(['/state/ST', '/state/st', '/state/sT'])('%s opens Styria', async (path) => {
  await openMap([], { path });

  expect(getChip('Styria')).toBeSelected();
});

test('a state link leads from another tab to the map', async () => {
  await openMap();
  await openTab('Settings');

  await receiveLink(`${PUBLIC_URL}/state/v`);

  expect(getChip('Vorarlberg')).toBeSelected();
});

test('a shared state is called unofficial and links to the public origin', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openMap();
  await selectState('Upper Austria');

  await pressButton('Share');

  expect(share.mock.lastCall[0].message.split('\n')).toEqual([
    'Upper Austria: reported fire brigade incidents',
    'Unofficial overview by Einsatzblick',
    'https://einsatzblick.example/state/OO',
  ]);
});
