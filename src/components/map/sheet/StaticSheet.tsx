import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActiveIncidentList } from '../list/ActiveIncidentList';
import { SheetHandle } from './SheetHandle';
import type { SheetProps } from './sheetProps';
import { SheetSurface } from './SheetSurface';
import { SHEET_INDEX } from './useSheetHeights';

/** More rows than the resting sheet shows would only delay the first. */
const INITIAL_ROW_COUNT = 3;

/** Shows the list in the first frame: it needs no measurement and no gesture or animation library. */
export function StaticSheet({
  model,
  index,
  heights,
  expandedTop,
  onIndexChange,
  onHandleLayout,
}: SheetProps): ReactNode {
  const style =
    index === SHEET_INDEX.expanded
      ? [StyleSheet.absoluteFill, { top: expandedTop }]
      : [styles.resting, { height: heights.resting }];
  return (
    <SheetSurface testID="static-sheet" style={style}>
      <SheetHandle
        model={model}
        index={index}
        onIndexChange={onIndexChange}
        onLayout={onHandleLayout}
      />
      <ActiveIncidentList {...model} initialRowCount={INITIAL_ROW_COUNT} />
    </SheetSurface>
  );
}

const styles = StyleSheet.create({ resting: { marginTop: 'auto' } });
