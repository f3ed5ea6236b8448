import { expect, test } from 'vitest';
import { detectDrill } from '../../src/sources/common/drills.js';

test.each([
  'Übung',
  'ATEMSCHUTZÜBUNG',
  'Uebung',
  'Hochhausübung',
  'Sirenenprobe',
  'Probealarm',
  'Übung am Truppenübungsplatz',
])('"%s" is a certain drill', (text) => {
  expect(detectDrill([text])).toEqual({ isDrill: true, isDrillUncertain: false });
});

test.each([
  'Trübung im Bach',
  'Gewässertrübung',
  'Probenahme',
  'Probeentnahme',
  'Wasserprobe ziehen',
  'Brand im Probenraum',
  'Rauch im Probelokal',
  'Waldbrand am Truppenübungsplatz',
])('"%s" is no drill', (text) => {
  expect(detectDrill([text]).isDrill).toBe(false);
});

test('"Einsatz od. Einsatzübung" is an uncertain drill', () => {
  expect(detectDrill(['Einsatz od. Einsatzübung'])).toEqual({
    isDrill: true,
    isDrillUncertain: true,
  });
});
