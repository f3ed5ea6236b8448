import type { TFunction } from 'i18next';
import type { StateCode } from '@/services/api';
import { getDistrictColors, type AreaColors, type MapPalette } from '@/theme/mapColors';
import {
  isCoveredState,
  listOtherStates,
  TOWNS,
  type AustrianStateCode,
  type Town,
} from './geography';
import type { LabelOption, LabelRequest } from './labelLayout';
import { abbreviateName, listLineBreaks } from './labelText';
import type { DistrictSummary, MapContent } from './mapContent';
import { getIncidentPoint, type MapMarker } from './markers';
import { UNITS_PER_KILOMETER } from './projection';

// In map units per pixel: towns appear below the first, and names grow below the first two.
export const DETAIL_RESOLUTION = 2.6;
const MEDIUM_RESOLUTION = 5;

// In pixels.
const DOT_GAP = 5;
const MARKER_GAP = 15;

/** How far a name may extend beyond its area. The smaller tolerances are tried first. */
const OVERFLOW_TOLERANCES = [0, 5, 11].map((kilometers) => kilometers * UNITS_PER_KILOMETER);

const CENTRAL_FRACTION = 0.85;
const COUNT_SEPARATOR = '\u00a0·\u00a0';

function getDistrictFontSize(resolution: number): number {
  if (resolution < DETAIL_RESOLUTION) return 13;
  return resolution < MEDIUM_RESOLUTION ? 12 : 9.5;
}

/**
 * The name, with the count unless a cluster beside it shows that. Where no name fits, the count
 * stands alone only if markers do not show all of it, because it reads as further incidents.
 */
function listDistrictOptions(
  { district, incidents }: DistrictSummary,
  markers: MapMarker[],
  resolution: number,
): LabelOption[] {
  const { anchors } = district;
  const cluster = markers.find(
    (marker) =>
      incidents.length > 1 &&
      marker.incidents.length === incidents.length &&
      marker.incidents.every(({ districtId }) => districtId === district.id),
  );
  const count = cluster || incidents.length === 0 ? null : String(incidents.length);

  const fontSize = getDistrictFontSize(resolution);
  const isBold = incidents.length > 0 || resolution < DETAIL_RESOLUTION;
  const name = abbreviateName(district.name) + (count === null ? '' : COUNT_SEPARATOR + count);
  const texts = listLineBreaks(name).map((lines) => ({ lines, fontSize, isBold }));

  const nameOptions = OVERFLOW_TOLERANCES.flatMap((tolerance) =>
    texts.map((text) => ({ text, anchors, container: { shape: district, tolerance } })),
  );
  if (cluster) {
    const besideCluster = { anchors: [cluster.point], gap: MARKER_GAP };
    return [...nameOptions.map((option) => ({ ...option, ...besideCluster })), ...nameOptions];
  }
  if (count === null || incidents.every(getIncidentPoint)) return nameOptions;
  // Near a border, a count without a name could belong to either district.
  const centralAnchors = anchors.slice(0, Math.ceil(anchors.length * CENTRAL_FRACTION));
  const countText = { lines: [count], fontSize: fontSize + 2, isBold };
  return [...nameOptions, { text: countText, anchors: centralAnchors }];
}

/** Districts with incidents come first, so that they get the free positions. */
function listDistrictLabels(
  { districts, status }: MapContent,
  markers: MapMarker[],
  resolution: number,
  palette: MapPalette,
): LabelRequest[] {
  return [
    ...districts.filter(({ incidents }) => incidents.length > 0),
    ...districts.filter(({ incidents }) => incidents.length === 0),
  ].map((summary) => {
    const { fill, label } = getDistrictColors(palette, summary.level, status);
    const options = listDistrictOptions(summary, markers, resolution);
    const hasBox = summary.incidents.length > 0;
    return { id: summary.district.id, color: label, haloColor: fill, hasBox, options };
  });
}

/** `getNote` returns the line below a state's name, if it has one. */
export function listStateLabels(
  t: TFunction,
  stateCode: StateCode,
  palette: MapPalette,
  getNote?: (code: AustrianStateCode) => string | undefined,
): LabelRequest[] {
  return listOtherStates(stateCode).map((shape) => {
    const name = t(`common.states.${shape.code}`).toUpperCase();
    const note = getNote?.(shape.code);
    const variants = [...(note ? [[name, note]] : []), ...listLineBreaks(name)];
    return {
      id: shape.code,
      color: palette.otherState.label,
      haloColor: palette.otherState.fill,
      options: OVERFLOW_TOLERANCES.flatMap((tolerance) =>
        variants.map((lines) => ({
          text: { lines, fontSize: 9.5, isBold: false },
          anchors: shape.anchors,
          container: { shape, tolerance },
        })),
      ),
    };
  });
}

/** Leaves out a town for which `getColors` returns undefined. */
export function listTownLabels(getColors: (town: Town) => AreaColors | undefined): LabelRequest[] {
  return TOWNS.flatMap((town) => {
    const { name, districtId, point } = town;
    const colors = getColors(town);
    if (!colors) return [];
    const text = { lines: [name], fontSize: 10.5, isBold: false };
    return {
      id: `${districtId} ${name}`,
      color: colors.label,
      haloColor: colors.fill,
      hasDot: true,
      options: [DOT_GAP, MARKER_GAP].map((gap) => ({ text, anchors: [point], gap })),
    };
  });
}

/** The outline map's labels in order of priority. */
export function listMapLabels(
  t: TFunction,
  content: MapContent,
  markers: MapMarker[],
  resolution: number,
  palette: MapPalette,
): LabelRequest[] {
  // Zoomed in, another state can fill the view, and its lack of markers must not pass for a report.
  function getStateNote(code: AustrianStateCode): string | undefined {
    if (!isCoveredState(code)) return t('map.notCovered');
    return resolution < DETAIL_RESOLUTION ? t('map.notSelected') : undefined;
  }

  const townLabels = listTownLabels(({ districtId }) => {
    const summary = content.districts.find(({ district }) => district.id === districtId);
    return summary ? getDistrictColors(palette, summary.level, content.status) : palette.otherState;
  });
  return [
    ...listDistrictLabels(content, markers, resolution, palette),
    ...listStateLabels(t, content.stateCode, palette, getStateNote),
    ...(resolution < DETAIL_RESOLUTION ? townLabels : []),
  ];
}
