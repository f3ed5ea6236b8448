import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

const TITLE_WIDTHS = ['72%', '54%', '80%', '62%'] as const;

/** Stands in for a list while its first response is pending. */
export function ListSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.secondLine]} />
          </View>
          <View style={styles.badge} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: 10 },
  line: { height: 14, borderRadius: RADIUS.badge, backgroundColor: palette.card },
  secondLine: { width: '40%', height: 12 },
  badge: { width: 46, height: 46, borderRadius: RADIUS.badge, backgroundColor: palette.card },
}));
