import type { Viewport } from '@/utils/map/camera';
import type { AustrianStateCode } from '@/utils/map/geography';
import type { Bounds, Point } from '@/utils/map/geometry';
import type { MapContent } from '@/utils/map/mapContent';
import type { MapMarker } from '@/utils/map/markers';

export interface CameraTarget {
  /** In map units. */
  bounds: Bounds;
  /** The user moved the map there, so it must not be moved again. */
  isFromGesture: boolean;
}

/** The props of both the Google map and the outline map. */
export interface IncidentMapProps {
  content: MapContent;
  viewport: Viewport;
  /** The map keeps it fitted into the viewport's free area. */
  target: CameraTarget;
  selectedDistrictId: string | null;
  userPosition: Point | null;
  onGestureEnd: (visibleBounds: Bounds) => void;
  onMarkerPress: (marker: MapMarker) => void;
  onDistrictPress: (districtId: string) => void;
  /** A press beside the selected state: on another state, or on none. */
  onOutsidePress: (stateCode: AustrianStateCode | null) => void;
}
