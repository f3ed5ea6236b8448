import { expect, test } from 'vitest';
import { classifyLocationName } from '../../src/sources/common/locationName.js';

test.each([
  'FR Linz',
  'FR-Linz',
  'Melk (Richtung Linz)',
  'A2 Südautobahn',
  'A21 km 12,5',
  'S5',
  'B 17',
  'Musterdorf S4',
  'Musterdorf L205 km 3',
  'Musterdorf, L205',
  'A2, km 31',
  'Musterdorf S4, Richtung Wien',
  'Musterdorf S4 - Eisenstadt',
  'Bezirk Perg',
  'NIEDERÖSTERREICH',
])('"%s" is a location text', (name) => {
  expect(classifyLocationName(name)).toEqual({ municipality: null, locationText: name });
});

test.each([
  '.',
  '-',
  'None',
  'Mustergasse 7',
  'Musterstraße',
  'Musterweg 3a',
  'Am Musterbach 5',
  'Industriestraße 5',
  'Musterstraße 5 Top A2',
])('the placeholder or address "%s" is discarded', (name) => {
  expect(classifyLocationName(name)).toEqual({ municipality: null, locationText: null });
});

test.each([
  'Musterdorf 12a',
  'Musterdorf Nr. 4/2',
  '3999 Musterdorf',
  'Musterdorf, Am Anger 5',
  'Musterdorf, Anger 12',
  'Musterdorf, Birkenweg',
  'Musterdorf 12, Hinterhof',
  'Musterdorf, Siedlung A 12',
  'Musterdorf, Hauptstraße 5, Top B2',
  'Musterdorf,2. Gasse',
  'Musterdorf - Ruster Straße 12',
  'Hauptstr. 1, 3999 Musterdorf',
])('only the settlement of "%s" is retained', (name) => {
  expect(classifyLocationName(name).municipality).toBe('Musterdorf');
});

test.each([
  ['B17 Musterstraße 12', 'B17'],
  ['Industriegebiet Nord 12', 'Industriegebiet Nord'],
])('the location text "%s" loses its address', (name, locationText) => {
  expect(classifyLocationName(name).locationText).toBe(locationText);
});

test.each(['Anger 12, Gols', 'Birkenweg, Gols'])(
  '"%s" loses the address before its municipality',
  (name) => {
    expect(classifyLocationName(name).municipality).toBe('Gols');
  },
);
