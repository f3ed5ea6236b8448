import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { useServices } from '@/services/services';
import { subscribeToDeviceEvents } from './deviceEvents';
import { subscribeToStoredFavorites } from './favorites';
import { subscribeToStoredSettings } from './settings';
import { createAppStore } from './store';

/** Renders its children once device storage has been read. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  const [persistor] = useState(() => persistStore(store));
  useEffect(() => subscribeToDeviceEvents(store.dispatch), [store]);
  useEffect(() => subscribeToStoredFavorites(store.dispatch), [store]);
  useEffect(() => subscribeToStoredSettings(store.dispatch), [store]);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
