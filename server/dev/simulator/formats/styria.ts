import { AREA_DISTRICT_IDS } from '../../../src/sources/styria/districts.js';
import { formatViennaTime } from '../../../src/time/vienna.js';
import type { ScenarioName } from '../scenarios.js';
import { getEndTime, type SimulatedIncident } from '../simulatedIncident.js';
import type { WireFormat } from './wireFormat.js';

const BYTE_ORDER_MARK = '\ufeff';

const TYPES: Record<ScenarioName, [type: string, kind: string]> = {
  fire: ['B12-Wohnhausbrand', 'Brandeinsatz'],
  vehicleFire: ['B08-Fahrzeugbrand', 'Brandeinsatz'],
  chimneyFire: ['B03-Kaminbrand', 'Brandeinsatz'],
  fireAlarm: ['B06-BMA-Alarm', 'Brandeinsatz'],
  technical: ['T03-Fahrzeugbergung', 'Technischer Einsatz'],
  roadAccident: ['T03V-Verkehrsunfall mit Verletzten', 'Technischer Einsatz'],
  stormDamage: ['T07-Sturmschaden', 'Technischer Einsatz'],
  flooding: ['T04-Auspumpen', 'Technischer Einsatz'],
  doorOpening: ['T02-Türöffnung', 'Technischer Einsatz'],
  rescue: ['T10-Verkehrsunfall mit eingeklemmter Person', 'Technischer Einsatz'],
  animalRescue: ['T08-Tierrettung', 'Technischer Einsatz'],
  hazmat: ['T17-Schadstoffaustritt', 'Technischer Einsatz'],
  fireWatch: ['Brandsicherheitswache', ''],
  drill: ['Übung', ''],
  uncertainDrill: ['Abschnittsübung', ''],
};

function renderFeature(incident: SimulatedIncident, index: number, now: Date): object {
  const { scenario, municipality, districtId, departments } = incident;
  const [type, kind] = scenario ? TYPES[scenario] : ['', ''];
  const [department] = departments;
  return {
    type: 'Feature',
    oid: String(index + 1),
    geometry: municipality && { type: 'Point', coordinates: [municipality.lon, municipality.lat] },
    properties: {
      Datum: formatViennaTime(incident.alarmAt, 'dd.MM.yyyy'),
      Feuerwehr: department?.name ?? '',
      Instanznummer: department ? department.districtId.slice(1) + department.serialNumber : '',
      Typ: type,
      Art: kind,
      'Wehren im Einsatz': getEndTime(incident, now)
        ? 'Abgeschlossen'
        : String(Math.max(departments.length, 1)),
      Bereich: [...AREA_DISTRICT_IDS].find(([, id]) => id === districtId)?.[0] ?? '',
    },
  };
}

export const styriaFormat: WireFormat = {
  endedRowRetentionMinutes: 60,
  publishesEndTime: false,
  renderFeed(incidents, now) {
    const features = incidents.map((incident, index) => renderFeature(incident, index, now));
    return BYTE_ORDER_MARK + JSON.stringify({ type: 'FeatureCollection', features });
  },
};
