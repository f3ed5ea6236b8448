// An installed app must keep working when the server gains a state, a type or a provider.
import { api } from '@/services/api';
import { createAppStore } from '@/store/store';
import { buildIncident, SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';

function parseResponse(endpointName, queryArg, body) {
  const store = createAppStore({ apiUrl: '', fetch: async () => Response.json(body) });
  return store.dispatch(api.endpoints[endpointName].initiate(queryArg)).unwrap();
}

const parseIncident = (overrides) =>
  parseResponse('getIncident', { id: 'sample' }, buildIncident(overrides));

test.each([
  ['type', 'other'],
  ['locationPrecision', 'municipality'],
  ['alarmTimePrecision', 'date'],
  ['endTimePrecision', 'last_seen'],
])('an unknown %s is read as %s', async (field, expectedValue) => {
  const incident = await parseIncident({ [field]: 'future_value' });

  expect(incident[field]).toBe(expectedValue);
});

test('an incident without a valid alarm time is refused', async () => {
  await expect(parseIncident({ alarmAt: 'yesterday' })).rejects.toEqual({ status: null });
});

test('an unknown state is omitted from the list of states', async () => {
  const { states } = await parseResponse('getStates', undefined, { states: [{ code: 'W' }] });

  expect(states).toEqual([]);
});

test('a department of an unknown state is omitted from the search results', async () => {
  const { gols } = SAMPLE_DEPARTMENTS;
  const body = { departments: [{ ...gols, stateCode: 'W' }, gols], hasMore: false };

  const { departments } = await parseResponse('searchDepartments', { q: 'Gols' }, body);

  expect(departments).toEqual([gols]);
});

test('an unknown push provider is omitted from the configuration', async () => {
  const body = { imprint: null, pushProviders: ['hms', 'fcm'] };

  const { pushProviders } = await parseResponse('getConfig', undefined, body);

  expect(pushProviders).toEqual(['fcm']);
});
