import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { launchApp } from '../support/launchApp';

function openEmptyDepartment(recordedSince) {
  const api = new ApiStandIn();
  api.data.recordedSince = recordedSince;
  return launchApp({ api, path: `/department/${SAMPLE_DEPARTMENTS.gols.id}` });
}

test('an empty list says that recording began within the last 30 days', async () => {
  await openEmptyDepartment('2027-01-10T08:00:00.000Z');

  expect(screen.getByText(/^Recording only began at 09:00 on 10 Jan\./)).toBeOnTheScreen();
});

test('an empty list does not mention an earlier start of recording', async () => {
  await openEmptyDepartment('2026-11-10T08:00:00.000Z');

  expect(screen.queryByText(/^Recording only began/)).not.toBeOnTheScreen();
});
