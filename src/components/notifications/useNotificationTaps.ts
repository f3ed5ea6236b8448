import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import type { Unsubscribe } from '@/services/push/pushService';
import { useServices } from '@/services/services';

/** Opens the incident of a tapped notification. The push service buffers a tap until then. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  if (!navigation) throw new Error('useNotificationTaps requires a NavigationContainer');

  useEffect(() => {
    let removeTapListener: Unsubscribe | undefined;
    const addTapListener = (): void => {
      removeTapListener ??= push.onOpen((incidentId) =>
        navigation.navigate('Incident', { incidentId }),
      );
    };
    if (navigation.isReady()) addTapListener();
    const removeReadyListener = navigation.addListener('ready', addTapListener);
    return () => {
      removeReadyListener();
      removeTapListener?.();
    };
  }, [navigation, push]);
}
