import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IntroductionCard } from '@/components/independence/IntroductionCard';
import { STATUS_ICONS } from '@/components/state/statusIcons';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { getFilteredDistrictId } from '@/utils/map/listFilter';
import { listNotices } from '@/utils/map/statusTexts';
import type { MapScreenModel } from '../mapScreenModel';

/** What precedes the rows: why the list is empty or incomplete, and the introduction. */
export function ListNotices({ feed, list, manualRefresh }: MapScreenModel): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status } = feed;
  const notices = listNotices(t, feed, list.incidents.length, getFilteredDistrictId(list.filter));
  return (
    <View>
      {notices.map((notice) => (
        <View key={notice} style={[styles.block, styles.notice]}>
          <Icon icon={status === 'current' ? Info : STATUS_ICONS[status]} />
          <AppText variant="caption" style={styles.text}>
            {notice}
          </AppText>
        </View>
      ))}
      {status === 'unavailable' && (
        <Button
          label={t(manualRefresh.isRefreshing ? 'common.loading' : 'common.retry')}
          style={styles.block}
          onPress={manualRefresh.startRefresh}
        />
      )}
      <IntroductionCard style={styles.block} />
      {status === 'loading' && <ListSkeleton />}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
  },
  text: { flex: 1, lineHeight: 17 },
}));
