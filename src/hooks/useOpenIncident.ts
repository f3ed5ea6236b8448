import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The returned function is stable, so that it can be passed to memoized rows and markers. */
export function useOpenIncident(): (incidentId: string) => void {
  const { navigate } = useNavigation();
  return useCallback((incidentId) => navigate('Incident', { incidentId }), [navigate]);
}
