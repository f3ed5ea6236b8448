// The images are bundled because marker child views are clipped or flicker on Android.
// `npm run markers:generate` writes them.
import type { IncidentType } from '@/services/api';
import { getSingleIncident, type MapMarker } from '@/utils/map/markers';

export const POSITION_IMAGE: number = require('@/assets/markers/position.png');

const TYPE_IMAGES: Record<IncidentType, number> = {
  fire: require('@/assets/markers/fire.png'),
  technical: require('@/assets/markers/technical.png'),
  hazmat: require('@/assets/markers/hazmat.png'),
  rescue: require('@/assets/markers/rescue.png'),
  other: require('@/assets/markers/other.png'),
};

/** From 10 on, an image shows its minimum with a plus sign. */
const CLUSTER_IMAGES: { minCount: number; image: number }[] = [
  { minCount: 100, image: require('@/assets/markers/cluster100.png') },
  { minCount: 50, image: require('@/assets/markers/cluster50.png') },
  { minCount: 20, image: require('@/assets/markers/cluster20.png') },
  { minCount: 10, image: require('@/assets/markers/cluster10.png') },
  { minCount: 9, image: require('@/assets/markers/cluster9.png') },
  { minCount: 8, image: require('@/assets/markers/cluster8.png') },
  { minCount: 7, image: require('@/assets/markers/cluster7.png') },
  { minCount: 6, image: require('@/assets/markers/cluster6.png') },
  { minCount: 5, image: require('@/assets/markers/cluster5.png') },
  { minCount: 4, image: require('@/assets/markers/cluster4.png') },
  { minCount: 3, image: require('@/assets/markers/cluster3.png') },
  { minCount: 2, image: require('@/assets/markers/cluster2.png') },
];

export function getMarkerImage(marker: MapMarker): number | undefined {
  const incident = getSingleIncident(marker);
  if (incident) return TYPE_IMAGES[incident.type];
  return CLUSTER_IMAGES.find(({ minCount }) => marker.incidents.length >= minCount)?.image;
}
