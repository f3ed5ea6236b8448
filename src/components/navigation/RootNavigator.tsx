import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationController } from '@/components/notifications/NotificationController';
import { AboutScreen } from '@/screens/AboutScreen';
import { DepartmentScreen } from '@/screens/DepartmentScreen';
import { ImprintScreen } from '@/screens/ImprintScreen';
import { IncidentScreen } from '@/screens/IncidentScreen';
import { NotFoundScreen } from '@/screens/NotFoundScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { SourcesScreen } from '@/screens/SourcesScreen';
import { useServices } from '@/services/services';
import { createNavigationTheme, useAppTheme } from '@/theme';
import { createLinkingOptions } from './linking';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const MAP_STATE = { routes: [{ name: 'Tabs' }] };

/** Opens the screen of the launch URL, unless `startsAtMap` is set. */
export function RootNavigator({ startsAtMap }: { startsAtMap: boolean }): ReactNode {
  const { t } = useTranslation();
  const appTheme = useAppTheme();
  const { linkPrefixes } = useServices();
  const theme = useMemo(() => createNavigationTheme(appTheme), [appTheme]);
  const linking = useMemo(() => createLinkingOptions(linkPrefixes), [linkPrefixes]);
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={startsAtMap ? MAP_STATE : undefined}
      documentTitle={{
        formatter: (options) =>
          options?.title ? t('common.pageTitle', { title: options.title }) : t('common.appName'),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Incident" component={IncidentScreen} />
        <Stack.Screen name="Department" component={DepartmentScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Imprint" component={ImprintScreen} />
        <Stack.Screen name="NotFound" component={NotFoundScreen} />
      </Stack.Navigator>
      <NotificationController />
    </NavigationContainer>
  );
}
