import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import origin from '@/assets/geo/origin.json';
import { AppText } from '@/components/ui/AppText';
import { useMapPalette } from '@/hooks/map/useMapPalette';

export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const parts = [
    ...(origin.isApproximate ? [t('map.approximateBoundaries')] : []),
    t('map.credits', { names: origin.credits.map(({ name }) => name).join(', ') }),
  ];
  return (
    <View style={[styles.credit, { backgroundColor: palette.background }, style]}>
      {parts.map((part) => (
        <AppText key={part} color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.text}>
          {part}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 5,
    paddingHorizontal: 3,
    borderRadius: 4,
    pointerEvents: 'none',
  },
  text: { fontSize: 9, lineHeight: 13, letterSpacing: -0.2 },
});
