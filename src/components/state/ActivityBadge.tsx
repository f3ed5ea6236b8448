import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/fontScale';
import type { StateActivity } from '@/hooks/useStateActivities';
import { createThemedStyles, RADIUS } from '@/theme';
import { STATUS_ICONS } from './statusIcons';

export function formatActivity(t: TFunction, { status, incidentCount }: StateActivity): string {
  if (status !== 'current') return t(`map.status.${status}`);
  return incidentCount > 0 ? t('incident.count', { count: incidentCount }) : t('map.legend.none');
}

/** A state's count while it is current; otherwise the reason why there is none, as an icon. */
export function ActivityBadge({ status, incidentCount }: StateActivity): ReactNode {
  const styles = useStyles();
  if (status !== 'current') {
    const isFailure = status !== 'loading' && status !== 'notConnected';
    return (
      <View style={[styles.badge, isFailure && styles.failure]}>
        <Icon icon={STATUS_ICONS[status]} size={14} color={isFailure ? 'warning' : 'icon'} />
      </View>
    );
  }

  return (
    <View style={styles.badge}>
      <AppText
        variant="captionBold"
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        color={incidentCount > 0 ? 'active' : 'secondaryText'}
      >
        {incidentCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    // Concentric with the end of the chip.
    marginVertical: -2,
    marginRight: -6,
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.background,
  },
  failure: { backgroundColor: palette.warningContainer },
}));
