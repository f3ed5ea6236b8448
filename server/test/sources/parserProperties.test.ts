import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { incidentSchema } from '../../src/incidents/schemas.js';
import { ingestFeed } from '../../src/ingest/ingestFeed.js';
import { previewFeed } from '../../src/ingest/previewFeed.js';
import { parseDetail } from '../../src/sources/lowerAustria/departments.js';
import { parseZone } from '../../src/sources/lowerAustria/zones.js';
import { SourceError } from '../../src/sources/sourceError.js';
import { START_TIME } from '../support/clock.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { FIXTURES } from './support/fixtures.js';
import { replayPolls } from './support/replayPolls.js';

fc.configureGlobal({ seed: 122, numRuns: 500 });

const { database } = await setUpTestDatabase();

const replacementValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    ' ',
    'a\0b',
    'a\ud800',
    'Ä-'.repeat(20_000),
    '__proto__',
    'constructor',
  ),
  fc.constantFrom(0, -1, 0.5, 1e21, 1e308, 253_402_300_800, '9'.repeat(400)),
  fc.constantFrom(
    '01.01.0000',
    '31.12.9999',
    '31.12.9999 23:59',
    '24:60:00',
    '9999-12-31T23:59:59-12:00',
    'Thu, 01 Jan 1970 00:00:00 +0000',
  ),
);

/** Each mutation replaces the JSON node with the given index, modulo the node count. */
const mutationList = fc.array(fc.tuple(fc.nat(), replacementValue), { minLength: 1, maxLength: 4 });

function listNodes(json) {
  if (typeof json !== 'object' || json === null) return [];
  return Object.keys(json).flatMap((key) => [{ parent: json, key }, ...listNodes(json[key])]);
}

function mutateJson(json, mutations) {
  const copy = structuredClone(json);
  const nodes = listNodes(copy);
  for (const [index, value] of mutations) {
    const { parent, key } = nodes[index % nodes.length];
    parent[key] = value;
  }
  return JSON.stringify(copy);
}

/** Discards the run if `parse` throws a `SourceError`. Any other error fails the property. */
function requireParseResult(parse) {
  try {
    return parse();
  } catch (error) {
    fc.pre(!(error instanceof SourceError));
    throw error;
  }
}

describe.each(FIXTURES)('parser $stateCode', (fixture) => {
  const { stateCode, buildJson, parseBody, idField } = fixture;
  const parseMutatedFeed = (mutations) =>
    requireParseResult(() => parseBody(mutateJson(buildJson([{}]), mutations)));
  const rowList = fc.array(fc.record({ [idField]: fc.integer({ min: 1, max: 5 }) }));

  test('a mutated response gives a SourceError or valid API incidents without blank text', () => {
    fc.assert(
      fc.property(mutationList, (mutations) => {
        const incidents = previewFeed(stateCode, parseMutatedFeed(mutations), START_TIME);

        expect(incidentSchema.array().safeParse(incidents).error).toBeUndefined();
        expect(listNodes(incidents).map(({ parent, key }) => parent[key])).not.toContain('');
      }),
    );
  });

  test('PostgreSQL accepts whatever a mutated response gives', async () => {
    await fc.assert(
      fc.asyncProperty(mutationList, async (mutations) => {
        const feed = { ...parseMutatedFeed(mutations), sourceUpdatedAt: null };

        expect(await ingestFeed(database, stateCode, feed, START_TIME)).toMatchObject({
          isAccepted: true,
        });
      }),
      { numRuns: 80 },
    );
  });

  test('row order does not change ids', () => {
    const listIds = (rows) =>
      replayPolls(fixture, { 0: rows })
        .map(({ id }) => id)
        .sort();
    const permutationPair = rowList.chain((rows) =>
      fc.tuple(fc.constant(rows), fc.shuffledSubarray(rows, { minLength: rows.length })),
    );

    fc.assert(
      fc.property(permutationPair, ([rows, shuffledRows]) => {
        expect(listIds(shuffledRows)).toEqual(listIds(rows));
      }),
      { numRuns: 50 },
    );
  });

  test('a repeated response changes no incident', () => {
    fc.assert(
      fc.property(rowList, rowList, (earlierRows, rows) => {
        const polls = { 0: earlierRows, 1: rows };

        expect(replayPolls(fixture, { ...polls, 2: rows })).toEqual(replayPolls(fixture, polls));
      }),
      { numRuns: 50 },
    );
  });
});

test('a mutated Lower Austrian detail gives a SourceError or departments with URL-safe ids', () => {
  const detail = { n: '510', Dispo: [{ n: 'Eggenburg (FF)' }, { n: 'Winkl' }] };

  fc.assert(
    fc.property(mutationList, (mutations) => {
      const departments = requireParseResult(() =>
        parseDetail(mutateJson(detail, mutations), parseZone('08')),
      );

      expect(departments.filter(({ id }) => !/^no-[a-z0-9-]{1,61}$/.test(id))).toEqual([]);
    }),
  );
});
