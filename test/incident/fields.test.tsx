import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressElement } from '../support/launchApp';
import { getField, openIncident } from './openIncident';

const NOT_PUBLISHED = /not published by source$/;

test('acceptance check 3: detail with missing fields', async () => {
  await openIncident({ departments: [] });

  expect(getField('Dispatched')).toHaveTextContent(NOT_PUBLISHED);
});

test.each([
  ['Municipality', { municipality: null }],
  ['District', { districtId: null }],
  ['Wording of the source', { typeText: null }],
  ['Code of the source', { typeCode: null }],
  ['Source timestamp', { sourceUpdatedAt: null }],
  ['Duration', { status: 'ended', endedAt: null }],
  ['Alarm time', { alarmTimePrecision: 'date' }],
  ['Type', { type: 'other', typeCode: null, typeText: null }],
  ['Type', { stateCode: 'T', type: 'other', typeCode: null, typeText: 'Einsatz' }],
])('"%s" reads "not published by source" for %j', async (label, overrides) => {
  await openIncident(overrides);

  expect(getField(label)).toHaveTextContent(NOT_PUBLISHED);
});

test.each([
  ['Municipality', /Baden$/],
  ['District', /Baden$/],
  ['State', /Lower Austria$/],
  ['Type', /Fire$/],
  ['Wording of the source', /Zimmerbrand$/],
  ['Code of the source', /B2$/],
  ['Source timestamp', /14:20$/],
])('"%s" shows its published value', async (label, expectedValue) => {
  await openIncident();

  expect(getField(label)).toHaveTextContent(expectedValue);
});

test("a Styrian municipality is labelled as the department's", async () => {
  await openIncident({ stateCode: 'ST', districtId: '612', municipality: 'Liezen' });

  expect(getField('Municipality of the department')).toHaveTextContent(/Liezen$/);
});

test('a motorway direction is shown as published, not as a municipality', async () => {
  await openIncident({ municipality: null, locationText: 'FR Wien' });

  expect(getField('Published location')).toHaveTextContent(/FR Wien$/);
});

test.each(['T', 'B'])(
  'a label derived from a code in %s is not presented as the wording of the source',
  async (stateCode) => {
    await openIncident({ stateCode, typeCode: 'BMA', typeText: 'Brandmeldealarm' });

    expect(getField('Wording of the source')).toHaveTextContent(NOT_PUBLISHED);
    expect(getField('Derived from the code')).toHaveTextContent(/Brandmeldealarm$/);
  },
);

test('a report without code and wording is titled as of unknown type', async () => {
  await openIncident({ stateCode: 'B', type: 'other', typeCode: null, typeText: 'Einsatz' });

  expect(screen.getByRole('heading', { name: 'Incident of unknown type' })).toBeOnTheScreen();
});

test('a code without a known meaning has no derived label', async () => {
  await openIncident({ stateCode: 'B', type: 'other', typeCode: 'X9', typeText: 'X9' });

  expect(screen.queryByText('Derived from the code')).not.toBeOnTheScreen();
});

test('a drill is labelled', async () => {
  await openIncident({ isDrill: true });

  expect(screen.getByText('Drill or test')).toBeOnTheScreen();
});

test('an uncertain drill is not claimed to be a drill', async () => {
  await openIncident({ isDrill: true, isDrillUncertain: true });

  expect(screen.getByText('Possibly a drill')).toBeOnTheScreen();
  expect(screen.queryByText('Drill or test')).not.toBeOnTheScreen();
});

test("the source's name opens its public page", async () => {
  Linking.openURL.mockResolvedValue(true);
  await openIncident({ stateCode: 'OO' });

  await pressElement(screen.getByRole('link', { name: 'Oö. Landes-Feuerwehrverband' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://einsaetze.ooelfv.at/einsatz/aktuell');
});

test('the disclaimer names the source', async () => {
  await openIncident({ stateCode: 'OO' });

  expect(
    screen.getByText(/^As reported by Oö. Landes-Feuerwehrverband\..*stay away from the scene\.$/),
  ).toBeOnTheScreen();
});
