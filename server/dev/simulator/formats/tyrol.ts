import { getDistrictName } from '../../../src/geo/districts.js';
import { formatViennaTime } from '../../../src/time/vienna.js';
import type { ScenarioName } from '../scenarios.js';
import { getEndTime, getLocationName, type SimulatedIncident } from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const EVENT_TYPES: Record<ScenarioName, string> = {
  fire: 'FW-A-BRANDG',
  vehicleFire: 'FW-A-BRANDK',
  chimneyFire: 'FW-B-BRANDK',
  fireAlarm: 'FW-B-BMA',
  technical: 'FW-B-TECHNIK',
  roadAccident: 'FW-B-VERKEHR',
  stormDamage: 'FW-B-TECHNIK',
  flooding: 'FW-B-WASSER',
  doorOpening: 'FW-B-TECHNIK',
  rescue: 'FW-A-RETTUNG',
  animalRescue: 'FW-B-RETTUNG',
  hazmat: 'FW-A-GAS',
  fireWatch: 'FW-B-BSW',
  drill: 'FW-B-ÜBUNG',
  uncertainDrill: 'FW-PROBE',
};

/** One row per department. */
function renderRows(incident: SimulatedIncident, now: Date): object[] {
  const { scenario, districtId, departments, alarmAt, isAlarmTimePublished } = incident;
  const row = {
    ID: String(incident.number),
    NAMEEVENTTYPE: scenario && EVENT_TYPES[scenario],
    STATUS: getEndTime(incident, now) ? 'finished' : 'alarmed',
    ALARMTIME: isAlarmTimePublished ? formatViennaTime(alarmAt, 'dd.MM.yyyy HH:mm') : null,
    ZIPCODE: null,
    CITY: getLocationName(incident) ?? (districtId && `Bezirk ${getDistrictName(districtId)}`),
  };
  if (departments.length === 0) return [row];
  return departments.map(({ name }) => ({ ...row, NAME_AT_ALARMTIME: `FF ${name} Florian` }));
}

export const tyrolFormat: WireFormat = {
  endedRowRetentionMinutes: 60,
  publishesEndTime: false,
  renderFeed: (incidents, now) =>
    JSON.stringify({
      DATA: incidents.flatMap((incident) => renderRows(incident, now)),
      generationTimeStamp: Math.floor(now.getTime() / 1000),
    }),
};
