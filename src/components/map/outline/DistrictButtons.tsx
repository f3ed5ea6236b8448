import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '@/theme';
import { toScreenPoint, type Camera, type Viewport } from '@/utils/map/camera';
import { containsPoint } from '@/utils/map/geometry';
import type { DistrictSummary, MapContent } from '@/utils/map/mapContent';
import { formatIncidentCount } from '@/utils/map/statusTexts';
import { ANCHORED_BUTTON_STYLE } from './MapAnchor';

interface DistrictButtonsProps {
  content: MapContent;
  camera: Camera;
  viewport: Viewport;
  onPress: (districtId: string) => void;
}

function formatDistrictLabel(
  t: TFunction,
  { district, incidents }: DistrictSummary,
  { status }: MapContent,
): string {
  const name = t('incident.district', { name: district.name });
  return `${name}, ${formatIncidentCount(t, incidents.length, status, district.id)}`;
}

/** For keyboards and screen readers. They lie under the drawing, which takes the taps. */
export function DistrictButtons({
  content,
  camera,
  viewport,
  onPress,
}: DistrictButtonsProps): ReactNode {
  const { t } = useTranslation();
  const districts = [...content.districts].sort((first, second) =>
    first.district.name < second.district.name ? -1 : 1,
  );
  return (
    <View style={styles.layer}>
      {districts.map((summary) => {
        const { id, anchors } = summary.district;
        const position = anchors
          .map((anchor) => toScreenPoint(anchor, camera, viewport))
          .find((screenPoint) => containsPoint(viewport.freeArea, screenPoint));
        return (
          position && (
            <Pressable
              key={id}
              role="button"
              aria-label={formatDistrictLabel(t, summary, content)}
              style={[styles.button, { left: position.x, top: position.y }]}
              onPress={() => onPress(id)}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: StyleSheet.absoluteFill,
  button: { ...ANCHORED_BUTTON_STYLE, position: 'absolute', margin: -TOUCH_TARGET_SIZE / 2 },
});
