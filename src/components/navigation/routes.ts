import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { StateCode } from '@/services/api';

export type TabParamList = {
  Map: { stateCode: StateCode };
  /** Unvalidated, because both values can come from a URL. */
  History: { state?: string; date?: string } | undefined;
  Departments: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Incident: { incidentId: string };
  Department: { departmentId: string };
  About: undefined;
  Sources: undefined;
  Privacy: undefined;
  Imprint: undefined;
  NotFound: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
