import { SAMPLE_DEPARTMENTS } from '../../dev/apiStandIn/sampleData';
import { openDepartment, setSwitch } from '../departments/departmentScreens';
import { receiveLink } from '../support/device';
import { PUBLIC_URL } from '../support/launchApp';

export const NOTIFY_SWITCH = 'Notify me';
export const MASTER_SWITCH = 'Receive notifications';

export const GOLS_PATH = `/department/${SAMPLE_DEPARTMENTS.gols.id}`;

/** Launches the app on the page of Gols, Burgenland, and turns on its notifications. */
export async function subscribeToGols(launchOptions = {}) {
  const app = await openDepartment(SAMPLE_DEPARTMENTS.gols, launchOptions);
  await setSwitch(NOTIFY_SWITCH, true);
  return app;
}

export const openPath = (path) => receiveLink(`${PUBLIC_URL}${path}`);

/** The department ids of each subscription that the server holds. */
export const listSubscriptions = (api) => Object.values(api.data.subscriptions);

export const listSubscriptionMethods = (api) =>
  api.requests.filter(({ url }) => url.endsWith('/subscription')).map(({ method }) => method);
