import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { runCommand } from '../../dev/apiStandIn/commands';

let api: ApiStandIn;

beforeEach(() => {
  api = new ApiStandIn();
});

test("incident adds an incident in the department's municipality", () => {
  runCommand(api, 'incident', { state: 'no', department: ['horn'] });

  expect(api.data.incidents).toMatchObject([
    { stateCode: 'NO', municipality: 'Horn', departmentIds: ['no-horn'], isDrill: false },
  ]);
});

test('incident works for every department of the stand-in', () => {
  for (const { stateCode, name } of api.data.departments) {
    runCommand(api, 'incident', { state: stateCode, department: [name] });
  }

  expect(api.data.incidents).toHaveLength(api.data.departments.length);
});

test('end affects only the given state', () => {
  api.addIncident({ stateCode: 'NO' });
  api.addIncident({ stateCode: 'B' });

  runCommand(api, 'end', { state: 'B' });

  expect(api.data.incidents.map(({ status }) => status)).toEqual(['active', 'ended']);
});

test('fail with a state fails only its source', () => {
  runCommand(api, 'fail', { state: 'OO' });

  expect(api).toMatchObject({
    failure: null,
    data: { sourceStatuses: { OO: { sourceOk: false } } },
  });
});

test('fail without a state fails the API', () => {
  runCommand(api, 'fail', {});

  expect(api.failure).toBe('serverError');
});

test('delay accepts its duration as text', () => {
  runCommand(api, 'delay', { delayMs: '1500' });

  expect(api.delayMs).toBe(1500);
});

test('recover undoes fail and delay', () => {
  runCommand(api, 'fail', {});
  runCommand(api, 'fail', { state: 'OO' });
  runCommand(api, 'delay', { delayMs: 1500 });

  runCommand(api, 'recover', {});

  expect([api.failure, api.delayMs, api.data.sourceStatuses]).toEqual([null, 0, {}]);
});

test.each([
  ['incident', {}, 'Option state'],
  ['incident', { state: 'B', department: ['Horn'] }, 'departments in B: Gols'],
  ['delay', { delayMs: 'long' }, 'Option delayMs'],
  ['end', { incidentId: 'unknown' }, 'No active incident'],
  ['unknown', {}, 'no command "unknown"'],
])('%s with %j names the cause of its refusal', (command, options, message) => {
  expect(() => runCommand(api, command, options)).toThrow(message);
});
