import { ApiStandIn } from '../../dev/apiStandIn/ApiStandIn';
import { launchApp } from './launchApp';

export function launchOffline(path = null) {
  const api = new ApiStandIn();
  api.failure = 'networkError';
  return launchApp({ api, path });
}
