import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { MAX_FIXED_TEXT_SCALE } from '@/constants/fontScale';
import { useMapPalette } from '@/hooks/map/useMapPalette';
import { RADIUS, SPACING } from '@/theme';
import { getDistrictColors, type AreaColors } from '@/theme/mapColors';
import type { DistrictLevel } from '@/utils/map/districtLevels';
import type { MapContent } from '@/utils/map/mapContent';
import { createHatchPath } from '@/utils/map/svgPaths';
import { OverlaySurface } from './OverlaySurface';

const SWATCH_SIZE = 12;
const SWATCH_BOUNDS = { left: 0, top: 0, right: SWATCH_SIZE, bottom: SWATCH_SIZE };
const SWATCH_LINE_SPACING = 5;

/** Without current data, the legend does not offer "none reported". */
function listLegendLevels({ status, incidents, districts }: MapContent): DistrictLevel[] {
  if (status !== 'current') return incidents.length > 0 ? ['unknown', 'few', 'many'] : ['unknown'];
  const hasOmittedDistrict = districts.some(({ level }) => level === 'omitted');
  return hasOmittedDistrict ? ['none', 'few', 'many', 'omitted'] : ['none', 'few', 'many'];
}

function Swatch({ fill, outline = fill, hatch }: AreaColors): ReactNode {
  return (
    <View aria-hidden style={[styles.swatch, { backgroundColor: fill, borderColor: outline }]}>
      {hatch && (
        <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
          <Path
            d={createHatchPath(SWATCH_BOUNDS, SWATCH_LINE_SPACING, hatch.pattern)}
            stroke={outline}
          />
        </Svg>
      )}
    </View>
  );
}

export const MapLegend = memo(function MapLegend({ content }: { content: MapContent }): ReactNode {
  const { t } = useTranslation();
  const palette = useMapPalette();
  return (
    <OverlaySurface role="group" aria-label={t('map.legend.title')} style={styles.legend}>
      {listLegendLevels(content).map((level) => (
        <View key={level} style={styles.entry}>
          <Swatch
            outline={level === 'none' ? palette.noData.outline : undefined}
            {...getDistrictColors(palette, level, content.status)}
          />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
            style={styles.label}
          >
            {t(`map.legend.${level}`)}
          </AppText>
        </View>
      ))}
    </OverlaySurface>
  );
});

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: 3,
    borderWidth: 1,
    overflow: 'hidden',
  },
  label: { fontSize: 11 },
});
