import { describe, expect, test } from 'vitest';
import { SourceError } from '../../src/sources/sourceError.js';
import { FIXTURES } from './support/fixtures.js';

function createValueVariant(transformValue) {
  return (json) => JSON.stringify(json, (_key, value) => transformValue(value));
}

function addExtraKey(value) {
  const isRecord = typeof value === 'object' && value !== null && !('0' in value);
  return isRecord ? { ...value, addedLater: [1, 'x'] } : value;
}

const BODY_VARIANTS = [
  ['a byte order mark', (json) => `\ufeff${JSON.stringify(json)}`],
  ['CRLF', (json) => `${JSON.stringify(json, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ['decomposed umlauts', (json) => JSON.stringify(json).normalize('NFD')],
  [
    'numbers as strings',
    createValueVariant((value) => (typeof value === 'number' ? String(value) : value)),
  ],
  [
    'strings as numbers',
    createValueVariant((value) => (typeof value === 'string' && Number(value)) || value),
  ],
  ['extra keys', createValueVariant(addExtraKey)],
  [
    'padding',
    createValueVariant((value) => (typeof value === 'string' ? ` ${value}\t\r\n` : value)),
  ],
];

describe.each(FIXTURES)('parser $stateCode', ({ buildJson, parseBody, parseRows, defaultRow }) => {
  const EMPTY_ROW = Object.fromEntries(Object.keys(defaultRow).map((key) => [key, null]));

  test.each(BODY_VARIANTS)('%s changes no result', (_variant, serializeBody) => {
    expect(parseBody(serializeBody(buildJson([{}])))).toEqual(parseRows([{}]));
  });

  test('an empty list is a feed without incidents', () => {
    expect(parseRows([])).toMatchObject({ incidents: [], warnings: [], skippedRowCount: 0 });
  });

  test.each([
    ['an empty body', ''],
    ['HTML', '<!doctype html><p>Wartung</p>'],
    ['truncated JSON', JSON.stringify(buildJson([{}])).slice(0, -20)],
  ])('%s is an error that does not quote the body', (_kind, body) => {
    expect(() => parseBody(body)).toThrow(new SourceError('Response is not valid JSON'));
  });

  test.each(['{"detail":"Forbidden"}', '[]', 'null'])('the JSON %s is no empty list', (body) => {
    expect(() => parseBody(body)).toThrow(/^Response is unusable/);
  });

  test('one unusable row is skipped with a warning', () => {
    expect(parseRows([{}, EMPTY_ROW])).toMatchObject({
      incidents: parseRows([{}]).incidents,
      skippedRowCount: 1,
      warnings: [expect.stringMatching(/^Row 2 was skipped: `[\w.]+` is missing or invalid$/)],
    });
  });

  test('a list of only unusable rows is an error', () => {
    expect(() => parseRows([EMPTY_ROW, EMPTY_ROW])).toThrow(/^Response has no usable row/);
  });

  test('warnings are limited to 50', () => {
    expect(parseRows([{}, ...Array(60).fill(EMPTY_ROW)]).warnings).toHaveLength(50);
  });

  test('skipped rows are counted beyond the limit of warnings', () => {
    expect(parseRows([{}, ...Array(60).fill(EMPTY_ROW)]).skippedRowCount).toBe(60);
  });

  test.each(Object.keys(defaultRow))('a missing, null and blank `%s` are equivalent', (field) => {
    const [missing, ...others] = [undefined, null, ' '].map((value) =>
      parseRows([{ [field]: value }, {}]),
    );

    expect(others).toEqual([missing, missing]);
  });
});

test('an excessive row count is an error', () => {
  const body = JSON.stringify({ Einsatz: Array(20_001).fill(0) });

  expect(() => FIXTURES[0].parseBody(body)).toThrow('Response exceeds 20000 rows');
});
