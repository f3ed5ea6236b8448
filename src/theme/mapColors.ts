import type { FeedStatus } from '@/utils/feedStatus';
import type { DistrictLevel } from '@/utils/map/districtLevels';
import type { HatchPattern } from '@/utils/map/svgPaths';

export interface AreaColors {
  fill: string;
  label: string;
  /** Replaces the gap between districts where the fill alone has too little contrast. */
  outline?: string;
  hatch?: { color: string; pattern: HatchPattern };
}

/** Equal in both themes, like the badges. scripts/generateMarkers.ts draws with them too. */
export const MARKER_COLORS = {
  border: '#FFFFFF',
  clusterFill: '#11181C',
  clusterLabel: '#FFFFFF',
  position: '#0A8FBA',
  positionHalo: '#0A8FBA47',
};

const FEW = { fill: '#F28B82', label: '#2E0806' };
const MANY = { fill: '#A50E0E', label: '#FFFFFF' };

export const LIGHT_MAP_PALETTE = {
  background: '#F3F5F7',
  districtGap: '#FFFFFF',
  stateOutline: '#98A2AB',
  selection: '#11181C',
  otherState: { fill: '#FFFFFF', label: '#687076', outline: '#D9DEE2', hatchColor: '#E3E7EA' },
  none: { fill: '#DCE1E6', label: '#4A545C' },
  few: FEW,
  many: MANY as AreaColors,
  noData: { fill: '#FAFBFC', label: '#4A545C', outline: '#B9C1C8', hatchColor: '#CBD2D8' },
  failure: { fill: '#FFF7EA', label: '#6B3A00', outline: '#D9A860', hatchColor: '#F3D3A0' },
};

export type MapPalette = typeof LIGHT_MAP_PALETTE;

export const DARK_MAP_PALETTE: MapPalette = {
  background: '#0B0C0D',
  districtGap: '#151718',
  stateOutline: '#6C757C',
  selection: '#FFFFFF',
  otherState: { fill: '#151718', label: '#8E959B', outline: '#2E3235', hatchColor: '#272B2E' },
  none: { fill: '#33383C', label: '#C3C8CC' },
  few: { ...FEW, fill: '#D9867F' },
  many: { ...MANY, outline: FEW.fill },
  noData: { fill: '#1A1D1F', label: '#C3C8CC', outline: '#4D545A', hatchColor: '#3A4045' },
  failure: { fill: '#211A10', label: '#FFD9A3', outline: '#7D5B28', hatchColor: '#70532199' },
};

/** Areas without data differ from "none reported" by outline and hatching, not by color alone. */
const UNKNOWN_STYLES: Record<FeedStatus, { tone: 'noData' | 'failure'; pattern?: HatchPattern }> = {
  current: { tone: 'noData', pattern: 'diagonal' },
  loading: { tone: 'noData' },
  outdated: { tone: 'noData', pattern: 'diagonal' },
  notConnected: { tone: 'noData', pattern: 'cross' },
  offline: { tone: 'failure', pattern: 'diagonal' },
  unavailable: { tone: 'failure', pattern: 'diagonal' },
  sourceDown: { tone: 'failure', pattern: 'cross' },
};

export function getDistrictColors(
  palette: MapPalette,
  level: DistrictLevel,
  status: FeedStatus,
): AreaColors {
  if (level !== 'unknown' && level !== 'omitted') return palette[level];
  const { tone, pattern } = UNKNOWN_STYLES[status];
  const { hatchColor, ...colors } = palette[tone];
  return { ...colors, hatch: pattern && { color: hatchColor, pattern } };
}

/** Translucent, so that Google's roads and names stay readable. */
export interface PolygonColors {
  fillColor: string;
  strokeColor: string;
}

const GOOGLE_FILL_OPACITY = { none: 0.3, few: 0.55, many: 0.65, omitted: 0.6, unknown: 0.6 };
const GOOGLE_HATCH_OPACITY = { diagonal: 0.55, cross: 0.75 };
const OTHER_STATE_OPACITY = 0.65;

function addOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .toUpperCase()
  );
}

/** Google's polygons cannot be hatched, so an area without data is filled with its outline color. */
export function getGoogleDistrictColors(
  palette: MapPalette,
  level: DistrictLevel,
  status: FeedStatus,
): PolygonColors {
  const { fill, outline = palette.stateOutline, hatch } = getDistrictColors(palette, level, status);
  return {
    fillColor: hatch
      ? addOpacity(outline, GOOGLE_HATCH_OPACITY[hatch.pattern])
      : addOpacity(fill, GOOGLE_FILL_OPACITY[level]),
    strokeColor: status === 'current' ? outline : palette[UNKNOWN_STYLES[status].tone].outline,
  };
}

export function getGoogleStateColors(palette: MapPalette, isCovered: boolean): PolygonColors {
  const fill = isCovered ? palette.otherState.fill : palette.noData.outline;
  return { fillColor: addOpacity(fill, OTHER_STATE_OPACITY), strokeColor: palette.stateOutline };
}
