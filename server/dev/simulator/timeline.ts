import type { StateCode } from '../../src/states/states.js';
import { createIncident } from './createIncident.js';
import { Random } from './random.js';
import { SERIES_BY_STATE, type Series } from './series.js';
import { getEndTime, MINUTE_MS, type SimulatedIncident } from './simulatedIncident.js';

const MIN_DURATION_MINUTES = 20;
const MAX_DURATION_MINUTES = 100;
/** How far an incident of a continuous series can extend beyond each end of its period. */
const MAX_OVERLAP_MINUTES = 15;

export interface TimeRange {
  from: Date;
  to: Date;
}

function drawDurationMs(random: Random, minMinutes: number, maxMinutes: number): number {
  return random.drawInteger(minMinutes * 60, maxMinutes * 60) * 1000;
}

function drawTimeRange(series: Series, periodStartMs: number, random: Random): TimeRange {
  if (series.isContinuous) {
    const periodEndMs = periodStartMs + series.periodMinutes * MINUTE_MS;
    return {
      from: new Date(periodStartMs - drawDurationMs(random, 0, MAX_OVERLAP_MINUTES)),
      to: new Date(periodEndMs + drawDurationMs(random, 0, MAX_OVERLAP_MINUTES)),
    };
  }
  const alarmMs = periodStartMs + drawDurationMs(random, 0, series.periodMinutes);
  const durationMs = drawDurationMs(random, MIN_DURATION_MINUTES, MAX_DURATION_MINUTES);
  return { from: new Date(alarmMs), to: new Date(alarmMs + durationMs) };
}

/** Between about midnight and five in Austria, two periods in three have no incident. */
function isSkippedAtNight(periodStartMs: number, random: Random): boolean {
  const utcHour = new Date(periodStartMs).getUTCHours();
  return (utcHour >= 22 || utcHour < 4) && random.drawInteger(0, 3) > 0;
}

function listPeriodIncidents(
  stateCode: StateCode,
  series: Series,
  periodIndex: number,
): SimulatedIncident[] {
  const firstNumber = periodIndex * 1000 + SERIES_BY_STATE[stateCode].indexOf(series) * 10;
  const random = new Random(`${stateCode}:${firstNumber}`);
  const periodStartMs = periodIndex * series.periodMinutes * MINUTE_MS;
  if (!series.isContinuous && isSkippedAtNight(periodStartMs, random)) return [];
  return series.drawTemplates(stateCode, random).map((template, index) => {
    const { from: alarmAt, to: endsAt } = drawTimeRange(series, periodStartMs, random);
    return createIncident(template, { stateCode, number: firstNumber + index, alarmAt, endsAt });
  });
}

/**
 * The background incidents that are running at some moment of the time range. The result depends
 * on the arguments alone, so every process sees the same incidents.
 */
export function listTimelineIncidents(
  stateCode: StateCode,
  { from, to }: TimeRange,
  selectedSeries = SERIES_BY_STATE[stateCode],
): SimulatedIncident[] {
  const incidents: SimulatedIncident[] = [];
  for (const series of selectedSeries) {
    const periodMs = series.periodMinutes * MINUTE_MS;
    const firstIndex = Math.floor((from.getTime() - MAX_DURATION_MINUTES * MINUTE_MS) / periodMs);
    const lastIndex = Math.floor((to.getTime() + MAX_OVERLAP_MINUTES * MINUTE_MS) / periodMs);
    for (let periodIndex = firstIndex; periodIndex <= lastIndex; periodIndex++) {
      incidents.push(...listPeriodIncidents(stateCode, series, periodIndex));
    }
  }
  return incidents.filter((incident) => incident.alarmAt <= to && !getEndTime(incident, from));
}
