import { screen } from '@testing-library/react-native';
import { toBounds } from '@/components/map/google/regions';
import { toScreenPoint } from '@/utils/map/camera';
import { getCenter } from '@/utils/map/geometry';
import { projectCoordinate } from '@/utils/map/projection';
import { animateToRegion } from '../../support/mocks/reactNativeMaps';
import { MAP_SIZE } from './openMap';

export const NEUTRAL = '#DCE1E6';
export const LIGHT_RED = '#F28B82';
export const DARK_RED = '#A50E0E';

/** Shapes and labels are hidden from screen readers. */
export const listGraphics = (testId) =>
  screen.queryAllByTestId(testId, { includeHiddenElements: true });

/** The fill of an SVG path or of a Google polygon, without its opacity. */
function getFill({ props: { fill, fillColor } }) {
  if (fillColor) return fillColor.slice(0, 7);
  return `#${(fill.payload >>> 0).toString(16).slice(2).toUpperCase()}`;
}

export const getDistrictFill = (districtId) => getFill(listGraphics(`district-${districtId}`)[0]);
export const getStateFill = (stateCode) => getFill(listGraphics(`state-${stateCode}`)[0]);
export const listDistrictFills = () => listGraphics(/^district-/).map(getFill);

export const listRows = () => screen.queryAllByTestId('incident-row');
export const listRowTitles = () =>
  listRows().map(({ props }) => props.accessibilityLabel.split(',')[0]);
export const listMarkers = () => screen.queryAllByTestId(/^(incident|cluster)-marker$/);
export const getChip = (stateName) =>
  screen.getByRole('tab', { name: new RegExp(`^${stateName},`) });
export const getListSummary = () => screen.getByTestId('list-summary');

/** The camera for which the outline map is drawn. */
export function getOutlineCamera() {
  const { minX, minY, vbWidth, vbHeight, bbWidth } = listGraphics('map-drawing')[0].props;
  return { x: minX + vbWidth / 2, y: minY + vbHeight / 2, resolution: vbWidth / bbWidth };
}

export const projectLocation = ({ lat, lon }) =>
  projectCoordinate({ latitude: lat, longitude: lon });

export const getOutlineScreenPoint = (location) =>
  toScreenPoint(projectLocation(location), getOutlineCamera(), MAP_SIZE);

/** The map point that the Google map was last told to center. */
export const getGoogleCenter = () => getCenter(toBounds(animateToRegion.mock.lastCall[0]));
