import { ZONES } from '../../../src/sources/lowerAustria/zones.js';
import { formatViennaTime } from '../../../src/time/vienna.js';
import type { ScenarioName } from '../scenarios.js';
import { getLocationName, type SimulatedIncident } from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const TYPES: Record<ScenarioName, [code: string, text: string]> = {
  fire: ['B3', 'Wohnhausbrand'],
  vehicleFire: ['B2', 'Fahrzeugbrand'],
  chimneyFire: ['B1', 'Kaminbrand'],
  fireAlarm: ['B1', 'Brandmeldeanlage ausgelöst'],
  technical: ['T1', 'Fahrzeugbergung'],
  roadAccident: ['T1', 'Verkehrsunfall'],
  stormDamage: ['T1', 'Sturmschaden - Baum über Fahrbahn'],
  flooding: ['T1', 'Auspumparbeiten'],
  doorOpening: ['T1', 'Türöffnung'],
  rescue: ['T2', 'Menschenrettung nach Verkehrsunfall'],
  animalRescue: ['T1', 'Tierrettung'],
  hazmat: ['S1', 'Gasaustritt'],
  fireWatch: ['B0', 'Brandsicherheitswache'],
  drill: ['U1', 'Übung'],
  uncertainDrill: ['U2', 'Abschnittsübung'],
};

export function createDetailToken(incident: SimulatedIncident): string {
  return Buffer.from(`incident:${incident.number}`).toString('base64');
}

function renderCommonFields(incident: SimulatedIncident): object {
  const [code, text] = incident.scenario ? TYPES[incident.scenario] : ['', ''];
  const [date, time] = formatViennaTime(incident.alarmAt, 'dd.MM.yyyy HH:mm:ss').split(' ');
  const location = getLocationName(incident) ?? '';
  return { m: text, a: code, n: String(incident.number), o: location, o2: '', d: date, t: time };
}

function renderRow(incident: SimulatedIncident): object {
  const zone = ZONES.find(({ districtIds }) => districtIds.includes(incident.districtId ?? ''));
  return { ...renderCommonFields(incident), i: createDetailToken(incident), b: zone?.code ?? '' };
}

/** The `Dispo` array of a detail response: each department and one of its vehicles. */
export function renderUnits({ departments }: SimulatedIncident): object[] {
  return departments
    .flatMap(({ name }) => [`${name} (FF)`, `${name} (HLF2)`])
    .map((unitName) => ({ n: unitName, s: '1', dt: '', at: 'own', ot: '', it: '' }));
}

export function renderDetail(incident: SimulatedIncident): string {
  return JSON.stringify({ ...renderCommonFields(incident), p: '', Dispo: renderUnits(incident) });
}

export const lowerAustriaFormat: WireFormat = {
  endedRowRetentionMinutes: 0,
  publishesEndTime: false,
  renderFeed: (incidents) => JSON.stringify({ Einsatz: incidents.map(renderRow) }),
};
