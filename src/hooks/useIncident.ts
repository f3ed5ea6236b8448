import { api, isNotFoundError, type Incident } from '@/services/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLoadedIncident } from '@/store/loadedIncidents';
import { useVisiblePolling } from './useVisiblePolling';

export interface IncidentResult {
  /** Available at once if any loaded list contains it. */
  incident: Incident | undefined;
  isNotFound: boolean;
  hasRequestFailed: boolean;
  refresh: () => Promise<unknown>;
}

export function useIncident(incidentId: string): IncidentResult {
  const dispatch = useAppDispatch();
  const queryArg = { id: incidentId };
  const pollingOptions = useVisiblePolling(api.endpoints.getIncident, queryArg);
  const { error, refetch } = api.useGetIncidentQuery(queryArg, pollingOptions);
  const incident = useAppSelector((state) => selectLoadedIncident(state, incidentId));
  const isNotFound = isNotFoundError(error);

  // The source status, which decides whether the incident is current, is in the state's response.
  function refreshIncident(): Promise<unknown> {
    if (incident) {
      dispatch(
        api.util.prefetch('getStateIncidents', { code: incident.stateCode }, { force: true }),
      );
    }
    return refetch();
  }

  return {
    incident: isNotFound ? undefined : incident,
    isNotFound,
    hasRequestFailed: error !== undefined,
    refresh: refreshIncident,
  };
}
