import { AREA_DISTRICT_IDS } from '../../../src/sources/burgenland/districts.js';
import type { ScenarioName } from '../scenarios.js';
import { getEndTime, getLocationName, type SimulatedIncident } from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const CODES: Record<ScenarioName, string> = {
  fire: 'B3',
  vehicleFire: 'B2',
  chimneyFire: 'B1',
  fireAlarm: 'BMA',
  technical: 'T1',
  roadAccident: 'T1',
  stormDamage: 'T0',
  flooding: 'T1',
  doorOpening: 'T0',
  rescue: 'T2',
  animalRescue: 'T0',
  hazmat: 'G1',
  fireWatch: 'B0',
  drill: 'ÜBUNG',
  uncertainDrill: 'PROBE',
};

function formatUnixSeconds(instant: Date | null): number {
  return instant ? Math.floor(instant.getTime() / 1000) : 0;
}

function renderRow(incident: SimulatedIncident, now: Date): object {
  const { scenario, districtId, departments } = incident;
  const area = [...AREA_DISTRICT_IDS].find(([, ids]) => ids.includes(districtId ?? ''));
  return {
    id: incident.number,
    code: scenario ? CODES[scenario] : '',
    place_of_operation: getLocationName(incident) ?? '',
    district: area?.[0] ?? '',
    start_time: formatUnixSeconds(incident.alarmAt),
    end_time: formatUnixSeconds(getEndTime(incident, now)),
    num_fire_services: departments.length,
    fire_services: departments.map(({ name }) => `FW ${name}`),
    info: false,
  };
}

export const burgenlandFormat: WireFormat = {
  endedRowRetentionMinutes: 120,
  publishesEndTime: true,
  renderFeed: (incidents, now) =>
    JSON.stringify({ operations: incidents.map((incident) => renderRow(incident, now)) }),
};
