import type { Region } from 'react-native-maps';
import { getBounds, type Bounds } from '@/utils/map/geometry';
import { projectCoordinate, unprojectPoint } from '@/utils/map/projection';

export function toRegion({ left, top, right, bottom }: Bounds): Region {
  const northWest = unprojectPoint({ x: left, y: top });
  const southEast = unprojectPoint({ x: right, y: bottom });
  return {
    latitude: (northWest.latitude + southEast.latitude) / 2,
    longitude: (northWest.longitude + southEast.longitude) / 2,
    latitudeDelta: northWest.latitude - southEast.latitude,
    longitudeDelta: southEast.longitude - northWest.longitude,
  };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return getBounds(
    [-0.5, 0.5].map((fraction) =>
      projectCoordinate({
        latitude: latitude + fraction * latitudeDelta,
        longitude: longitude + fraction * longitudeDelta,
      }),
    ),
  );
}
