export const STATE_CODES = ['NO', 'OO', 'ST', 'T', 'V', 'B'] as const;

export type StateCode = (typeof STATE_CODES)[number];

export interface State {
  name: string;
  alertsSupported: boolean;
  sourceName: string;
  /** The publisher's public page, never the polled endpoint. */
  sourceUrl: string;
}

export const STATES: Record<StateCode, State> = {
  NO: {
    name: 'Niederösterreich',
    alertsSupported: true,
    sourceName: 'WASTL Niederösterreich',
    sourceUrl: 'https://infoscreen.florian10.info/ows/wastlmobileweb/',
  },
  OO: {
    name: 'Oberösterreich',
    alertsSupported: true,
    sourceName: 'Oö. Landes-Feuerwehrverband',
    sourceUrl: 'https://einsaetze.ooelfv.at/einsatz/aktuell',
  },
  ST: {
    name: 'Steiermark',
    alertsSupported: false,
    sourceName: 'Landesfeuerwehrverband Steiermark',
    sourceUrl: 'https://einsatzkarte.lfvstmk.at/karte_app_public.html',
  },
  T: {
    name: 'Tirol',
    alertsSupported: false,
    sourceName: 'Landes-Feuerwehrverband Tirol',
    sourceUrl: 'https://feuerwehr.tirol/aktuelle-alarmierungen/',
  },
  V: {
    name: 'Vorarlberg',
    alertsSupported: false,
    sourceName: 'Landesfeuerwehrverband Vorarlberg',
    sourceUrl: 'https://www.lfv-vorarlberg.at/',
  },
  B: {
    name: 'Burgenland',
    alertsSupported: true,
    sourceName: 'Landessicherheitszentrale Burgenland',
    sourceUrl: 'https://www.lsz-b.at/fuer-einsatzorganisationen/feuerwehr-einsatzkarte/',
  },
};

export function mapStateCodes<Value>(
  createValue: (stateCode: StateCode) => Value,
): Record<StateCode, Value> {
  const entries = STATE_CODES.map((stateCode) => [stateCode, createValue(stateCode)]);
  return Object.fromEntries(entries) as Record<StateCode, Value>;
}
