import { beforeEach, describe, expect, test } from 'vitest';
import { outbox } from '../../src/db/schema/outbox.js';
import { createIncidentId } from '../../src/incidents/incidentId.js';
import { deleteSubscription, upsertSubscription } from '../../src/subscriptions/queries.js';
import { setClockToMinute, setUpFrozenClock } from '../support/clock.js';
import {
  createDepartment,
  createIngestHelpers,
  createReportedIncident,
  GOLS,
  WEIDEN,
} from '../support/feeds.js';
import { createMockSender, deliverDueNotifications } from '../support/pushDelivery.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { database } = await setUpTestDatabase();
const { ingestAtMinute } = createIngestHelpers(database);
setUpFrozenClock();

const fire = createReportedIncident();

let sender;
beforeEach(async () => {
  sender = createMockSender();
  await upsertSubscription(database, 'fcm:device', [GOLS.id, WEIDEN.id]);
});

async function ingestAndDeliver(minute, rows, options) {
  await ingestAtMinute(minute, rows, options);
  await deliverDueNotifications(database, sender);
}

describe('exactly one notification', () => {
  test.each(['NO', 'OO', 'B'])('for an incident that two polls list in %s', async (stateCode) => {
    await ingestAndDeliver(0, [fire], { stateCode });
    await ingestAndDeliver(1, [{ ...fire, typeText: 'Dachstuhlbrand' }], { stateCode });

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('for two followed departments on one incident', async () => {
    await ingestAndDeliver(0, [{ ...fire, departments: [GOLS, WEIDEN] }]);

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('for a followed department added later', async () => {
    const otherDepartment = createDepartment('Halbturn');
    await ingestAndDeliver(0, [{ ...fire, departments: [otherDepartment] }]);
    expect(sender.send).not.toHaveBeenCalled();

    await ingestAndDeliver(90, [{ ...fire, departments: [otherDepartment, GOLS] }]);

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('when a second followed department is added after the subscription was renewed', async () => {
    await ingestAndDeliver(0, [fire]);
    await upsertSubscription(database, 'fcm:device', [GOLS.id, WEIDEN.id]);
    await ingestAndDeliver(1, [{ ...fire, departments: [GOLS, WEIDEN] }]);

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('for a drill reclassified as real', async () => {
    await ingestAndDeliver(0, [{ ...fire, isDrill: true }]);
    await ingestAndDeliver(1, [fire]);

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('for an incident listed again, even with a new subscriber', async () => {
    await ingestAndDeliver(0, [fire]);
    await ingestAndDeliver(1, []);
    await upsertSubscription(database, 'fcm:later-device', [GOLS.id]);
    await ingestAndDeliver(2, [fire]);

    expect(sender.send).toHaveBeenCalledOnce();
  });

  test('for an incident first seen 60 minutes after its alarm', async () => {
    await ingestAndDeliver(59, [fire]);

    expect(sender.send).toHaveBeenCalledOnce();
  });
});

describe('nothing is enqueued', () => {
  test.each([
    ['a drill', { isDrill: true }],
    ['an ended incident', { status: 'ended' }],
    ['another department', { departments: [createDepartment('Halbturn')] }],
  ])('for %s', async (_name, overrides) => {
    await ingestAtMinute(0, [{ ...fire, ...overrides }]);

    expect(await database.$count(outbox)).toBe(0);
  });

  test('for an incident that is over an hour old at the first start', async () => {
    await ingestAtMinute(60, [fire]);

    expect(await database.$count(outbox)).toBe(0);
  });

  test.each(['ST', 'T', 'V'])('in %s', async (stateCode) => {
    await ingestAtMinute(0, [fire], { stateCode });

    expect(await database.$count(outbox)).toBe(0);
  });
});

test.each([
  ['its subscription is deleted', () => deleteSubscription(database, 'fcm:device')],
  ['its incident becomes a drill', () => ingestAtMinute(1, [{ ...fire, isDrill: true }])],
  ['its incident ends', () => ingestAtMinute(1, [])],
  ['it is over an hour old', () => setClockToMinute(61)],
])('a queued notification is not sent after %s', async (_name, applyChange) => {
  await ingestAtMinute(0, [fire]);
  await applyChange();

  await deliverDueNotifications(database, sender);

  expect(sender.send).not.toHaveBeenCalled();
});

describe('the message', () => {
  test('has the type and municipality, the department names and the incident id', async () => {
    await ingestAndDeliver(0, [{ ...fire, departments: [GOLS, WEIDEN] }]);

    expect(sender.send).toHaveBeenCalledWith('device', 'Kaminbrand – Gols', 'Gols, Weiden', {
      incidentId: createIncidentId('B', '1'),
    });
  });

  test.each([
    [{ municipality: null }, 'Kaminbrand – Bezirk Neusiedl am See'],
    [{ municipality: null, districtId: null }, 'Kaminbrand – Burgenland'],
    [{ typeText: null }, 'Brand – Gols'],
  ])('for %o has the title "%s"', async (overrides, expectedTitle) => {
    await ingestAndDeliver(0, [{ ...fire, ...overrides }]);

    expect(sender.send.mock.lastCall[1]).toBe(expectedTitle);
  });

  test('is truncated at a character boundary', async () => {
    const departments = [{ ...GOLS, name: '🚒'.repeat(300) }];

    await ingestAndDeliver(0, [{ ...fire, departments }]);

    expect(sender.send.mock.lastCall[2]).toBe(`${'🚒'.repeat(224)}…`);
  });
});
