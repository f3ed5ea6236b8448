import { createIncidentId } from '../../src/incidents/incidentId.js';
import type { StateCode } from '../../src/states/states.js';
import { WIRE_FORMATS } from './formats/wireFormats.js';
import { parseSimulatedIncident } from './parseSimulatedIncident.js';
import { getEndTime, MINUTE_MS, type SimulatedIncident } from './simulatedIncident.js';
import { listTimelineIncidents } from './timeline.js';

export const FAILURE_MODES = ['status', 'html'] as const;

function hasIncidentId(incident: SimulatedIncident, incidentId: string): boolean {
  return parseSimulatedIncident(incident).incidents.some(
    ({ sourceId }) => createIncidentId(incident.stateCode, sourceId) === incidentId,
  );
}

/** The mutable state of one simulated source. */
export class SimulatedSource {
  /** `status` answers with HTTP 503; `html` answers with a web page and HTTP 200. */
  failureMode: (typeof FAILURE_MODES)[number] | null = null;
  delayMs = 0;
  readonly addedIncidents: SimulatedIncident[] = [];
  /** End times set by command, by incident number. */
  private readonly endTimes = new Map<number, Date>();

  constructor(
    readonly stateCode: StateCode,
    private readonly hasBackgroundActivity: boolean,
  ) {}

  /** The incidents in the feed at `now`, newest first. */
  listIncidents(now: Date): SimulatedIncident[] {
    const { endedRowRetentionMinutes } = WIRE_FORMATS[this.stateCode];
    const from = new Date(now.getTime() - endedRowRetentionMinutes * MINUTE_MS);
    const backgroundIncidents = this.hasBackgroundActivity
      ? listTimelineIncidents(this.stateCode, { from, to: now })
      : [];
    return [...this.addedIncidents, ...backgroundIncidents]
      .map((incident) => ({
        ...incident,
        endsAt: this.endTimes.get(incident.number) ?? incident.endsAt,
      }))
      .filter((incident) => !getEndTime(incident, from))
      .sort((a, b) => b.alarmAt.getTime() - a.alarmAt.getTime());
  }

  /** Ends the running incident with the API id `incidentId`, or all. Returns their count. */
  endIncidents(now: Date, incidentId?: string): number {
    const incidents = this.listIncidents(now)
      .filter((incident) => !getEndTime(incident, now))
      .filter((incident) => incidentId === undefined || hasIncidentId(incident, incidentId));
    for (const { number } of incidents) this.endTimes.set(number, now);
    return incidents.length;
  }

  clearFaults(): void {
    this.failureMode = null;
    this.delayMs = 0;
  }

  /** Reverts the effects of all commands. */
  resetState(): void {
    this.clearFaults();
    this.addedIncidents.length = 0;
    this.endTimes.clear();
  }
}

export type SimulatedSources = Record<StateCode, SimulatedSource>;
