import { getDistrictName } from '../../../src/geo/districts.js';
import { DISTRICT_IDS } from '../../../src/sources/upperAustria/districts.js';
import { formatViennaTime } from '../../../src/time/vienna.js';
import type { ScenarioName } from '../scenarios.js';
import {
  getLocationName,
  type SimulatedDepartment,
  type SimulatedIncident,
} from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const TYPES: Record<ScenarioName, [kind: string, type: string, subtype: string, text: string]> = {
  fire: ['BRAND', 'B1-GEB', 'GEBÄUDE-BR', 'Brand Wohnhaus'],
  vehicleFire: ['BRAND', 'B0-FZG-PKW', 'PKW-BR', 'Brand PKW'],
  chimneyFire: ['BRAND', 'B0-SONST-KAMIN', 'KAMIN-BR', 'Brand Kamin'],
  fireAlarm: ['BRAND', 'B0-BMA', 'BMA1-BR', 'Brandmeldealarm'],
  technical: ['TEE', 'T0-BERG-FZGKL', 'FZGPKWBERGEN-TE', 'Fahrzeugbergung'],
  roadAccident: ['PERSON', 'V0-AUFRÄUM', 'AUFRÄUM-VU', 'Aufräumarbeiten nach Verkehrsunfall'],
  stormDamage: ['TEE', 'T0-SICH-BAUM-U', 'BAUMFREIMA-TE', 'Umgestürzter Baum'],
  flooding: ['TEE', 'T0-ÜBERFL-GEB', 'ÜBERFLKELLER-TE', 'Keller unter Wasser'],
  doorOpening: ['TEE', 'T0-ÖFFNEN-UNFALL', 'UNFALLVERD-TE', 'Türöffnung'],
  rescue: ['PERSON', 'V1-PERS-PKW', 'PERSPKW-VU', 'Personenrettung nach Verkehrsunfall'],
  animalRescue: ['TEE', 'T0-TIER-RETTUNG', 'KLEINTIERRETT-TE', 'Tierrettung'],
  hazmat: ['SONSTIGE', 'S0-GAS', 'GASAUSTR-SCHAD', 'Gasaustritt'],
  fireWatch: ['SELBST', 'SELBST', 'SIRFEUER-SELBST', 'Sirene von der Feuerwehr ausgelöst'],
  drill: ['SONSTIGE', 'PROBE', 'FFW-WE-PROBE', 'Probealarm'],
  uncertainDrill: ['SELBST', 'SELBST', 'TETRA-SELBST', 'Einsatz od. Einsatzübung'],
};

function formatTimestamp(instant: Date): string {
  return formatViennaTime(instant, 'EEE, dd MMM yyyy HH:mm:ss ZZZ');
}

function renderIndexedList(entries: object[]): object {
  return Object.fromEntries(entries.entries());
}

function renderDepartment({ name, districtId, serialNumber }: SimulatedDepartment): object {
  const localNumber = String(DISTRICT_IDS.indexOf(districtId)).padStart(2, '0') + serialNumber;
  return { fwnr: Number(`4${localNumber}`), fwname: `Feuerwehr/Florian ${name} (${localNumber})` };
}

function renderRow(incident: SimulatedIncident): object {
  const { scenario, municipality, districtId, departments } = incident;
  const [kind = '', type = '', subtype = '', text = ''] = scenario ? TYPES[scenario] : [];
  return {
    num1: `E${incident.number}`,
    startzeit: formatTimestamp(incident.alarmAt),
    inzeit: '',
    status: 'offen',
    einsatzart: kind,
    einsatztyp: { id: type, text },
    einsatzsubtyp: { id: subtype, text },
    adresse: { emun: getLocationName(incident) ?? '' },
    wgs84: { lng: municipality?.lon.toFixed(4) ?? null, lat: municipality?.lat.toFixed(4) ?? null },
    bezirk: districtId
      ? { id: DISTRICT_IDS.indexOf(districtId), text: getDistrictName(districtId) }
      : { id: 'SBG', text: 'Salzburg' },
    feuerwehrenarray: renderIndexedList(departments.map(renderDepartment)),
    cntfeuerwehren: departments.length,
  };
}

function renderFeed(incidents: SimulatedIncident[], now: Date): string {
  const rows = incidents.map((incident) => ({ einsatz: renderRow(incident) }));
  return JSON.stringify({
    webext2: true,
    title: 'laufend',
    pubDate: formatTimestamp(now),
    cnt_einsaetze: rows.length,
    ...(rows.length > 0 && { einsaetze: renderIndexedList(rows) }),
  });
}

export const upperAustriaFormat: WireFormat = {
  endedRowRetentionMinutes: 0,
  publishesEndTime: false,
  renderFeed,
};
