import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { useNow } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Incident } from '@/services/api';
import { SPACING } from '@/theme';
import {
  formatDate,
  formatDuration,
  formatRelativeTime,
  formatTimestamp,
} from '@/utils/formatTime';
import { getIncidentDuration } from '@/utils/incidentDuration';
import { MINUTE_MS, toViennaTime } from '@/utils/viennaTime';
import { TimeTile, type TimeTileContent } from './TimeTile';

function describeAlarmTime(t: TFunction, incident: Incident, nowMs: number): TimeTileContent {
  const { date, time } = toViennaTime(incident.alarmAt);
  const longDate = formatDate(t, date, 'long');
  const relativeTime = formatRelativeTime(t, incident.alarmAt, nowMs);
  switch (incident.alarmTimePrecision) {
    case 'exact':
      return { value: time, notes: [longDate, relativeTime] };
    case 'first_seen':
      return { value: longDate, notes: [t('incident.firstSeen', { time }), relativeTime] };
    case 'date':
      return { value: longDate, notes: [t('detail.timeOfDayNotPublished')] };
  }
}

function describeEnd(
  t: TFunction,
  incident: Incident,
  lastConfirmedAt: string | null,
  today: string,
): string[] {
  const formatTime = (instant: string): string => formatTimestamp(t, instant, today, 'inline');
  if (incident.status === 'active') {
    return [
      lastConfirmedAt === null
        ? t('detail.stillActive')
        : t('detail.lastSeenActive', { time: formatTime(lastConfirmedAt) }),
    ];
  }
  if (incident.endedAt === null) return [];
  const key = incident.endTimePrecision === 'exact' ? 'detail.endedAt' : 'detail.lastSeenActive';
  return [t(key, { time: formatTime(incident.endedAt) })];
}

function formatIncidentDuration(
  t: TFunction,
  incident: Incident,
  activeUntilMs: number,
): string | null {
  const duration = getIncidentDuration(incident, activeUntilMs);
  if (!duration) return null;
  const text = formatDuration(t, duration.durationMs);
  if (!duration.isLowerBound) return text;
  // A lower bound of 0 minutes carries no information.
  return duration.durationMs < MINUTE_MS ? null : t('detail.minimumDuration', { duration: text });
}

interface IncidentTimesProps {
  incident: Incident;
  /** When the data is not current: the time at which an active incident's duration stops. */
  lastConfirmedAt: string | null;
}

export function IncidentTimes({ incident, lastConfirmedAt }: IncidentTimesProps): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const hasLargeText = useHasLargeText();
  const activeUntilMs = lastConfirmedAt === null ? nowMs : Date.parse(lastConfirmedAt);
  return (
    <Columns isStacked={hasLargeText} gap={SPACING.md}>
      <TimeTile label={t('detail.alarmTime')} {...describeAlarmTime(t, incident, nowMs)} />
      <TimeTile
        label={t('detail.duration')}
        value={formatIncidentDuration(t, incident, activeUntilMs)}
        notes={describeEnd(t, incident, lastConfirmedAt, toViennaTime(nowMs).date)}
      />
    </Columns>
  );
}
