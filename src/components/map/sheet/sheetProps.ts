import type { ViewProps } from 'react-native';
import type { MapScreenModel } from '../mapScreenModel';
import type { SheetHeights } from './useSheetHeights';

/** The props of both the static and the draggable sheet. */
export interface SheetProps {
  model: MapScreenModel;
  /** The nearest snap point, a value of `SHEET_INDEX`. */
  index: number;
  heights: SheetHeights;
  /** Distance of the expanded sheet from the top of the map. */
  expandedTop: number;
  onIndexChange: (index: number) => void;
  onHandleLayout: ViewProps['onLayout'];
}

export interface DraggableSheetProps extends SheetProps {
  /** False while the static sheet shows the handle and the list. */
  hasContent: boolean;
}
