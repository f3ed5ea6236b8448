import type { ReactNode } from 'react';
import { useStateActivities } from '@/hooks/useStateActivities';
import type { StateFeed } from '@/hooks/useStateFeed';
import type { StateCode } from '@/services/api';
import { StateChips } from './StateChips';

interface StateActivityChipsProps {
  /** The selected state's feed, so that its chip agrees with the map and the list. */
  feed: StateFeed;
  onSelect: (stateCode: StateCode) => void;
}

export function StateActivityChips({ feed, onSelect }: StateActivityChipsProps): ReactNode {
  const getListedActivity = useStateActivities();
  return (
    <StateChips
      selectedStateCode={feed.stateCode}
      getActivity={(stateCode) =>
        stateCode === feed.stateCode
          ? { status: feed.status, incidentCount: feed.incidents.length }
          : getListedActivity(stateCode)
      }
      onSelect={onSelect}
    />
  );
}
