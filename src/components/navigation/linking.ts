import type { LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { STATE_CODES } from '@/constants/states';
import type { RootStackParamList } from './routes';

// Path patterns take no flags, so each letter lists both cases: `[Nn][Oo]|[Oo][Oo]|…`.
const STATE_CODE_PATTERN = STATE_CODES.join('|').replace(
  /\w/g,
  (letter) => `[${letter}${letter.toLowerCase()}]`,
);

/** `/history` and `/departments` are API routes, so their screens have other paths. */
export function createLinkingOptions(prefixes: string[]): LinkingOptions<RootStackParamList> {
  return {
    prefixes,
    // React Navigation's default discards the launch URL when reading it takes over 150 ms.
    getInitialURL,
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Map: {
              path: `state/:stateCode(${STATE_CODE_PATTERN})`,
              alias: [''],
              parse: { stateCode: (stateCode: string) => stateCode.toUpperCase() },
            },
            History: 'archive',
            Departments: 'search',
            Settings: 'settings',
          },
        },
        Incident: 'incident/:incidentId',
        Department: 'department/:departmentId',
        About: 'about',
        Sources: 'sources',
        Privacy: 'privacy',
        Imprint: 'imprint',
        NotFound: '*',
      },
    },
  };
}
