import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from '@/components/AppThemeProvider';
import { LanguageProvider } from '@/components/LanguageProvider';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { ServicesContext, type Services } from '@/services/services';
import { StoreProvider } from '@/store/StoreProvider';
import { FONT_FAMILY } from '@/theme';

const FONT_ASSETS = {
  [FONT_FAMILY.regular]: require('@/assets/fonts/Montserrat-Medium.ttf'),
  [FONT_FAMILY.bold]: require('@/assets/fonts/Montserrat-Bold.ttf'),
};

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StoreProvider>
            <LanguageProvider>
              <AppThemeProvider>
                <ToastProvider>
                  {(areFontsLoaded || fontError !== null) && <RootNavigator />}
                </ToastProvider>
              </AppThemeProvider>
            </LanguageProvider>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
