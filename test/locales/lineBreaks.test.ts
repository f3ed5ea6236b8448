import { addLineBreakHints } from '../../src/theme/lineBreaks';

test('a long compound breaks between its parts', () => {
  expect(addLineBreakHints('Schadstoffberatungsdienst', 20).split('\u00ad')).toEqual([
    'Schadstoff',
    'beratungs',
    'dienst',
  ]);
});

test('a compound that fits its column is unchanged', () => {
  expect(addLineBreakHints('Fahrzeugbergung', 16)).toBe('Fahrzeugbergung');
});

test('a larger font size makes a shorter compound breakable', () => {
  expect(addLineBreakHints('Fahrzeugbergung', 32)).toBe('Fahrzeug\u00adbergung');
});

test('a long double name breaks after its slash', () => {
  expect(addLineBreakHints('Oberndorf/Unterndorf', 20)).toBe('Oberndorf/\u200bUnterndorf');
});

test('a dash never starts a line', () => {
  expect(addLineBreakHints('Brand - Wald', 16)).toBe('Brand\u00a0- Wald');
});

test.each(['https://example.org/incident/5f1c0a7b', 'kundendienst@example.org'])(
  'the address %s is unchanged',
  (address) => {
    expect(addLineBreakHints(address, 32)).toBe(address);
  },
);
