import type { TFunction } from 'i18next';
import type { StateFeed } from '@/hooks/useStateFeed';
import { getDistrictName } from '../districts';
import type { FeedStatus } from '../feedStatus';
import { isOmittedBySource } from './districtLevels';

/** Says "none reported" only where a current source that covers the area reports none. */
export function formatIncidentCount(
  t: TFunction,
  count: number,
  status: FeedStatus,
  districtId: string | null,
): string {
  if (status === 'loading') return t('map.list.loading');
  const isCurrent = status === 'current';
  if (count > 0) return t(isCurrent ? 'map.list.reported' : 'map.list.lastKnown', { count });
  return t(
    isCurrent && !isOmittedBySource(districtId) ? 'map.list.noneReported' : 'map.list.unknown',
  );
}

function formatEmptyListNotice(t: TFunction, { status, stateCode }: StateFeed): string | null {
  switch (status) {
    case 'loading':
      return null;
    case 'current':
      return t('map.list.empty');
    case 'unavailable':
      return t('feed.unavailable');
    case 'notConnected':
      return t('feed.notConnected', { state: t(`common.statesAsObject.${stateCode}`) });
    case 'offline':
    case 'outdated':
    case 'sourceDown':
      return t('map.list.noCurrentData');
  }
}

/** What a list of `count` incidents, optionally of one district, leaves unsaid. */
export function listNotices(
  t: TFunction,
  feed: StateFeed,
  count: number,
  districtId: string | null,
): string[] {
  const notices: (string | null)[] = [];
  if (isOmittedBySource(districtId)) {
    notices.push(t('map.list.omittedDistrict', { district: getDistrictName(districtId) }));
  } else if (count === 0) {
    notices.push(formatEmptyListNotice(t, feed));
  }
  if (feed.omittedIncidentCount > 0) {
    notices.push(t('map.list.notSaved', { count: feed.omittedIncidentCount }));
  }
  return notices.filter((notice) => notice !== null);
}
