import type { SourceAdapter } from '../adapter.js';
import { parseDirectoryEntry } from './departments.js';
import { fetchDetails } from './fetchDetails.js';
import { parseFeed, type LowerAustriaIncident } from './parseFeed.js';

export const lowerAustriaAdapter: SourceAdapter<LowerAustriaIncident> = {
  defaultUrl: 'https://infoscreen.florian10.info/OWS/wastlMobile/getEinsatzAktiv.ashx',
  // The list regularly omits running incidents for several minutes.
  absenceGracePeriodMs: 10 * 60_000,
  parseFeed,
  fetchDetails,
  parseDirectoryEntry,
};
