import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { selectFavorites } from '@/store/favorites';
import { useAppSelector } from '@/store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';
import { FavoriteChip } from './FavoriteChip';

/** One row of constant height, so that starring a result does not move the results below. */
export function FavoriteChips(): ReactNode {
  const { t } = useTranslation();
  const favorites = useAppSelector(selectFavorites);
  if (favorites.length === 0) {
    return (
      <View style={styles.row}>
        <AppText variant="small" color="secondaryText" style={styles.hint}>
          {t('departments.starHint')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      // A mouse needs the scroll bar.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {favorites.map(({ department }) => (
        <FavoriteChip key={department.id} department={department} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE + 2 * SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  hint: { flex: 1 },
});
