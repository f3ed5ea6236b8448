import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/fontScale';
import type { FilteredList } from '@/hooks/map/useListFilter';
import type { StateFeed } from '@/hooks/useStateFeed';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { getDistrictName } from '@/utils/districts';
import { getFilteredDistrictId } from '@/utils/map/listFilter';
import { formatIncidentCount } from '@/utils/map/statusTexts';

/** In a lower window, the state's name is left to its chip, which gives the map more room. */
const MIN_HEIGHT_FOR_STATE_NAME = 640;

interface ListSummaryProps {
  feed: StateFeed;
  list: FilteredList;
}

/** The list's title: how many incidents it holds, of which area, and whether they are current. */
export function ListSummary({ feed, list: { filter, incidents } }: ListSummaryProps): ReactNode {
  const { t } = useTranslation();
  const windowHeight = useWindowDimensions().height;
  const { status, stateCode } = feed;
  const districtId = getFilteredDistrictId(filter);

  function formatScope(): string {
    if (!filter) return t(`common.states.${stateCode}`);
    if (filter.kind === 'cluster') return t('map.list.cluster');
    return t('incident.district', { name: getDistrictName(districtId) });
  }

  const hasProblem = status !== 'current' && status !== 'loading';
  const showsScope = filter !== null || windowHeight >= MIN_HEIGHT_FOR_STATE_NAME;
  const subtitle = [showsScope && formatScope(), hasProblem && t(`map.status.${status}`)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View testID="list-summary" style={styles.summary}>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}>
        {formatIncidentCount(t, incidents.length, status, districtId)}
      </AppText>
      {subtitle !== '' && (
        <AppText
          variant="caption"
          color={hasProblem ? 'warning' : 'secondaryText'}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

export function ClearFilterButton({ list }: { list: FilteredList }): ReactNode {
  const { t } = useTranslation();
  if (!list.filter) return null;
  return (
    <Button
      icon={X}
      label={t('map.list.clearFilter')}
      aria-label={t('map.list.clearFilterLabel')}
      style={styles.clearButton}
      onPress={() => list.setFilter(null)}
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  clearButton: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: 0,
    borderRadius: RADIUS.pill,
  },
});
