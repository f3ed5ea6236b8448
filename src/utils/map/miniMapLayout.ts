import type { TFunction } from 'i18next';
import type { Incident } from '@/services/api';
import type { AreaColors, MapPalette } from '@/theme/mapColors';
import { fitCamera, toScreenPoint, type Camera, type Viewport } from './camera';
import { listDistricts, type District } from './geography';
import { createBounds, expandBounds, type Point, type Size } from './geometry';
import { layoutLabels, type LabelRequest, type MapLabel } from './labelLayout';
import { listStateLabels, listTownLabels } from './labelRequests';
import { listLineBreaks } from './labelText';
import { getIncidentPoint } from './markers';
import { AUSTRIA_BOUNDS, UNITS_PER_KILOMETER } from './projection';

/** Covers the territory of an average municipality. */
const APPROXIMATE_AREA_RADIUS = 4 * UNITS_PER_KILOMETER;
const SURROUNDINGS = { width: 36 * UNITS_PER_KILOMETER, height: 36 * UNITS_PER_KILOMETER };

const MAX_LABEL_COUNT = 8;

// In pixels.
const PADDING = 20;
const SYMBOL_RADIUS = 13;

export interface MiniMapLayout {
  camera: Camera;
  viewport: Viewport;
  point: Point | null;
  district: District | undefined;
  /** In map units. Null for an exact location. */
  areaRadius: number | null;
  labels: MapLabel[];
}

function createMunicipalityLabel(
  name: string,
  point: Point,
  gap: number,
  { fill, label }: AreaColors,
): LabelRequest {
  const options = listLineBreaks(name).map((lines) => ({
    text: { lines, fontSize: 12, isBold: true },
    anchors: [point],
    gap,
  }));
  return { id: name, color: label, haloColor: fill, options };
}

/** Frames the incident's surroundings or, without coordinates, its district. */
export function layoutMiniMap(
  t: TFunction,
  incident: Incident,
  size: Size,
  palette: MapPalette,
): MiniMapLayout {
  const { stateCode, districtId, municipality, locationPrecision } = incident;
  const point = getIncidentPoint(incident);
  const districts = listDistricts(stateCode);
  const district = districts.find(({ id }) => id === districtId);
  const areaRadius = locationPrecision === 'exact' ? null : APPROXIMATE_AREA_RADIUS;

  const freeArea = { left: 0, top: 0, right: size.width, bottom: size.height };
  const paddedViewport = { ...size, freeArea: expandBounds(freeArea, -PADDING) };
  const bounds = point ? createBounds(point, SURROUNDINGS) : (district?.bounds ?? AUSTRIA_BOUNDS);
  const camera = fitCamera(bounds, paddedViewport);

  const townRequests = listTownLabels((town) => {
    const isInState = districts.some(({ id }) => id === town.districtId);
    return isInState && !(point && town.name === municipality) ? palette.none : undefined;
  });
  const requests = [...listStateLabels(t, stateCode, palette), ...townRequests];
  const radius = areaRadius === null ? SYMBOL_RADIUS : areaRadius / camera.resolution;
  if (point && municipality) {
    requests.unshift(createMunicipalityLabel(municipality, point, radius + 2, palette.none));
  }
  const obstacles = point
    ? [createBounds(toScreenPoint(point, camera, size), { width: 2 * radius, height: 2 * radius })]
    : [];
  const labels = layoutLabels(requests, obstacles, camera, paddedViewport).slice(
    0,
    MAX_LABEL_COUNT,
  );
  return { camera, viewport: { ...size, freeArea }, point, district, areaRadius, labels };
}
