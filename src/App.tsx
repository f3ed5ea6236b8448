import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '@/components/AppThemeProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { LanguageProvider } from '@/components/LanguageProvider';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { PlatformAppearance } from '@/components/PlatformAppearance';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useStorageFailureToast } from '@/hooks/useStorageFailureToast';
import { api } from '@/services/api';
import { ServicesContext, type Services } from '@/services/services';
import { StoreProvider } from '@/store/StoreProvider';
import { FONT_FAMILY } from '@/theme';

const FONT_ASSETS = {
  [FONT_FAMILY.regular]: require('@/assets/fonts/Montserrat-Medium.ttf'),
  [FONT_FAMILY.bold]: require('@/assets/fonts/Montserrat-Bold.ttf'),
};

void SplashScreen.preventAutoHideAsync();

/** Mounts once storage and fonts are read, so that the first frame has the stored theme. */
function AppContent(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useStorageFailureToast();

  // Saves the imprint, so that it is readable offline without having been opened before.
  const prefetchConfig = api.usePrefetch('getConfig');
  useEffect(() => {
    prefetchConfig();
  }, [prefetchConfig]);

  return (
    <ErrorBoundary>{(startsAtMap) => <RootNavigator startsAtMap={startsAtMap} />}</ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider>
        <StoreProvider>
          <LanguageProvider>
            <AppThemeProvider>
              <PlatformAppearance />
              <ToastProvider>
                {(areFontsLoaded || fontError !== null) && <AppContent />}
              </ToastProvider>
            </AppThemeProvider>
          </LanguageProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
