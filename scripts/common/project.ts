import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../server/src/config/environment';

export { PROJECT_DIRECTORY };
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
/** Output of the web build, which the server delivers. */
export const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
