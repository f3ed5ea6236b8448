import type { Feed } from '../../src/sources/adapter.js';
import { SOURCE_ADAPTERS } from '../../src/sources/adapters.js';
import { parseDetail } from '../../src/sources/lowerAustria/departments.js';
import { parseFeed as parseLowerAustriaFeed } from '../../src/sources/lowerAustria/parseFeed.js';
import { renderUnits } from './formats/lowerAustria.js';
import { WIRE_FORMATS } from './formats/wireFormats.js';
import type { SimulatedIncident } from './simulatedIncident.js';

/** What the real adapter reads from a feed that lists only `incident`, at its alarm time. */
export function parseSimulatedIncident(incident: SimulatedIncident): Feed {
  const { stateCode, alarmAt } = incident;
  const body = WIRE_FORMATS[stateCode].renderFeed([incident], alarmAt);
  if (stateCode !== 'NO') return SOURCE_ADAPTERS[stateCode].parseFeed(body, alarmAt);

  const feed = parseLowerAustriaFeed(body, alarmAt);
  const detailBody = JSON.stringify({ Dispo: renderUnits(incident) });
  const incidents = feed.incidents.map((row) => ({
    ...row,
    departments: parseDetail(detailBody, row.zone),
  }));
  return { ...feed, incidents };
}
