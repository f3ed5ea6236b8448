import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { DepartmentsScreen } from '@/screens/DepartmentsScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { MapScreen } from '@/screens/MapScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { playSelectionHaptic } from '@/services/haptics';
import { useAppSelector } from '@/store/hooks';
import { FONT_FAMILY, TAB_BAR_HEIGHT, useAppTheme } from '@/theme';
import type { TabParamList } from './routes';
import { TabIcon } from './TabIcon';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = { Map: MapIcon, History: CalendarClock, Departments: Warehouse, Settings };

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const lastStateCode = useAppSelector((state) => state.settings.lastStateCode);
  return (
    <Tabs.Navigator
      // `history` drops a revisited tab, after which the browser's back button leaves the app early.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarLabel: t(`common.tabs.${route.name}`),
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILY.regular,
          fontSize: 10,
          lineHeight: 14,
          // Fits "Einstellungen" into a quarter of 320 px.
          letterSpacing: -0.25,
        },
        tabBarInactiveTintColor: palette.icon,
        tabBarIcon: ({ focused }) => <TabIcon icon={TAB_ICONS[route.name]} isFocused={focused} />,
        ...(isWideLayout
          ? {
              tabBarPosition: 'left',
              tabBarVariant: 'material',
              tabBarActiveBackgroundColor: palette.activeTabContainer,
            }
          : { tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom } }),
      })}
    >
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        initialParams={{ stateCode: lastStateCode }}
        options={({ route }) => ({ title: t(`common.states.${route.params.stateCode}`) })}
      />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Departments" component={DepartmentsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
