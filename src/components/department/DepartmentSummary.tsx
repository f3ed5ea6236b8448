import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LinkIntroduction } from '@/components/independence/LinkIntroduction';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Department } from '@/services/api';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { formatDepartmentLocation } from './departmentLabels';
import { DepartmentSwitches } from './DepartmentSwitches';

/** In a narrower window, the decorative badge would force long names to break inside words. */
const MIN_WIDTH_WITH_BADGE = 360;

export function DepartmentSummary({ department }: { department: Department }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.summary}>
      <LinkIntroduction />
      <View style={styles.header}>
        {width >= MIN_WIDTH_WITH_BADGE * fontScale && (
          <View style={styles.badge}>
            <Icon icon={Warehouse} size={30} color="accent" />
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="title">
            {department.name}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {formatDepartmentLocation(t, department)}
          </AppText>
        </View>
      </View>
      <DepartmentSwitches department={department} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  summary: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  header: { flexDirection: 'row', gap: SPACING.lg },
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.accentContainer,
  },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
}));
