import type { ScenarioName } from '../scenarios.js';
import { getEndTime, getLocationName, type SimulatedIncident } from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const TYPES: Record<ScenarioName, [code: string, description: string]> = {
  fire: ['f4', 'Gebäudebrand'],
  vehicleFire: ['f2', 'Fahrzeugbrand'],
  chimneyFire: ['f3', 'Kaminbrand'],
  fireAlarm: ['f14', 'Brandmeldeanlage ausgelöst'],
  technical: ['t1', 'Fahrzeugbergung'],
  roadAccident: ['t2', 'Verkehrsunfall'],
  stormDamage: ['t9', 'Sturmschaden'],
  flooding: ['t1', 'Wasser im Keller'],
  doorOpening: ['t1', 'Türöffnung'],
  rescue: ['t3', 'Verkehrsunfall mit eingeklemmter Person'],
  animalRescue: ['t1', 'Kleine technische Hilfeleistung'],
  hazmat: ['t7', 'Gasaustritt'],
  fireWatch: ['f10', 'Unklare Lage'],
  drill: ['f30', 'Proberuf'],
  uncertainDrill: ['f30', 'Proberuf'],
};

function renderFeature(incident: SimulatedIncident, now: Date): object {
  const { scenario, municipality, districtId, departments, alarmAt } = incident;
  const [code, description] = scenario ? TYPES[scenario] : [];
  return {
    type: 'Feature',
    id: incident.number,
    geometry: municipality && { type: 'Point', coordinates: [municipality.lon, municipality.lat] },
    properties: {
      alarmAt,
      endedAt: getEndTime(incident, now),
      code,
      description,
      municipality: getLocationName(incident),
      districtId,
      departments: departments.map(({ name }) => name),
    },
  };
}

export const vorarlbergFormat: WireFormat = {
  endedRowRetentionMinutes: 60,
  publishesEndTime: true,
  renderFeed: (incidents, now) =>
    JSON.stringify({
      type: 'FeatureCollection',
      updatedAt: now,
      features: incidents.map((incident) => renderFeature(incident, now)),
    }),
};
