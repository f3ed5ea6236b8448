import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getInitialURL } from 'expo-linking';
import { STATE_CODES } from '@/constants/states';
import type { StateCode } from '@/services/api';
import type { RootStackParamList } from './routes';

// Path patterns take no flags, so each letter lists both cases: `[Nn][Oo]|[Oo][Oo]|…`.
const STATE_CODE_PATTERN = STATE_CODES.join('|').replace(
  /\w/g,
  (letter) => `[${letter}${letter.toLowerCase()}]`,
);

/** A query parameter, as in `/?stateCode=XX`, is not checked against `STATE_CODE_PATTERN`. */
function parseStateCode(text: string): StateCode {
  return STATE_CODES.find((stateCode) => stateCode === text.toUpperCase()) ?? 'NO';
}

/** `/history` and `/departments` are API routes, so their screens have other paths. */
export function createLinkingOptions(prefixes: string[]): LinkingOptions<RootStackParamList> {
  return {
    prefixes,
    // React Navigation's default discards the launch URL when reading it takes over 150 ms.
    getInitialURL,
    // On a phone, the path still has its fragment, which would become part of the last segment.
    getStateFromPath: (path, options) => getStateFromPath(path.replace(/#.*/, ''), options),
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Map: {
              path: `state/:stateCode(${STATE_CODE_PATTERN})`,
              alias: [''],
              parse: { stateCode: parseStateCode },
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
