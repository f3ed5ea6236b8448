import about from './about.json';
import common from './common.json';
import departments from './departments.json';
import detail from './detail.json';
import feed from './feed.json';
import history from './history.json';
import incident from './incident.json';
import independence from './independence.json';
import map from './map.json';
import notifications from './notifications.json';
import settings from './settings.json';
import share from './share.json';
import storage from './storage.json';
import time from './time.json';

export const de = {
  about,
  common,
  departments,
  detail,
  feed,
  history,
  incident,
  independence,
  map,
  notifications,
  settings,
  share,
  storage,
  time,
};
