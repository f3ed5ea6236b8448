import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createOpenApiDocument, ROUTE_DEFINITIONS } from '../../src/http/openApi.js';
import { startTestApi } from '../support/testApi.js';
import { setUpTestDatabase } from '../support/testDatabase.js';
import { writeWebExport } from '../support/webExport.js';

const { database } = await setUpTestDatabase();

const PROPERTY_OPTIONS = { seed: 122, numRuns: 150 };

/** Valid values let a request pass the validation of its other fields. */
const VALID_VALUES = {
  state: 'B',
  date: '2026-05-12',
  q: 'Gols',
  pushToken: 'fcm:device',
  departmentIds: ['b-gols'],
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d$/),
  fc.constantFrom(
    '\0',
    'fcm:\0',
    '__proto__',
    'constructor',
    '0000-01-01',
    '9999-12-31',
    'x'.repeat(3000),
  ),
);

const encodedTextArbitrary = fc.oneof(
  textArbitrary.map(encodeURIComponent),
  fc.constantFrom('%', '%E0%A4%A', '%ED%A0%80', '%FF', '..%2F..%2Fpackage.json'),
);

function createQueryArbitrary(definition) {
  const parameters = Object.keys(definition.query?.shape ?? { unknown: null }).map((name) => {
    const value = fc.oneof(fc.constant(VALID_VALUES[name]), encodedTextArbitrary);
    const key = fc.constantFrom(name, name, name, `${name}[]`, `${name}=B&${name}`);
    return fc.tuple(key, value).map((pair) => pair.join('='));
  });
  return fc.tuple(...parameters).map((pairs) => pairs.join('&'));
}

function createFieldArbitrary(name) {
  return fc.oneof(
    fc.constant(VALID_VALUES[name]),
    textArbitrary,
    fc.array(textArbitrary),
    fc.jsonValue(),
  );
}

const bodyArbitrary = fc.oneof(
  fc
    .record({
      pushToken: createFieldArbitrary('pushToken'),
      departmentIds: createFieldArbitrary('departmentIds'),
    })
    .map((body) => JSON.stringify(body)),
  fc.oneof(fc.json(), textArbitrary),
);

const JSON_HEADERS = { 'Content-Type': 'application/json' };

const headersArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant(JSON_HEADERS) },
  fc.constantFrom(
    { 'Content-Type': 'text/plain' },
    { 'Content-Type': 'application/json; charset=latin1' },
    { ...JSON_HEADERS, 'Content-Encoding': 'gzip' },
    { ...JSON_HEADERS, 'Content-Encoding': 'unknown' },
  ),
);

function expectSuccessOrClientProblem({ status, type, body }) {
  expect(status).toBeLessThan(500);
  if (status < 400) return;
  expect(type).toBe('application/problem+json');
  expect(body).toEqual({
    status,
    title: expect.any(String),
    detail: expect.stringMatching(/^.+$/),
  });
}

let api;
beforeEach(async () => {
  api = await startTestApi(database, { WEB_DIRECTORY: writeWebExport() });
});

const PAGE_ROUTES = [
  '/incident/{id}',
  '/state/{code}',
  '/department/{id}',
  '/assets/{name}',
  '/{name}',
].map((path) => ({ method: 'get', path }));

test.each([...ROUTE_DEFINITIONS, ...PAGE_ROUTES])(
  '$method $path answers malformed parameters without a server error',
  async (definition) => {
    const property = fc.asyncProperty(
      encodedTextArbitrary,
      createQueryArbitrary(definition),
      async (segment, query) => {
        const path = definition.path.replace(/\{\w+\}/, () => segment);
        expectSuccessOrClientProblem(await api[definition.method](`${path}?${query}`));
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.each(ROUTE_DEFINITIONS.filter((definition) => definition.body))(
  '$method $path answers malformed bodies without a server error',
  async ({ method, path }) => {
    const property = fc.asyncProperty(headersArbitrary, bodyArbitrary, async (headers, body) => {
      expectSuccessOrClientProblem(await api[method](path).set(headers).send(body));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.each([
  ['post', '/states/B/incidents', 'GET, HEAD'],
  ['get', '/subscription', 'PUT, DELETE'],
])('%s %s is a 405 that allows %s', async (method, path, allow) => {
  expect(await api[method](path)).toMatchObject({
    status: 405,
    type: 'application/problem+json',
    headers: { allow },
  });
});

test.each([
  [304, 'get', '/states', { 'If-None-Match': '*' }],
  [400, 'get', '/incidents/{id}', {}],
  [415, 'put', '/subscription', { 'Content-Type': 'application/json; charset=latin1' }],
])('the status %i of %s %s is documented', async (status, method, path, headers) => {
  await api[method](path.replace('{id}', '%FF')).set(headers).expect(status);

  expect(createOpenApiDocument().paths[path][method].responses).toHaveProperty(`${status}`);
});
