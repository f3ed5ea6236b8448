import type { Incident } from '@/services/api';
import type { District } from './geography';
import { expandBounds, getBounds, getSize, type Bounds, type Point } from './geometry';
import type { DistrictSummary, MapContent } from './mapContent';
import { PointGrid } from './PointGrid';
import { projectCoordinate, UNITS_PER_KILOMETER } from './projection';

// In pixels. Markers are spaced wider on a busy day, which leaves room for district labels.
const MARKER_SPACING = 31;
const BUSY_MARKER_SPACING = 52;
const BUSY_INCIDENT_COUNT = 300;

// A district is crowded while it has fewer square pixels than its markers need.
const AREA_PER_MARKER = 2000;
const MIN_CROWDED_MARKER_COUNT = 4;
const MAX_CROWDED_AREA = 14_000;

const CLUSTER_MARGIN = 4 * UNITS_PER_KILOMETER;

/** One incident, or a cluster of several. */
export interface MapMarker {
  /** The incident's id; for a cluster, that of its oldest incident or of its district. */
  id: string;
  point: Point;
  incidents: Incident[];
  /** Set if the cluster stands for exactly the incidents of this district. */
  district?: District;
}

/** Null unless the source published a location more precise than the district. */
export function getIncidentPoint({ lat, lon, locationPrecision }: Incident): Point | null {
  const hasPoint = locationPrecision === 'exact' || locationPrecision === 'municipality';
  if (!hasPoint || lat === null || lon === null) return null;
  return projectCoordinate({ latitude: lat, longitude: lon });
}

function listIncidentPoints(incidents: Incident[]): Point[] {
  return incidents.map(getIncidentPoint).filter((point) => point !== null);
}

/** Undefined for a cluster. */
export function getSingleIncident({ incidents }: MapMarker): Incident | undefined {
  return incidents.length === 1 ? incidents[0] : undefined;
}

/** The area in which a cluster splits into markers. Null if its incidents share one point. */
export function getClusterBounds({ district, incidents }: MapMarker): Bounds | null {
  const bounds = district?.bounds ?? getBounds(listIncidentPoints(incidents));
  const { width, height } = getSize(bounds);
  return width + height > 0 ? expandBounds(bounds, CLUSTER_MARGIN) : null;
}

function isCrowded({ district, incidents }: DistrictSummary, resolution: number): boolean {
  const markerCount = listIncidentPoints(incidents).length;
  const requiredArea = Math.min(markerCount * AREA_PER_MARKER, MAX_CROWDED_AREA);
  return markerCount >= MIN_CROWDED_MARKER_COUNT && district.area / resolution ** 2 < requiredArea;
}

/** A cluster stays at its oldest incident, so that a new incident moves no marker. */
function clusterByDistance(newestFirst: Incident[], minDistance: number): MapMarker[] {
  const grid = new PointGrid<MapMarker>(minDistance);
  for (const incident of [...newestFirst].reverse()) {
    const point = getIncidentPoint(incident);
    if (!point) continue;
    const neighbor = grid.findItemNear(point);
    if (neighbor) neighbor.incidents.push(incident);
    else grid.addItem({ id: incident.id, point, incidents: [incident] });
  }
  return grid.items;
}

function addDistrictCluster(
  grid: PointGrid<MapMarker>,
  { district, incidents }: DistrictSummary,
): void {
  const point =
    district.anchors.find((anchor) => !grid.findItemNear(anchor)) ?? district.labelPoint;
  const neighbor = grid.findItemNear(point);
  if (neighbor) {
    neighbor.incidents.push(...incidents);
    neighbor.district = undefined;
  } else {
    grid.addItem({ id: district.id, point, incidents: [...incidents], district });
  }
}

/**
 * Markers that do not overlap at `resolution`. A crowded district gets a single cluster with all
 * of its incidents, so that the cluster's number agrees with the district's color and list.
 */
export function createMarkers(
  { incidents, districts }: MapContent,
  resolution: number,
): MapMarker[] {
  const crowdedDistricts = districts.filter((summary) => isCrowded(summary, resolution));
  const crowdedIncidents = new Set(crowdedDistricts.flatMap((summary) => summary.incidents));
  const otherIncidents = incidents.filter((incident) => !crowdedIncidents.has(incident));
  const spacing = incidents.length < BUSY_INCIDENT_COUNT ? MARKER_SPACING : BUSY_MARKER_SPACING;

  const grid = new PointGrid<MapMarker>(MARKER_SPACING * resolution);
  for (const marker of clusterByDistance(otherIncidents, spacing * resolution)) {
    grid.addItem(marker);
  }
  for (const summary of crowdedDistricts) addDistrictCluster(grid, summary);
  return grid.items;
}
