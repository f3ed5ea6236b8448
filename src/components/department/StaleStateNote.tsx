import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useToday } from '@/hooks/useClock';
import { useVisibleStateFeed } from '@/hooks/useStateFeed';
import type { StateCode } from '@/services/api';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { formatTimestamp } from '@/utils/formatTime';

/** Without current data, a favorite that has no activity tag must not look as if it had none. */
export function StaleStateNote({ stateCode }: { stateCode: StateCode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { status, lastOkAt } = useVisibleStateFeed(stateCode);
  if (status === 'current' || status === 'loading') return null;

  function formatNote(state: string): string {
    if (status === 'notConnected') return t('departments.stateNote.notConnected', { state });
    if (lastOkAt === null) return t('departments.stateNote.noData', { state });
    return t('departments.stateNote.stale', { state, time: formatTimestamp(t, lastOkAt, today) });
  }

  return (
    <View style={styles.note}>
      <Icon icon={TriangleAlert} size={16} color="warning" />
      <AppText variant="captionBold" color="warning" style={styles.text}>
        {formatNote(t(`common.states.${stateCode}`))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: palette.warningContainer,
  },
  text: { flex: 1 },
}));
