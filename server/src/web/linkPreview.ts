import { getLocationLabel, getTypeLabel } from '../incidents/germanText.js';
import type { Incident } from '../incidents/schemas.js';
import { type StateCode, STATES } from '../states/states.js';
import { formatViennaTime } from '../time/vienna.js';

const DISCLAIMER = 'Inoffizielle Übersicht von Einsatzblick';

const STATE_PREPOSITIONS: Partial<Record<StateCode, string>> = { ST: 'in der', B: 'im' };

/** Messengers store a preview indefinitely, so it states neither a status nor a count. */
export interface LinkPreview {
  title: string;
  /** Starts with the disclaimer, because messengers truncate the end. */
  description: string;
}

export const DEFAULT_PREVIEW: LinkPreview = {
  title: 'Gemeldete Feuerwehreinsätze in Österreich',
  description: `${DISCLAIMER}. Meldungen können verspätet sein oder fehlen.`,
};

function describeAlarmTime({ alarmAt, alarmTimePrecision }: Incident): string {
  const date = formatViennaTime(new Date(alarmAt), 'dd.MM.yyyy');
  if (alarmTimePrecision === 'date') return `Alarmiert am ${date}`;
  const label = alarmTimePrecision === 'exact' ? 'Alarmiert' : 'Erstmals gesehen';
  return `${label} am ${date} um ${formatViennaTime(new Date(alarmAt), 'HH:mm')} Uhr`;
}

function getDrillPrefix({ isDrill, isDrillUncertain }: Incident): string {
  if (isDrillUncertain) return 'Möglicherweise Übung: ';
  return isDrill ? 'Übung oder Probe: ' : '';
}

export function createIncidentPreview(incident: Incident): LinkPreview {
  const { sourceName } = STATES[incident.stateCode];
  return {
    title: `${getDrillPrefix(incident)}${getTypeLabel(incident)} – ${getLocationLabel(incident)}`,
    description: `${DISCLAIMER}. ${describeAlarmTime(incident)}. Quelle: ${sourceName}.`,
  };
}

export function createStatePreview(stateCode: StateCode, isSourceConfigured: boolean): LinkPreview {
  const preposition = STATE_PREPOSITIONS[stateCode] ?? 'in';
  return {
    title: `Gemeldete Feuerwehreinsätze ${preposition} ${STATES[stateCode].name}`,
    description: isSourceConfigured
      ? DEFAULT_PREVIEW.description
      : `${DISCLAIMER}. Für dieses Bundesland ist keine Datenquelle angebunden.`,
  };
}
