import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** Stands in for an incident or a department while its first response is pending. */
export function DetailSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.page}>
      <View style={styles.header}>
        <View style={[styles.block, styles.badge]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.title]} />
          <View style={[styles.block, styles.subtitle]} />
        </View>
      </View>
      <View style={[styles.block, styles.card]} />
      <View style={[styles.block, styles.card]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  page: { gap: SPACING.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  lines: { flex: 1, gap: SPACING.md },
  block: { borderRadius: RADIUS.card, backgroundColor: palette.card },
  badge: { width: 64, height: 64 },
  title: { width: '70%', height: 20 },
  subtitle: { width: '40%', height: 14 },
  card: { height: 112 },
}));
