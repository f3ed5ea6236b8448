import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { BUILD_CONFIG } from '@/constants/buildConfig';
import { GoogleMap } from './google/GoogleMap';
import type { IncidentMapProps } from './incidentMapProps';
import { OutlineMap } from './outline/OutlineMap';

const READY_TIMEOUT_MS = 6000;

/** The Google map if the build has a key and the map comes up in time, otherwise the outline map. */
export function IncidentMap(props: IncidentMapProps): ReactNode {
  const [googleStatus, setGoogleStatus] = useState<'starting' | 'ready' | 'unavailable'>(
    // Without a key, mounting the Google map crashes on Android.
    BUILD_CONFIG.hasGoogleMapsKey ? 'starting' : 'unavailable',
  );
  // The native map does not start while another screen covers it.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (googleStatus !== 'starting' || !isFocused) return undefined;
    const timeout = setTimeout(() => setGoogleStatus('unavailable'), READY_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [googleStatus, isFocused]);

  if (googleStatus === 'unavailable') return <OutlineMap {...props} />;
  return <GoogleMap {...props} onReady={() => setGoogleStatus('ready')} />;
}
