import { searchIncidents } from '@/utils/incidentSearch';
import { buildIncident } from '../../dev/apiStandIn/sampleData';

const recovery = buildIncident({
  municipality: 'Herzogenburg',
  districtId: '319',
  type: 'technical',
  typeCode: 'T1',
  typeText: 'Bergung – Großfahrzeug',
});
const fire = buildIncident({ municipality: 'Oed-Oehling', districtId: '305' });

test.each([
  'herzogen',
  'polten',
  'POELTEN',
  'Pölten',
  'Po\u0308lten',
  'St.Pölten',
  'Sankt Pölten',
  'Bezirk St. Pölten',
  'St. Pölten district',
  'technical',
  'technisch',
  't1',
  'grossfahrzeug',
  '  bergung  ',
  'bergung herzogenburg',
])('%j finds only the recovery', (query) => {
  expect(searchIncidents([recovery, fire], query)).toEqual([recovery]);
});

test('an umlaut finds a name that is spelled with "oe"', () => {
  expect(searchIncidents([recovery, fire], 'Öhling')).toEqual([fire]);
});

test('"Wr." finds "Wiener"', () => {
  const incident = buildIncident({ municipality: 'Wiener Neudorf' });

  expect(searchIncidents([incident, fire], 'Wr. Neudorf')).toEqual([incident]);
});

test('every word has to match', () => {
  expect(searchIncidents([recovery, fire], 'brand herzogenburg')).toEqual([]);
});

test('an incident without a municipality is found by its department', () => {
  const incident = buildIncident({
    municipality: null,
    departments: [{ id: 'st-1', name: 'Erlenbach' }],
  });

  expect(searchIncidents([incident, fire], 'erlenbach')).toEqual([incident]);
});

test('a missing field does not match "null"', () => {
  expect(searchIncidents([buildIncident({ typeText: null })], 'null')).toEqual([]);
});
