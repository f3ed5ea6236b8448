import type { State, StateCode } from '@/services/api';

export const STATE_CODES = ['NO', 'OO', 'ST', 'T', 'V', 'B'] as const satisfies StateCode[];

export interface StateFacts extends Pick<State, 'alertsSupported' | 'sourceName' | 'sourceUrl'> {
  /** False where the source publishes only a code, so that `typeText` is derived from it. */
  publishesWording: boolean;
  /** The source names one department per incident, however many are deployed. */
  namesOneDepartment?: boolean;
  /** The source names no location, so `municipality` is that of the department. */
  usesDepartmentMunicipality?: boolean;
  /** Departments need a request per incident, which can be pending or fail. */
  listsDepartmentsSeparately?: boolean;
  /** A city whose professional brigade does not report to the source. */
  omittedDistrictId?: string;
}

/** Bundled, so that sources can be named offline. */
export const STATES: Record<StateCode, StateFacts> = {
  NO: {
    alertsSupported: true,
    publishesWording: true,
    listsDepartmentsSeparately: true,
    sourceName: 'WASTL Niederösterreich',
    sourceUrl: 'https://infoscreen.florian10.info/ows/wastlmobileweb/',
  },
  OO: {
    alertsSupported: true,
    publishesWording: true,
    omittedDistrictId: '401',
    sourceName: 'Oö. Landes-Feuerwehrverband',
    sourceUrl: 'https://einsaetze.ooelfv.at/einsatz/aktuell',
  },
  ST: {
    alertsSupported: false,
    publishesWording: true,
    namesOneDepartment: true,
    usesDepartmentMunicipality: true,
    omittedDistrictId: '601',
    sourceName: 'Landesfeuerwehrverband Steiermark',
    sourceUrl: 'https://einsatzkarte.lfvstmk.at/karte_app_public.html',
  },
  T: {
    alertsSupported: false,
    publishesWording: false,
    sourceName: 'Landes-Feuerwehrverband Tirol',
    sourceUrl: 'https://feuerwehr.tirol/aktuelle-alarmierungen/',
  },
  V: {
    alertsSupported: false,
    publishesWording: true,
    sourceName: 'Landesfeuerwehrverband Vorarlberg',
    sourceUrl: 'https://www.lfv-vorarlberg.at/',
  },
  B: {
    alertsSupported: true,
    publishesWording: false,
    sourceName: 'Landessicherheitszentrale Burgenland',
    sourceUrl: 'https://www.lsz-b.at/fuer-einsatzorganisationen/feuerwehr-einsatzkarte/',
  },
};
