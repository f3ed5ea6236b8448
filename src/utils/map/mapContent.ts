import type { Incident, StateCode } from '@/services/api';
import type { FeedStatus } from '../feedStatus';
import { filterByDistrict, getDistrictLevel, type DistrictLevel } from './districtLevels';
import { listDistricts, type District } from './geography';

export interface MapFeed {
  stateCode: StateCode;
  status: FeedStatus;
  incidents: Incident[];
}

export interface DistrictSummary {
  district: District;
  incidents: Incident[];
  level: DistrictLevel;
}

export interface MapContent extends MapFeed {
  /** Smallest district first. */
  districts: DistrictSummary[];
}

export function createMapContent(feed: MapFeed): MapContent {
  const districts = listDistricts(feed.stateCode).map((district) => {
    const incidents = filterByDistrict(feed.incidents, district.id);
    const level = getDistrictLevel(district.id, incidents.length, feed.status);
    return { district, incidents, level };
  });
  return { ...feed, districts };
}
