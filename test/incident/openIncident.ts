import { screen } from '@testing-library/react-native';
import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { launchApp } from '../support/launchApp';

export async function openIncident(
  overrides = {},
  { api = new ApiStandIn(), ...launchOptions } = {},
) {
  const incident = api.addIncident(overrides);
  return {
    incident,
    ...(await launchApp({ api, path: `/incident/${incident.id}`, ...launchOptions })),
  };
}

export const getField = (label) => screen.getByTestId(`field-${label}`);
